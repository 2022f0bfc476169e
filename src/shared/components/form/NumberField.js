import { FieldFrame } from './FieldFrame';
import { NumberInput } from './NumberInput';
import { useField } from './useField';

/** A form field whose value is the typed text. `validate` is a rule from utils/validateInput.js. */
export function NumberField({ control, name, validate, deps, label, hint, style, ...inputProps }) {
  const { value, error, onChange, onBlur, frameRef } = useField({ control, name, validate, deps });

  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error} style={style}>
      <NumberInput
        label={label}
        value={value}
        hasError={Boolean(error)}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
    </FieldFrame>
  );
}
