import { TextInput } from 'react-native';

/** A test picks a date by entering a local date and time, such as '2027-06-30T00:00'. */
export function FakeDatePicker({ accessibilityLabel, onChange, onClose }) {
  function handleChangeText(localDateTime) {
    onChange(new Date(localDateTime));
    onClose();
  }

  return <TextInput aria-label={accessibilityLabel} onChangeText={handleChangeText} />;
}
