import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { addLocalDays } from '@/domain/calendar';
import { workoutIcons } from '@/shared/components/workout/workoutIcons';
import { useProfile } from '@/shared/hooks/useProfile';
import { useToday } from '@/shared/hooks/useToday';
import { colors, workoutColors } from '@/shared/theme/tokens';
import { formatDate } from '@/shared/utils/formatDate';
import { formatGoalTitle } from '@/shared/utils/formatGoal';
import { formatDistance } from '@/shared/utils/formatQuantity';
import { joinWithDots } from '@/shared/utils/formatText';
import { formatWorkoutTitle } from '@/shared/utils/formatWorkout';

import { FooterRow } from '../FooterRow';

export function NextEventRow({ nextEvent: { kind, workout }, goal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { units } = useProfile();
  const today = useToday();

  function formatDay(localDate) {
    if (localDate === addLocalDays(today, 1)) return t('home.next.tomorrow');
    const weekday = formatDate(localDate, 'weekday');
    return localDate < today
      ? t('home.next.skipped', { weekday })
      : t('home.next.later', { weekday });
  }

  if (kind === 'workout') {
    return (
      <FooterRow
        icon={workoutIcons[workout.type]}
        color={workoutColors[workout.type]}
        title={formatWorkoutTitle(workout, units)}
        description={joinWithDots([
          formatDay(workout.localDate),
          formatDistance(workout.targetDistanceM, units).text,
        ])}
        onPress={() => navigation.navigate('WorkoutDetail', { workoutId: workout.id })}
      />
    );
  }
  if (kind === 'race') {
    return (
      <FooterRow
        icon={Flag}
        color={colors.brand}
        title={formatGoalTitle(goal, units)}
        description={formatDay(goal.targetDate)}
      />
    );
  }
  return (
    <FooterRow
      icon={CalendarCheck}
      color={colors.positive}
      title={t('home.next.weekComplete')}
      description={t('home.next.nextWeek')}
    />
  );
}
