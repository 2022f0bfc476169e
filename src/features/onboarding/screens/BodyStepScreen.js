import { useTranslation } from 'react-i18next';

import { BodyFields } from '@/shared/profileForms/body/BodyFields';

import { StepFrame } from '../components/StepFrame';
import { useOnboardingAnswers } from '../hooks/useOnboardingAnswers';

export function BodyStepScreen({ navigation }) {
  const { t } = useTranslation();
  const { units, bodyForm } = useOnboardingAnswers();
  return (
    <StepFrame
      stepNumber={2}
      title={t('onboarding.body.title')}
      description={t('onboarding.body.description')}
      onSubmit={bodyForm.handleSubmit(() => navigation.navigate('FitnessStep'))}
    >
      <BodyFields control={bodyForm.control} units={units} />
    </StepFrame>
  );
}
