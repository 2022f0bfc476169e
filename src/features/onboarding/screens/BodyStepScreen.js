import { useTranslation } from 'react-i18next';

import { BodyFields } from '@/shared/profileForms/body/BodyFields';

import { StepFrame } from '../components/StepFrame';
import { useOnboardingAnswers } from '../hooks/useOnboardingAnswers';

export function BodyStepScreen({ navigation }) {
  const { t } = useTranslation();
  const { units, bodyForm, goalForm } = useOnboardingAnswers();

  function openNextStep() {
    // The limit of a weight loss depends on this step, so an earlier message may no longer hold.
    goalForm.clearErrors();
    navigation.navigate('FitnessStep');
  }

  return (
    <StepFrame
      stepNumber={2}
      title={t('onboarding.body.title')}
      description={t('onboarding.body.description')}
      onSubmit={bodyForm.handleSubmit(openNextStep)}
    >
      <BodyFields control={bodyForm.control} units={units} />
    </StepFrame>
  );
}
