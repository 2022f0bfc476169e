import { useEffect, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';

/**
 * A form that validates on every keystroke and exposes its current `texts`. When the prefill of a
 * field changes, as after a change of units, that field takes it and the others keep their text.
 */
export function useCalculatorForm(prefill) {
  const { control, setValue, trigger } = useForm({ defaultValues: prefill, mode: 'onChange' });
  const previousPrefillRef = useRef(prefill);

  useEffect(() => {
    const previousPrefill = previousPrefillRef.current;
    previousPrefillRef.current = prefill;
    for (const [fieldName, value] of Object.entries(prefill)) {
      if (JSON.stringify(value) !== JSON.stringify(previousPrefill[fieldName])) {
        setValue(fieldName, value);
        // One field can set the limits of another, so all of them are validated again.
        trigger();
      }
    }
  }, [prefill, setValue, trigger]);

  return { control, texts: useWatch({ control }) };
}
