import { useTranslation } from 'react-i18next';

import { useServiceMutation } from '@/shared/hooks/useServiceMutation';
import { parseBodyValues } from '@/shared/profileForms/body/bodyValues';
import { parseFitnessValues } from '@/shared/profileForms/fitness/fitnessValues';
import { GoalFields } from '@/shared/profileForms/goal/GoalFields';
import { parseGoalValues } from '@/shared/profileForms/goal/goalValues';

import { StepFrame } from '../components/StepFrame';
import { useOnboardingAnswers } from '../hooks/useOnboardingAnswers';

/** Saving creates the profile, which makes the root navigator replace onboarding with the tabs. */
export function GoalStepScreen() {
  const { t } = useTranslation();
  const { units, bodyForm, fitnessForm, goalForm } = useOnboardingAnswers();
  const body = parseBodyValues(bodyForm.getValues(), units);
  const { save, isSaving } = useServiceMutation(({ profile }, goalValues) =>
    profile.completeOnboarding({
      units,
      body,
      fitness: parseFitnessValues(fitnessForm.getValues()),
      goal: parseGoalValues(goalValues, units),
    }),
  );

  return (
    <StepFrame
      stepNumber={4}
      title={t('onboarding.goal.title')}
      submitLabel={t('onboarding.goal.submit')}
      isSubmitting={isSaving}
      onSubmit={goalForm.handleSubmit(save)}
    >
      <GoalFields control={goalForm.control} units={units} body={body} />
    </StepFrame>
  );
}
