import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationButtons } from '@/shared/components/sheet/ConfirmationButtons';
import { useServices } from '@/shared/hooks/useServices';

// Longer than the double-tap interval of both platforms, and shorter than reading the question.
const CONFIRM_DELAY_MS = 600;

export function StepButtons({ step, onCancel }) {
  const { t } = useTranslation();
  const { clock } = useServices().platform;
  const [isConfirmDisabled, setIsConfirmDisabled] = useState(step.isConfirmDelayed);

  useEffect(() => {
    if (!isConfirmDisabled) return undefined;
    return clock.startTimeout(() => setIsConfirmDisabled(false), CONFIRM_DELAY_MS);
  }, [clock, isConfirmDisabled]);

  return (
    <ConfirmationButtons
      confirmLabel={t(`backup.steps.${step.name}.action`)}
      isDestructive={step.isDestructive}
      isConfirmDisabled={isConfirmDisabled}
      onConfirm={step.onConfirm}
      onCancel={onCancel}
    />
  );
}
