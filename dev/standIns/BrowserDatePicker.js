import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  onChange,
}) {
  const pattern = INPUT_PATTERNS[mode];

  function handleInput(event) {
    const date = parse(event.target.value, pattern, value);
    if (isValid(date)) onChange(date);
  }

  return (
    <input
      className="date-picker"
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onInput={handleInput}
    />
  );
}
