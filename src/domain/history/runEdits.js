// The runs and corrections that a runner types in.

import { addSeconds } from 'date-fns/addSeconds';

import { toIsoTimestamp, toLocalDate } from '@/domain/calendar';
import { roundToDecimals } from '@/domain/math';
import { RACE_DISTANCES_M } from '@/domain/raceDistances';
import { isRunTooShort, MIN_RUN_DISTANCE_M, MIN_RUN_DURATION_SEC } from '@/domain/runLimits';
import { sumSegmentCalories, sumSegmentDistanceM } from '@/domain/segments';
import { calculateSpeedKmh, SPEED_LIMITS_KMH } from '@/domain/speed';
import { SECONDS_PER_HOUR } from '@/domain/units';

import { buildTreadmillTimeline, getDistanceScale, interpolateElapsedSec } from './timeline';

export const PAST_RUN_DURATION_LIMITS_SEC = {
  min: MIN_RUN_DURATION_SEC,
  max: 24 * SECONDS_PER_HOUR,
};

// Removes floating-point noise, which would give 8.2 km in 61:30 (8 km/h) the walking equation.
const SPEED_DECIMAL_COUNT = 9;

// 13.1 mi and 26.2 mi in whole metres. Runners type them for the races, which are slightly longer.
const RACE_DISTANCES_BY_ENTERED_M = { 21082: RACE_DISTANCES_M.half, 42165: RACE_DISTANCES_M.full };

function resolveEnteredDistanceM(enteredM) {
  return RACE_DISTANCES_BY_ENTERED_M[Math.round(enteredM)] ?? enteredM;
}

function calculateMeanSpeedKmh({ distanceM, durationSec }) {
  return roundToDecimals(calculateSpeedKmh(distanceM, durationSec), SPEED_DECIMAL_COUNT);
}

/** @returns {'tooShort'|'tooSlow'|'tooFast'|null} Why no run can have these totals. */
export function findTotalsError(totals) {
  if (isRunTooShort(totals)) return 'tooShort';
  const speedKmh = calculateMeanSpeedKmh(totals);
  if (speedKmh < SPEED_LIMITS_KMH.min) return 'tooSlow';
  return speedKmh > SPEED_LIMITS_KMH.max ? 'tooFast' : null;
}

/** Returns the `run` and the single `segment` of a run that was not recorded. */
export function buildPastRun(entry) {
  const { startedAtMs, durationSec, inclinePct, weightKg } = entry;
  const distanceM = resolveEnteredDistanceM(entry.distanceM);
  const speedKmh = calculateMeanSpeedKmh({ distanceM, durationSec });
  const segment = { startSec: 0, endSec: durationSec, speedKmh, inclinePct };
  const run = {
    mode: 'treadmill',
    state: 'finished',
    localDate: toLocalDate(startedAtMs),
    startedAt: toIsoTimestamp(startedAtMs),
    endedAt: toIsoTimestamp(addSeconds(startedAtMs, durationSec)),
    durationSec,
    distanceM,
    kcal: sumSegmentCalories([segment], { weightKg }),
    weightKg,
  };
  return { run, segment };
}

/** The segments stay as entered, so a second correction does not compound the first. */
export function correctRunDistance(run, segments, enteredM) {
  const distanceM = resolveEnteredDistanceM(enteredM);
  const distanceScale = getDistanceScale({ distanceM }, segments);
  return {
    durationSec: run.durationSec,
    distanceM,
    kcal: sumSegmentCalories(segments, { weightKg: run.weightKg, distanceScale }),
  };
}

/** Returns the shortest duration at which a treadmill run is still long enough to keep. */
export function findMinDurationSec(run, segments) {
  const timeline = buildTreadmillTimeline(run, segments);
  const minDistanceSec = Math.ceil(interpolateElapsedSec(timeline, MIN_RUN_DISTANCE_M));
  return Math.max(MIN_RUN_DURATION_SEC, minDistanceSec);
}

/** Keeps the first durationSec of a treadmill run. A distance correction still applies to it. */
export function truncateRun(run, segments, durationSec) {
  const distanceScale = getDistanceScale(run, segments);
  const keptSegments = segments
    .filter((segment) => segment.startSec < durationSec)
    .map((segment) => ({ ...segment, endSec: Math.min(segment.endSec, durationSec) }));
  return {
    endedAt: toIsoTimestamp(addSeconds(run.endedAt, durationSec - run.durationSec)),
    durationSec,
    distanceM: sumSegmentDistanceM(keptSegments) * distanceScale,
    kcal: sumSegmentCalories(keptSegments, { weightKg: run.weightKg, distanceScale }),
  };
}
