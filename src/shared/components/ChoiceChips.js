import { StyleSheet, View } from 'react-native';

import {
  applyOpacity,
  colors,
  fontFamilies,
  radii,
  space,
  touchSizes,
} from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Selects one of `options`, each `{ value, label }`. `value` may match none, as with presets. */
export function ChoiceChips({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <AppText
              variant="noteStrong"
              style={[styles.label, isSelected && styles.selectedLabel]}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: touchSizes.minimum,
    minHeight: touchSizes.minimum,
    paddingHorizontal: space.tiny / 2,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  selectedChip: { borderColor: colors.brand, backgroundColor: applyOpacity(colors.brand, 0.15) },
  label: { fontSize: 13, color: colors.textSecondary },
  selectedLabel: { fontFamily: fontFamilies.extraBold, color: colors.textPrimary },
});
