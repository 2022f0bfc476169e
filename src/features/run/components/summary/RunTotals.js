import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isInSameYear } from '@/domain/calendar';
import { calculateSpeedKmh } from '@/domain/speed';
import { AppText } from '@/shared/components/AppText';
import { Metric } from '@/shared/components/Metric';
import { MetricTiles } from '@/shared/components/MetricTiles';
import { useProfile } from '@/shared/hooks/useProfile';
import { useToday } from '@/shared/hooks/useToday';
import { formatDate, formatInstant } from '@/shared/utils/formatDate';
import {
  formatCalories,
  formatDuration,
  formatPace,
  formatRunDistance,
} from '@/shared/utils/formatQuantity';
import { joinWithDots } from '@/shared/utils/formatText';

/** The summary's heading and tiles. `children` follow the distance at the trailing edge. */
export function RunTotals({ run, children }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const isThisYear = isInSameYear(run.localDate, useToday());
  const eyebrow = joinWithDots([
    formatDate(run.localDate, isThisYear ? 'shortWeekdayDayMonth' : 'dayMonthYear'),
    formatInstant(run.startedAt, 'time'),
    run.isRecorded ? t(`workout.modes.${run.mode}`) : t('summary.totals.added'),
  ]);
  const distance = formatRunDistance(run.distanceM, units);
  const pace = formatPace(calculateSpeedKmh(run.distanceM, run.durationSec), units);

  return (
    <>
      <View>
        <AppText variant="label">{eyebrow}</AppText>
        <View style={styles.distanceRow}>
          <View accessible role="heading" aria-label={distance.text} style={styles.distance}>
            <Metric variant="figureHuge" {...distance} />
          </View>
          {children}
        </View>
      </View>
      <MetricTiles
        metrics={[
          { label: t('summary.time'), value: formatDuration(run.durationSec) },
          { label: t('summary.totals.pace'), ...pace },
          { label: t('units.kcal'), value: formatCalories(run.kcal).value },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  distanceRow: { flexDirection: 'row', alignItems: 'center' },
  distance: { flex: 1 },
});
