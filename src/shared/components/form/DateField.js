import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { useServices } from '@/shared/hooks/useServices';
import { colors, iconSizes, space } from '@/shared/theme/tokens';
import { formatInstant } from '@/shared/utils/formatDate';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';
import { inputBoxStyles } from './NumberInput';

const MODES = {
  date: { Icon: Calendar, patternName: 'dayMonthYear' },
  time: { Icon: Clock, patternName: 'time' },
};

/** A form field whose value is a Date, chosen in the platform's date or time picker. */
export function DateField({ control, name, validate, label, hint, mode = 'date', ...pickerProps }) {
  const { DatePicker } = useServices().platform;
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { Icon, patternName } = MODES[mode];
  const valueText = formatInstant(field.value, patternName);

  function handlePress() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        aria-expanded={isPickerOpen}
        onPress={handlePress}
        style={[
          inputBoxStyles.box,
          isPickerOpen && inputBoxStyles.focused,
          fieldState.error && inputBoxStyles.invalid,
          styles.button,
        ]}
      >
        <AppText variant="rowTitle">{valueText}</AppText>
        <Icon color={colors.textSecondary} size={iconSizes.medium} />
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          mode={mode}
          value={field.value}
          accessibilityLabel={label}
          onChange={field.onChange}
          onClose={() => setIsPickerOpen(false)}
          {...pickerProps}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'space-between', gap: space.small, paddingHorizontal: 14 },
});
