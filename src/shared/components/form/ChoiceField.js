import { OptionTabs } from '../OptionTabs';
import { FieldFrame } from './FieldFrame';
import { useField } from './useField';

/** A form field that selects from `options`, through OptionTabs or another `selector`. */
export function ChoiceField({
  control,
  name,
  validate,
  deps,
  label,
  hint,
  selector: Selector = OptionTabs,
  ...selectorProps
}) {
  const { value, error, onChange, frameRef } = useField({ control, name, validate, deps });
  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error}>
      <Selector label={label} value={value} onChange={onChange} {...selectorProps} />
    </FieldFrame>
  );
}
