import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';

import { DAYS_PER_WEEK } from '@/domain/calendar';
import { buildTicks, DECIMAL_TICK_STEPS } from '@/domain/progress/chartAxis';
import { toDisplayDistance } from '@/domain/units';
import { AppText } from '@/shared/components/AppText';
import { useProfile } from '@/shared/hooks/useProfile';
import { useToday } from '@/shared/hooks/useToday';
import { colors, radii, space } from '@/shared/theme/tokens';
import { formatDate } from '@/shared/utils/formatDate';
import { formatDistance, formatNumber } from '@/shared/utils/formatQuantity';

import { ChartFrame } from './ChartFrame';
import { PLOT_BOTTOM, PLOT_TOP } from './chartScale';
import { formatPeriod } from '../../utils/formatProgress';

const DATE_FORMATS = {
  week: { markPattern: 'shortWeekdayDay', labelPattern: 'weekdayInitial', labelInterval: 1 },
  month: { markPattern: 'shortWeekdayDay', labelPattern: 'day', labelInterval: DAYS_PER_WEEK },
  year: { markPattern: 'month', labelPattern: 'monthInitial', labelInterval: 1 },
};

const BAR_TO_BUCKET_WIDTH_RATIO = 0.68;
const MIN_BAR_HEIGHT = 3;
const UNSELECTED_BAR_OPACITY = 0.55;
const EMPTY_AXIS_MAX = 10;

function DistanceBar({ mark, scale, bucketCount, isSelected }) {
  const width = (scale.dataWidth / bucketCount) * BAR_TO_BUCKET_WIDTH_RATIO;
  const height = Math.max(MIN_BAR_HEIGHT, PLOT_BOTTOM - scale.getY(mark.value));
  return (
    <Rect
      x={scale.getX(mark.xRatio) - width / 2}
      y={PLOT_BOTTOM - height}
      width={width}
      height={height}
      rx={Math.min(radii.bar, width / 2)}
      fill={colors.brand}
      fillOpacity={isSelected ? 1 : UNSELECTED_BAR_OPACITY}
    />
  );
}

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
  const xLabels = columns
    .filter((_, columnIndex) => columnIndex % labelInterval === 0)
    .map(({ startDate, xRatio }) => ({
      xRatio,
      text: formatDate(startDate, labelPattern),
      color: startDate === selectedMark?.startDate ? colors.textPrimary : undefined,
    }));
  const barsText = marks.map((mark) => `${mark.dateText}: ${mark.valueText}`).join(', ');

  return (
    <ChartFrame
      summary={t('progress.distance.summary', {
        period: formatPeriod(period, today),
        bars: barsText || t('progress.distance.noRuns'),
      })}
      ticks={buildTicks(
        selectedMark ? [0, ...marks.map((mark) => mark.value)] : [0, EMPTY_AXIS_MAX],
        DECIMAL_TICK_STEPS,
      )}
      formatTick={formatNumber}
      xLabels={xLabels}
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
      {(scale) =>
        marks.map((mark) => (
          <DistanceBar
            key={mark.startDate}
            mark={mark}
            scale={scale}
            bucketCount={buckets.length}
            isSelected={mark === selectedMark}
          />
        ))
      }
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
