import { useForm } from 'react-hook-form';

/** Validates on every change, so that the form always shows either its summary or a message. */
export function useGoalForm(defaultValues) {
  return useForm({ defaultValues, mode: 'onChange' });
}
