import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useServices } from '@/shared/hooks/useServices';
import { colors, iconSizes, space } from '@/shared/theme/tokens';
import { formatInstant } from '@/shared/utils/formatDate';

import { AppText } from '../AppText';
import { RoundIconButton } from '../RoundIconButton';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';
import { getInputBoxStyle } from './NumberInput';
import { useField } from './useField';

const MODES = {
  date: { Icon: Calendar, patternName: 'dayMonthYear' },
  time: { Icon: Clock, patternName: 'time' },
};

/**
 * A form field whose value is a Date, chosen in the platform's date or time picker. With isOptional
 * the value can be null, and the picker then opens at minimumDate.
 */
export function DateField({
  control,
  name,
  validate,
  deps,
  label,
  hint,
  mode = 'date',
  isOptional = false,
  ...pickerProps
}) {
  const { t } = useTranslation();
  const { DatePicker } = useServices().platform;
  const { value, error, onChange, frameRef, scrollIntoView } = useField({
    control,
    name,
    validate,
    deps,
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { Icon, patternName } = MODES[mode];
  const valueText = value ? formatInstant(value, patternName) : t('forms.noDate');

  function handlePress() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
    // The inline picker of iOS can open below the edge of the screen.
    if (!isPickerOpen) scrollIntoView();
  }

  function handleClear() {
    setIsPickerOpen(false);
    onChange(null);
  }

  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${label}: ${valueText}`}
          aria-expanded={isPickerOpen}
          onPress={handlePress}
          style={[
            getInputBoxStyle({ isFocused: isPickerOpen, hasError: Boolean(error) }),
            styles.button,
          ]}
        >
          <AppText variant="rowTitle" color={!value && colors.textLabel} style={styles.value}>
            {valueText}
          </AppText>
          <Icon color={colors.textSecondary} size={iconSizes.medium} />
        </Touchable>
        {isOptional && value && (
          <RoundIconButton icon={X} label={t('forms.clearDate')} onPress={handleClear} />
        )}
      </View>
      {isPickerOpen && (
        <DatePicker
          mode={mode}
          value={value ?? pickerProps.minimumDate}
          accessibilityLabel={label}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
          {...pickerProps}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  button: { flex: 1, gap: space.small, paddingHorizontal: 14 },
  value: { flex: 1 },
});
