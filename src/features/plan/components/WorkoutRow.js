import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isWorkoutOpen } from '@/domain/plan/workoutState';
import { IconRowPanel } from '@/shared/components/IconRowPanel';
import { RowChevron } from '@/shared/components/RowChevron';
import { Tag } from '@/shared/components/Tag';
import { workoutIcons } from '@/shared/components/workout/workoutIcons';
import { useProfile } from '@/shared/hooks/useProfile';
import { useToday } from '@/shared/hooks/useToday';
import { colors, space, workoutColors } from '@/shared/theme/tokens';
import { formatDistance, formatIncline, formatSpeed } from '@/shared/utils/formatQuantity';
import { joinWithDots } from '@/shared/utils/formatText';
import { formatWorkoutTitle } from '@/shared/utils/formatWorkout';

import { formatDayName } from '../utils/formatDayName';
import { getStatusTag } from '../utils/statusTag';

export function WorkoutRow({ workout }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { units } = useProfile();
  const today = useToday();
  const { type, state, localDate } = workout;
  const isOverdue = isWorkoutOpen(workout) && localDate < today;
  const statusTag = getStatusTag(workout);
  const eyebrow = joinWithDots([formatDayName(localDate, today), isOverdue && t('plan.overdue')]);
  const title = formatWorkoutTitle(workout, units);
  const metrics = joinWithDots([
    formatDistance(workout.targetDistanceM, units).text,
    formatSpeed(workout.speedKmh, units).text,
    formatIncline(workout.inclinePct).text,
  ]);

  return (
    <IconRowPanel
      icon={workoutIcons[type]}
      color={state === 'missed' ? colors.textLabel : workoutColors[type]}
      isHighlighted={localDate === today && state === 'planned'}
      eyebrow={eyebrow}
      title={title}
      metrics={metrics}
      aria-label={[eyebrow, title, metrics, statusTag?.label].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('WorkoutDetail', { workoutId: workout.id })}
    >
      {statusTag ? (
        <Tag {...statusTag} style={styles.tag} />
      ) : (
        <View style={styles.chevron}>
          <RowChevron />
        </View>
      )}
    </IconRowPanel>
  );
}

const styles = StyleSheet.create({
  // Beside the short weekday, so that the title and the metrics keep the row's whole width.
  tag: {
    position: 'absolute',
    top: space.stack,
    right: space.stack,
    paddingHorizontal: space.small,
    paddingVertical: 1,
  },
  // Gives the icon's blank sides to the metrics, which then fit one line at 320 points.
  chevron: { marginLeft: -space.card, marginRight: -space.tiny },
});
