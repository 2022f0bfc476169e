import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from '@/platform/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const RANGE = { value: new Date(2027, 5, 30), minimumDate: new Date(2027, 2, 29) };
const PICKED_DATE = new Date(2027, 6, 4);
const onChange = jest.fn();
const onClose = jest.fn();

function buildPicker() {
  return <DatePicker mode="date" {...RANGE} onChange={onChange} onClose={() => onClose()} />;
}

function getNativeOptions() {
  const nativePicker = Platform.select({
    ios: DateTimePicker,
    android: DateTimePickerAndroid.open,
  });
  return nativePicker.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

describe('DatePicker', () => {
  it('passes the mode, value and limits to the native picker', () => {
    render(buildPicker());

    expect(getNativeOptions()).toMatchObject({ mode: 'date', ...RANGE });
  });

  it('reports the picked date', () => {
    render(buildPicker());

    getNativeOptions().onValueChange({}, PICKED_DATE);

    expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
  });

  it('closes after a pick on Android only', () => {
    render(buildPicker());

    getNativeOptions().onValueChange({}, PICKED_DATE);

    expect(onClose).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
  });
});

if (Platform.OS === 'android') {
  describe('date dialog', () => {
    it('closes without a change when it is dismissed', () => {
      render(buildPicker());

      getNativeOptions().onDismiss();

      expect(onClose).toHaveBeenCalledTimes(1);
      expect(onChange).not.toHaveBeenCalled();
    });

    it('does not open again when its parent re-renders', () => {
      const { rerender } = render(buildPicker());

      rerender(buildPicker());

      expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });
  });
}
