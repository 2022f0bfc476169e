import { useController } from 'react-hook-form';

import { OptionTabs } from '../OptionTabs';
import { FieldFrame } from './FieldFrame';

/** A form field that selects one of `options`, through OptionTabs or another `selector`. */
export function ChoiceField({
  control,
  name,
  validate,
  label,
  hint,
  options,
  selector: Selector = OptionTabs,
}) {
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <Selector label={label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
