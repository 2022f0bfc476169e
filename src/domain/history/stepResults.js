import { calculateSpeedKmh } from '@/domain/speed';

import { interpolateDistanceM } from './timeline';

export function wasStepRun(stepRow) {
  return stepRow.endSec > stepRow.startSec;
}

function measureStep({ startSec, endSec }, timeline) {
  const durationSec = endSec - startSec;
  const distanceM =
    interpolateDistanceM(timeline, endSec) - interpolateDistanceM(timeline, startSec);
  return { distanceM, durationSec, speedKmh: calculateSpeedKmh(distanceM, durationSec) };
}

/**
 * Returns `{ planned, actual }` for each of plannedSteps. `actual` is `{ distanceM, durationSec,
 * speedKmh }`, or null for a step that was skipped at once or never reached.
 */
export function calculateStepResults({ plannedSteps, stepRows, timeline }) {
  return plannedSteps.map((planned, stepIndex) => {
    const stepRow = stepRows.find((row) => row.stepIndex === stepIndex && wasStepRun(row));
    return { planned, actual: stepRow ? measureStep(stepRow, timeline) : null };
  });
}
