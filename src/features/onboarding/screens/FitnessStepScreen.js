import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isBeginner } from '@/domain/plan/continuousRunning';
import { IconRowPanel } from '@/shared/components/IconRowPanel';
import { workoutIcons } from '@/shared/components/workout/workoutIcons';
import { FitnessFields } from '@/shared/profileForms/fitness/FitnessFields';
import { workoutColors } from '@/shared/theme/tokens';
import { parseDecimal } from '@/shared/utils/parseInput';

import { StepFrame } from '../components/StepFrame';
import { useOnboardingAnswers } from '../hooks/useOnboardingAnswers';

function BeginnerNote({ control }) {
  const { t } = useTranslation();
  const { value: longestRunMin, errorCode } = parseDecimal(
    useWatch({ control, name: 'longestRun' }),
  );
  if (errorCode || !isBeginner(longestRunMin)) return null;
  return (
    <IconRowPanel
      isHighlighted
      icon={workoutIcons.walkrun}
      color={workoutColors.walkrun}
      title={t('onboarding.fitness.beginnerTitle')}
      description={t('onboarding.fitness.beginnerDescription')}
    />
  );
}

export function FitnessStepScreen({ navigation }) {
  const { t } = useTranslation();
  const { fitnessForm } = useOnboardingAnswers();
  return (
    <StepFrame
      stepNumber={3}
      title={t('onboarding.fitness.title')}
      description={t('onboarding.fitness.description')}
      onSubmit={fitnessForm.handleSubmit(() => navigation.navigate('GoalStep'))}
    >
      <FitnessFields control={fitnessForm.control} />
      <BeginnerNote control={fitnessForm.control} />
    </StepFrame>
  );
}
