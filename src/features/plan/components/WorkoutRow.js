import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isWorkoutOpen } from '@/domain/plan/workoutState';
import { workoutIcons } from '@/shared/components/workout/workoutIcons';
import { useProfile } from '@/shared/hooks/useProfile';
import { useToday } from '@/shared/hooks/useToday';
import { colors, workoutColors } from '@/shared/theme/tokens';
import { formatDistance, formatIncline, formatSpeed } from '@/shared/utils/formatQuantity';
import { joinWithDots } from '@/shared/utils/formatText';
import { formatWorkoutTitle } from '@/shared/utils/formatWorkout';

import { ScheduleRow } from './ScheduleRow';
import { formatDayName } from '../utils/formatDayName';
import { getWorkoutStatus } from '../utils/getWorkoutStatus';

export function WorkoutRow({ workout }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { units } = useProfile();
  const today = useToday();
  const { type, state, localDate } = workout;
  const isOverdue = isWorkoutOpen(workout) && localDate < today;
  const eyebrow = joinWithDots([formatDayName(localDate, today), isOverdue && t('plan.overdue')]);
  const title = formatWorkoutTitle(workout, units);
  const metrics = joinWithDots([
    formatDistance(workout.targetDistanceM, units).text,
    formatSpeed(workout.speedKmh, units).text,
    formatIncline(workout.inclinePct).text,
  ]);

  return (
    <ScheduleRow
      icon={workoutIcons[type]}
      color={state === 'missed' ? colors.textLabel : workoutColors[type]}
      isHighlighted={localDate === today && state === 'planned'}
      eyebrow={eyebrow}
      title={title}
      metrics={metrics}
      status={getWorkoutStatus(workout)}
      onPress={() => navigation.navigate('WorkoutDetail', { workoutId: workout.id })}
    />
  );
}
