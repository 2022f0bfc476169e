/**
 * The treadmill segment in progress. It holds the totals of the segments before it, so that the
 * run's totals cost the same however many there are.
 *
 * @typedef {import('./leg').Leg & {
 *   inclinePct: number,
 *   startKcal: number,
 *   lastChangeSec: number,
 * }} OpenSegment
 */

import { sumSegmentCalories } from '@/domain/segments';
import { INCLINE_LIMITS_PCT, SPEED_LIMITS_KMH } from '@/domain/speed';

import { getDistanceAtSec } from './leg';

const MERGE_WINDOW_SEC = 3;

function assertInRange(name, value, { min, max }) {
  if (!Number.isFinite(value) || value < min || value > max) {
    throw new RangeError(`${name} must be between ${min} and ${max}, received ${value}`);
  }
}

function applySettings(segment, { speedKmh, inclinePct }) {
  assertInRange('speedKmh', speedKmh, SPEED_LIMITS_KMH);
  assertInRange('inclinePct', inclinePct, INCLINE_LIMITS_PCT);
  return { ...segment, speedKmh, inclinePct, lastChangeSec: segment.endSec };
}

export function openFirstSegment(settings) {
  return applySettings({ startSec: 0, endSec: 0, startDistanceM: 0, startKcal: 0 }, settings);
}

export function getTreadmillTotals(segment, weightKg) {
  return {
    distanceM: getDistanceAtSec(segment, segment.endSec),
    kcal: segment.startKcal + sumSegmentCalories([segment], { weightKg }),
  };
}

/** Returns the segment that starts where `segment` ends. */
export function openNextSegment(segment, settings, weightKg) {
  const { endSec } = segment;
  const { distanceM, kcal } = getTreadmillTotals(segment, weightKg);
  return applySettings(
    { startSec: endSec, endSec, startDistanceM: distanceM, startKcal: kcal },
    settings,
  );
}

/** Returns the open segment after a change by the runner. Changes in quick succession merge. */
export function changeSegmentSettings(segment, settings, weightKg) {
  return segment.endSec - segment.lastChangeSec <= MERGE_WINDOW_SEC
    ? applySettings(segment, settings)
    : openNextSegment(segment, settings, weightKg);
}
