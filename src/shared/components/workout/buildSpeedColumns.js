import { sumBy } from '@/domain/math';
import { getStepDurationSec } from '@/domain/workoutSteps';

const TARGET_COLUMN_COUNT = 24;
// Columns start at this share of the slowest speed instead of zero, so that small changes show.
const BASELINE_SPEED_RATIO = 0.8;
// The scale reaches at least this multiple of the slowest speed, so that a steady run looks easy.
const MIN_TOP_SPEED_RATIO = 1.12;

/**
 * Divides `steps` into columns of about equal duration, at least one per step. A column is
 * `{ step, heightRatio, endPosition }`, where the position 2.5 is halfway through steps[2].
 */
export function buildSpeedColumns(steps) {
  const speedsKmh = steps.map((step) => step.speedKmh);
  const minSpeedKmh = Math.min(...speedsKmh);
  const baselineKmh = minSpeedKmh * BASELINE_SPEED_RATIO;
  const rangeKmh = Math.max(...speedsKmh, minSpeedKmh * MIN_TOP_SPEED_RATIO) - baselineKmh;
  const columnDurationSec = sumBy(steps, getStepDurationSec) / TARGET_COLUMN_COUNT;

  return steps.flatMap((step, stepIndex) => {
    const columnCount = Math.max(1, Math.round(getStepDurationSec(step) / columnDurationSec));
    return Array.from({ length: columnCount }, (_, columnIndex) => ({
      step,
      heightRatio: (step.speedKmh - baselineKmh) / rangeKmh,
      endPosition: stepIndex + (columnIndex + 1) / columnCount,
    }));
  });
}
