import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addLocalDays, DAYS_PER_WEEK } from '@/domain/calendar';
import { isRaceDay } from '@/domain/goal/raceGoal';
import { AppText } from '@/shared/components/AppText';
import { LabelRow } from '@/shared/components/LabelRow';
import { Panel } from '@/shared/components/Panel';
import { useProfile } from '@/shared/hooks/useProfile';
import { colors, fontFamilies } from '@/shared/theme/tokens';
import { formatWeekday } from '@/shared/utils/formatDate';
import { formatDistance } from '@/shared/utils/formatQuantity';

import { DayColumn } from './DayColumn';

/** One button for the whole week, because a single day is too narrow for a thumb. */
export function WeekPanel({ week, goal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { units } = useProfile();
  const actual = formatDistance(week.actualDistanceM, units).value;
  const planned = formatDistance(week.plannedDistanceM, units).text;
  const localDates = Array.from({ length: DAYS_PER_WEEK }, (_, day) =>
    addLocalDays(week.weekStart, day),
  );
  const workoutSummaries = week.workouts.map(({ day, type, targetDistanceM, state }) =>
    t(state === 'done' ? 'home.week.doneWorkoutSummary' : 'home.week.workoutSummary', {
      weekday: formatWeekday(day, 'weekday'),
      workout: t(`workout.types.${type}`),
      distance: formatDistance(targetDistanceM, units).text,
    }),
  );

  return (
    <Panel
      aria-label={[t('home.week.summary', { actual, planned }), ...workoutSummaries].join(' ')}
      accessibilityHint={t('home.week.planHint')}
      onPress={() => navigation.navigate('Plan')}
    >
      <LabelRow label={t('home.week.label')}>
        <AppText variant="mono">
          <AppText variant="mono" style={styles.actualDistance}>
            {actual}
          </AppText>
          {t('home.week.plannedDistance', { planned })}
        </AppText>
      </LabelRow>
      <View style={styles.days}>
        {localDates.map((localDate) => (
          <DayColumn
            key={localDate}
            localDate={localDate}
            workouts={week.workouts.filter((workout) => workout.localDate === localDate)}
            isRaceDay={isRaceDay(goal, localDate)}
          />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  actualDistance: { fontFamily: fontFamilies.monoBold, color: colors.textPrimary },
  days: { flexDirection: 'row', gap: 5 },
});
