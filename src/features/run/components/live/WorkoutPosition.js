import { useTranslation } from 'react-i18next';

import { roundToDecimals } from '@/domain/math';
import { useLiveRun } from '@/features/run/hooks/useLiveRun';
import { ProgressTrack } from '@/shared/components/ProgressTrack';
import { SpeedProfile } from '@/shared/components/workout/SpeedProfile';

const PROFILE_HEIGHT = 40;

/** The position on the speed profile. A workout of one step has a progress bar instead. */
export function WorkoutPosition({ steps, stepIndex, color }) {
  const { t } = useTranslation();
  const stepProgress = useLiveRun((run) => roundToDecimals(run.guidance.stepProgress, 2));
  if (steps.length === 1) {
    return <ProgressTrack ratio={stepProgress} color={color} label={t('run.guidance.progress')} />;
  }
  return (
    <SpeedProfile
      steps={steps}
      color={color}
      height={PROFILE_HEIGHT}
      currentStepIndex={stepIndex}
      stepProgress={stepProgress}
    />
  );
}
