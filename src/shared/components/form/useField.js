import { useImperativeHandle } from 'react';
import { useController } from 'react-hook-form';

import { useScrollIntoView } from '@/shared/hooks/useScrollIntoView';

/**
 * Registers a field with react-hook-form. Give frameRef to the field's FieldFrame. `deps` names the
 * fields whose rules read this one.
 */
export function useField({ control, name, validate, deps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate, deps } });
  const [frameRef, scrollIntoView] = useScrollIntoView();

  // A failed submit calls focus() on the first invalid field. Focusing its input would open the
  // keyboard over the message, so the whole field scrolls into view instead.
  useImperativeHandle(ref, () => ({ focus: scrollIntoView }), [scrollIntoView]);

  return { value, error, onChange, onBlur, frameRef, scrollIntoView };
}
