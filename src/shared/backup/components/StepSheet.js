import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/shared/components/sheet/BottomSheet';

import { StepContent } from './StepContent';

/** Shows the current step of `sheet`, a result of useStepSheet. */
export function StepSheet({ sheet }) {
  const { t } = useTranslation();
  const { isOpen, step, closeSheet } = sheet;
  if (!step) return null;
  const title = t(`backup.steps.${step.name}.title`);

  function handleCancel() {
    closeSheet();
    step.onCancel?.();
  }

  return (
    <BottomSheet isOpen={isOpen} title={title} onClose={step.isBusy ? undefined : handleCancel}>
      <StepContent key={step.name} step={step} title={title} onCancel={handleCancel} />
    </BottomSheet>
  );
}
