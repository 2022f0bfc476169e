import { View } from 'react-native';

import { chipRowStyle, ChoiceChip } from './ChoiceChip';

/** Selects one of `options`, each `{ value, label }`. `value` may match none, as with presets. */
export function ChoiceChips({ label, options, value, onChange, chipStyle }) {
  return (
    <View role="radiogroup" aria-label={label} style={chipRowStyle}>
      {options.map((option) => (
        <ChoiceChip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={chipStyle}
        />
      ))}
    </View>
  );
}
