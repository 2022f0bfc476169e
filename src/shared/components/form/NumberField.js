import { useController } from 'react-hook-form';

import { FieldFrame } from './FieldFrame';
import { NumberInput } from './NumberInput';

/** A form field whose value is the typed text. `validate` is a rule from utils/validateInput.js. */
export function NumberField({ control, name, validate, label, hint, style, ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate } });

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <NumberInput
        ref={ref}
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
