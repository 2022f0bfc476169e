import { sumBy } from '@/domain/math';
import { getSpeedName } from '@/domain/plan/trainingSpeeds';
import { roundToTreadmillSpeed } from '@/domain/speed';

import { wasStepRun } from './stepResults';

// A speed held for less of a step is a final sprint or walk, which must not become the plan's.
const MIN_SUSTAINED_SHARE = 0.25;

/** Returns the last sustained speed of a step, or undefined. Every step starts a segment. */
function findSustainedSpeedKmh({ startSec, endSec }, segments) {
  const stepSegments = segments.filter(
    (segment) => segment.startSec >= startSec && segment.startSec < endSec,
  );
  const sumDurationSec = (speedKmh) =>
    sumBy(
      stepSegments.filter((segment) => segment.speedKmh === speedKmh),
      (segment) => Math.min(segment.endSec, endSec) - segment.startSec,
    );
  return stepSegments
    .map((segment) => segment.speedKmh)
    .findLast((speedKmh) => sumDurationSec(speedKmh) >= (endSec - startSec) * MIN_SUSTAINED_SHARE);
}

/**
 * Returns `{ kind, plannedSpeedKmh, speedKmh }` for each kind of step whose last sustained treadmill
 * speed was not the planned one. A 5K test is excluded, because its time sets the speeds.
 */
export function findSpeedChanges({ plannedSteps, stepRows, segments }) {
  const lastSpeedsByKind = new Map();
  for (const stepRow of stepRows.filter(wasStepRun)) {
    const { kind, speedKmh: plannedSpeedKmh } = plannedSteps[stepRow.stepIndex];
    const speedKmh = findSustainedSpeedKmh(stepRow, segments) ?? plannedSpeedKmh;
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
