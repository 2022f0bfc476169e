import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DAYS_PER_WEEK } from '@/domain/calendar';
import { buildTicks, DECIMAL_TICK_STEPS } from '@/domain/progress/chartAxis';
import { toDisplayDistance } from '@/domain/units';
import { AppText } from '@/shared/components/AppText';
import { useProfile } from '@/shared/hooks/useProfile';
import { useToday } from '@/shared/hooks/useToday';
import { colors, space } from '@/shared/theme/tokens';
import { formatDate } from '@/shared/utils/formatDate';
import { formatDistance, formatNumber } from '@/shared/utils/formatQuantity';

import { ChartFrame } from './ChartFrame';
import { PLOT_BOTTOM, PLOT_TOP } from './chartLayout';
import { DistanceBars } from './DistanceBars';
import { formatPeriod } from '../../utils/formatProgress';

const DATE_FORMATS = {
  week: { markPattern: 'shortWeekdayDay', labelPattern: 'weekdayInitial', labelInterval: 1 },
  month: { markPattern: 'shortWeekdayDay', labelPattern: 'day', labelInterval: DAYS_PER_WEEK },
  year: { markPattern: 'month', labelPattern: 'monthInitial', labelInterval: 1 },
};

const EMPTY_AXIS_MAX = 10;

/** One bar per bucket of `period`. The latest bar shows its value until another is tapped. */
export function DistanceChart({ period, buckets }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const today = useToday();
  const [tappedDate, setTappedDate] = useState(null);
  const { markPattern, labelPattern, labelInterval } = DATE_FORMATS[period.kind];

  const columns = buckets.map((bucket, bucketIndex) => ({
    ...bucket,
    xRatio: (bucketIndex + 0.5) / buckets.length,
  }));
  const marks = columns
    .filter(({ distanceM }) => distanceM > 0)
    .map(({ startDate, xRatio, distanceM }) => ({
      startDate,
      xRatio,
      value: toDisplayDistance(distanceM, units),
      dateText: formatDate(startDate, markPattern),
      valueText: formatDistance(distanceM, units).text,
    }));
  const selectedMark = marks.find((mark) => mark.startDate === tappedDate) ?? marks.at(-1);
  const dateLabels = columns
    .filter((_, columnIndex) => columnIndex % labelInterval === 0)
    .map(({ startDate, xRatio }) => ({
      xRatio,
      text: formatDate(startDate, labelPattern),
      color: startDate === selectedMark?.startDate ? colors.textPrimary : undefined,
    }));
  const values = marks.length > 0 ? marks.map((mark) => mark.value) : [EMPTY_AXIS_MAX];
  const ticks = buildTicks([0, ...values], DECIMAL_TICK_STEPS);
  const barsText = marks.map((mark) => `${mark.dateText}: ${mark.valueText}`).join(', ');

  return (
    <ChartFrame
      summary={t('progress.distance.summary', {
        period: formatPeriod(period, today),
        bars: barsText || t('progress.distance.noRuns'),
      })}
      ticks={ticks}
      formatTick={formatNumber}
      dateLabels={dateLabels}
      marks={marks}
      selectedMark={selectedMark}
      onSelectMark={(mark) => setTappedDate(mark.startDate)}
      overlay={
        <View style={styles.emptyOverlay}>
          <AppText variant="note" style={styles.emptyText}>
            {t('progress.distance.noRuns')}
          </AppText>
        </View>
      }
    >
      <DistanceBars
        marks={marks}
        selectedMark={selectedMark}
        ticks={ticks}
        bucketCount={buckets.length}
      />
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  emptyOverlay: {
    position: 'absolute',
    top: PLOT_TOP,
    height: PLOT_BOTTOM - PLOT_TOP,
    alignSelf: 'center',
    justifyContent: 'center',
  },
  emptyText: { paddingHorizontal: space.medium, backgroundColor: colors.surface },
});
