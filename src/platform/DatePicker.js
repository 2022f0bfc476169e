import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { colors } from '@/shared/theme/tokens';

import { logger } from './logger';

function InlineDatePicker({ mode, value, minimumDate, maximumDate, accessibilityLabel, onChange }) {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      themeVariant="dark"
      accentColor={colors.brand}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.inlinePicker}
    />
  );
}

function DialogDatePicker({ mode, value, minimumDate, maximumDate, onChange, onClose }) {
  const handleValueChange = useEffectEvent((date) => {
    onChange(date);
    onClose();
  });
  const handleDismiss = useEffectEvent(() => onClose());
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => handleValueChange(date),
      onDismiss: () => handleDismiss(),
      onError: logger.logError,
    });
  });

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}

/** Mounted under a date or time field while that field is open. */
export const DatePicker = Platform.select({ ios: InlineDatePicker, android: DialogDatePicker });

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
