import { useTranslation } from 'react-i18next';

import { estimateWorkoutTotals, roundStepSpeeds } from '@/domain/workoutSteps';
import { MetricTiles } from '@/shared/components/MetricTiles';
import { PageTitle } from '@/shared/components/PageTitle';
import { Panel } from '@/shared/components/Panel';
import { SpeedProfile } from '@/shared/components/workout/SpeedProfile';
import { useProfile } from '@/shared/hooks/useProfile';
import { workoutColors } from '@/shared/theme/tokens';
import { formatDate } from '@/shared/utils/formatDate';
import {
  formatCalories,
  formatDistance,
  formatEstimatedDuration,
} from '@/shared/utils/formatQuantity';

import { StepList } from './StepList';

const SPEED_PROFILE_HEIGHT = 72;

export function WorkoutOverview({ workout }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const color = workoutColors[workout.type];
  const steps = roundStepSpeeds(workout.steps, profile.units);
  const { durationSec, kcal } = estimateWorkoutTotals(workout.steps, profile);
  const calories = formatCalories(kcal);

  return (
    <>
      <PageTitle
        eyebrow={formatDate(workout.localDate, 'weekdayDayMonth')}
        title={t(`workout.types.${workout.type}`)}
        description={t(`plan.efforts.${workout.type}`)}
        color={color}
      />
      <MetricTiles
        metrics={[
          {
            label: t('plan.detail.distance'),
            ...formatDistance(workout.targetDistanceM, profile.units),
          },
          { label: t('plan.detail.time'), ...formatEstimatedDuration(durationSec) },
          { label: calories.unit, value: calories.value },
        ]}
      />
      <Panel>
        <SpeedProfile steps={steps} color={color} height={SPEED_PROFILE_HEIGHT} />
      </Panel>
      <StepList steps={steps} color={color} />
    </>
  );
}
