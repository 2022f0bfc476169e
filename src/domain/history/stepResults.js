import { getSpeedName } from '@/domain/plan/trainingSpeeds';
import { calculateSpeedKmh, roundToTreadmillSpeed } from '@/domain/speed';

import { interpolateDistanceM } from './timeline';

function wasStepRun(stepRow) {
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

/**
 * Returns `{ kind, plannedSpeedKmh, speedKmh }` for each kind of step that last ended at a
 * treadmill speed other than the planned one. A 5K test is excluded: its time sets the speeds.
 */
export function findSpeedChanges({ plannedSteps, stepRows, segments }) {
  const lastSpeedsByKind = new Map();
  for (const { stepIndex, endSec } of stepRows.filter(wasStepRun)) {
    const { kind, speedKmh: plannedSpeedKmh } = plannedSteps[stepIndex];
    const { speedKmh } = segments.findLast((segment) => segment.startSec < endSec);
    lastSpeedsByKind.set(kind, { kind, plannedSpeedKmh, speedKmh });
  }
  return [...lastSpeedsByKind.values()].filter(
    ({ kind, plannedSpeedKmh, speedKmh }) => kind !== 'bestEffort' && speedKmh !== plannedSpeedKmh,
  );
}

/** A change can be kept while the plan still prescribes the speed that the runner changed. */
export function canKeepSpeedChange(
  { kind, plannedSpeedKmh },
  { trainingSpeeds, workoutType, units },
) {
  const trainingSpeedKmh = trainingSpeeds[getSpeedName(kind, workoutType)];
  return (
    roundToTreadmillSpeed(trainingSpeedKmh, units) === roundToTreadmillSpeed(plannedSpeedKmh, units)
  );
}
