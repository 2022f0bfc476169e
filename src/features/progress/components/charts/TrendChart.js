import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildDateMarks, buildTicks } from '@/domain/progress/chartAxis';
import { useToday } from '@/shared/hooks/useToday';
import { formatDayAndMonth } from '@/shared/utils/formatDate';

import { ChartFrame } from './ChartFrame';
import { getY } from './chartLayout';
import { TargetLegend, TargetLine } from './TargetLine';
import { TrendLine } from './TrendLine';
import { formatShortDate } from '../../utils/formatProgress';

/**
 * A line through `points`, each `{ localDate, value }`, oldest first and at least one. The optional
 * `target`, `{ value, label }`, is a dashed line.
 */
export function TrendChart({ title, points, target, color, tickSteps, formatTick, formatValue }) {
  const { t } = useTranslation();
  const today = useToday();
  const [tappedDate, setTappedDate] = useState(null);
  const marks = buildDateMarks(points);
  const tappedMark = marks.find((mark) => mark.localDate === tappedDate);
  const values = (target ? [...points, target] : points).map(({ value }) => value);
  const ticks = buildTicks(values, tickSteps);
  const endMarks = marks.length > 1 ? [marks[0], marks.at(-1)] : marks;

  const endTexts = endMarks.map(({ value, localDate }) =>
    t('progress.trend.point', {
      value: formatValue(value),
      date: formatDayAndMonth(localDate, today),
    }),
  );
  const summary = t('progress.trend.summary', {
    count: marks.length,
    title,
    first: endTexts[0],
    last: endTexts.at(-1),
  });

  return (
    <ChartFrame
      summary={target ? `${summary} ${target.label}.` : summary}
      ticks={ticks}
      formatTick={formatTick}
      dateLabels={endMarks.map(({ xRatio, localDate }) => ({
        xRatio,
        text: formatShortDate(localDate, today),
      }))}
      marks={marks}
      selectedMark={
        tappedMark && {
          ...tappedMark,
          dateText: formatShortDate(tappedDate, today),
          valueText: formatValue(tappedMark.value),
        }
      }
      // A second tap on the same point restores the legend.
      onSelectMark={({ localDate }) => setTappedDate(localDate === tappedDate ? null : localDate)}
      overlay={target && <TargetLegend label={target.label} />}
    >
      {target && <TargetLine y={getY(target.value, ticks)} />}
      <TrendLine marks={marks} dotMark={tappedMark ?? marks.at(-1)} ticks={ticks} color={color} />
    </ChartFrame>
  );
}
