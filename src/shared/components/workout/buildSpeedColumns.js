import { sumBy } from '@/domain/math';
import { getStepDurationSec } from '@/domain/workoutSteps';

const TARGET_COLUMN_COUNT = 24;
// A repeat of up to this many columns is drawn as one, so that the repeats can be counted.
const MAX_MERGED_COLUMN_COUNT = 4;
// Columns start at this share of the slowest speed instead of zero, so that small changes show.
const BASELINE_SPEED_RATIO = 0.8;
// The scale reaches at least this multiple of the slowest speed, so that a steady run looks easy.
const MIN_TOP_SPEED_RATIO = 1.12;

/**
 * Divides `steps` into columns of about equal duration, at least one per step. A column is
 * `{ step, widthRatio, heightRatio, endPosition }`; the position 2.5 is halfway through steps[2].
 */
export function buildSpeedColumns(steps) {
  const speedsKmh = steps.map((step) => step.speedKmh);
  const minSpeedKmh = Math.min(...speedsKmh);
  const baselineKmh = minSpeedKmh * BASELINE_SPEED_RATIO;
  const rangeKmh = Math.max(...speedsKmh, minSpeedKmh * MIN_TOP_SPEED_RATIO) - baselineKmh;
  const columnDurationSec = sumBy(steps, getStepDurationSec) / TARGET_COLUMN_COUNT;
  const getColumnSpan = (step) =>
    Math.max(1, Math.round(getStepDurationSec(step) / columnDurationSec));
  const totalSpan = sumBy(steps, getColumnSpan);

  return steps.flatMap((step, stepIndex) => {
    const span = getColumnSpan(step);
    const columnCount = step.repeatCount > 1 && span <= MAX_MERGED_COLUMN_COUNT ? 1 : span;
    return Array.from({ length: columnCount }, (_, columnIndex) => ({
      step,
      widthRatio: span / columnCount / totalSpan,
      heightRatio: (step.speedKmh - baselineKmh) / rangeKmh,
      endPosition: stepIndex + (columnIndex + 1) / columnCount,
    }));
  });
}
