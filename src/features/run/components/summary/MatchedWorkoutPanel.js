import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { IconRowPanel } from '@/shared/components/IconRowPanel';
import { RowChevron } from '@/shared/components/RowChevron';
import { workoutIcons } from '@/shared/components/workout/workoutIcons';
import { useProfile } from '@/shared/hooks/useProfile';
import { formatDistance } from '@/shared/utils/formatQuantity';

export function MatchedWorkoutPanel({ run, workout, color }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const navigation = useNavigation();
  const isCompletedByRun = workout.runId === run.id;
  const titleKey = isCompletedByRun ? 'summary.workout.done' : 'summary.workout.partlyDone';

  return (
    <IconRowPanel
      icon={isCompletedByRun ? Check : workoutIcons[workout.type]}
      color={color}
      isHighlighted={isCompletedByRun}
      title={t(titleKey, { workout: t(`workout.types.${workout.type}`) })}
      metrics={t('summary.workout.share', {
        // Rounded down, so that a run just short of completing the workout never shows 70%.
        percent: Math.floor((Math.round(run.distanceM) * 100) / workout.targetDistanceM),
        distance: formatDistance(workout.targetDistanceM, units).text,
      })}
      onPress={() => navigation.navigate('WorkoutDetail', { workoutId: workout.id }, { pop: true })}
    >
      <RowChevron />
    </IconRowPanel>
  );
}
