import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getWeekRange } from '@/domain/calendar';
import { countDoneWorkouts } from '@/domain/plan/workoutState';
import { AppText } from '@/shared/components/AppText';
import { Metric } from '@/shared/components/Metric';
import { Panel } from '@/shared/components/Panel';
import { WeekReason } from '@/shared/components/plan/WeekReason';
import { ProgressTrack } from '@/shared/components/ProgressTrack';
import { RoundIconButton } from '@/shared/components/RoundIconButton';
import { useProfile } from '@/shared/hooks/useProfile';
import { useToday } from '@/shared/hooks/useToday';
import { space } from '@/shared/theme/tokens';
import { formatDateRange } from '@/shared/utils/formatDate';
import { formatDistance } from '@/shared/utils/formatQuantity';

/** The week's dates, progress and reason. An arrow without a handler is disabled. */
export function WeekOverview({ week, onPrevious, onNext }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const today = useToday();
  const { weekNumber, workouts, actualDistanceM, plannedDistanceM } = week;
  const actual = formatDistance(actualDistanceM, units).value;
  const planned = formatDistance(plannedDistanceM, units).text;

  return (
    <Panel>
      <View style={styles.pager}>
        <RoundIconButton
          isPlain
          icon={ChevronLeft}
          label={t('plan.previousWeek')}
          isDisabled={!onPrevious}
          onPress={onPrevious}
        />
        <View collapsable={false} aria-live="polite" style={styles.dates}>
          <AppText variant="rowTitle" role="heading" align="center">
            {week.state === 'current' ? t('plan.thisWeek') : t('plan.weekNumber', { weekNumber })}
          </AppText>
          <AppText variant="mono" align="center">
            {formatDateRange(getWeekRange(week.weekStart), today)}
          </AppText>
        </View>
        <RoundIconButton
          isPlain
          icon={ChevronRight}
          label={t('plan.nextWeek')}
          isDisabled={!onNext}
          onPress={onNext}
        />
      </View>
      <View style={styles.totals}>
        <Metric
          variant="figure"
          value={actual}
          unit={t('plan.ofPlannedDistance', { distance: planned })}
        />
        <AppText variant="mono">
          {t('plan.doneCount', {
            doneCount: countDoneWorkouts(workouts),
            workoutCount: workouts.length,
          })}
        </AppText>
      </View>
      <ProgressTrack
        ratio={actualDistanceM / plannedDistanceM}
        label={t('plan.weekProgress', { actual, planned })}
      />
      <WeekReason week={week} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the arrows' icons, not their touch targets, with the content.
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -space.medium,
    marginTop: -space.tiny,
  },
  dates: { flex: 1 },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.small,
  },
});
