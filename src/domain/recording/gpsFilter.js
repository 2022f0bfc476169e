/**
 * @typedef {object} GpsFilter
 * @property {number} distanceM
 * @property {RunFix|null} lastFix The last accepted fix, counted or not.
 * @property {TrackPoint|null} lastPoint The last counted point.
 * @property {{ fix: RunFix, count: number }|null} jumps The latest of the consecutive rejected
 *   jumps that agree with each other.
 *
 * @typedef {object} RunFix A fix with the result of locateTimestamp.
 * @property {number} lat
 * @property {number} lon
 * @property {number} accuracyM
 * @property {number} monotonicMs
 * @property {number} elapsedMs
 * @property {number} spanStartMs
 *
 * @typedef {RunFix & {
 *   distanceM: number,
 *   polylineIndex: number,
 *   isPolylineStart: boolean,
 * }} TrackPoint
 */

import calculateHaversineM from 'haversine-distance';

import { calculateSpeedKmh } from '@/domain/speed';
import { MS_PER_SECOND } from '@/domain/units';

import { locateTimestamp } from './runTimer';

const MAX_ACCURACY_M = 30;
const MAX_SPEED_KMH = 25;
const MIN_MOVEMENT_M = 3;
const JUMP_COUNT_TO_RELOCATE = 5;

export const INITIAL_GPS_FILTER = { distanceM: 0, lastFix: null, lastPoint: null, jumps: null };

function isValidFix({ lat, lon, accuracyM }) {
  return (
    accuracyM > 0 && accuracyM <= MAX_ACCURACY_M && Math.abs(lat) <= 90 && Math.abs(lon) <= 180
  );
}

function isJump(fromFix, toFix) {
  const durationSec = (toFix.monotonicMs - fromFix.monotonicMs) / MS_PER_SECOND;
  return calculateSpeedKmh(calculateHaversineM(fromFix, toFix), durationSec) > MAX_SPEED_KMH;
}

function startPolyline({ distanceM, lastPoint }, fix) {
  const polylineIndex = lastPoint ? lastPoint.polylineIndex + 1 : 0;
  const point = { ...fix, distanceM, polylineIndex, isPolylineStart: true };
  return { distanceM, lastFix: fix, lastPoint: point, jumps: null };
}

// When several jumps agree with each other, it is the last accepted fix that was wrong.
function rejectJump(filter, fix) {
  const { jumps } = filter;
  const count = jumps && !isJump(jumps.fix, fix) ? jumps.count + 1 : 1;
  if (count === JUMP_COUNT_TO_RELOCATE) return startPolyline(filter, fix);
  return { ...filter, jumps: { fix, count } };
}

function acceptFix(filter, fix) {
  const movementM = calculateHaversineM(filter.lastPoint, fix);
  if (movementM < MIN_MOVEMENT_M) return { ...filter, lastFix: fix, jumps: null };
  const distanceM = filter.distanceM + movementM;
  const { polylineIndex } = filter.lastPoint;
  const point = { ...fix, distanceM, polylineIndex, isPolylineStart: false };
  return { distanceM, lastFix: fix, lastPoint: point, jumps: null };
}

/** Returns, in time order, the RunFix of each accurate fix that was taken during active time. */
export function selectUsableFixes(fixes, timer) {
  return fixes
    .filter(isValidFix)
    .flatMap(({ timestampMs, lat, lon, accuracyM }) => {
      const runTime = locateTimestamp(timer, timestampMs);
      return runTime ? [{ lat, lon, accuracyM, ...runTime }] : [];
    })
    .sort((first, second) => first.monotonicMs - second.monotonicMs);
}

/** Returns the filter after one RunFix. */
export function filterFix(filter, fix) {
  const latestFix = filter.jumps?.fix ?? filter.lastFix;
  if (latestFix && fix.monotonicMs <= latestFix.monotonicMs) return filter;
  if (filter.lastFix?.spanStartMs !== fix.spanStartMs) return startPolyline(filter, fix);
  return isJump(filter.lastFix, fix) ? rejectJump(filter, fix) : acceptFix(filter, fix);
}

/**
 * Returns the points that one filterFix call added to the route. The first point of a polyline is
 * withheld until it has a second, so that a single wrong fix is never stored or drawn.
 */
export function getAddedPoints(previousFilter, filter) {
  const { lastPoint: previousPoint } = previousFilter;
  const { lastPoint: point } = filter;
  if (point === previousPoint || point.isPolylineStart) return [];
  return previousPoint.isPolylineStart ? [previousPoint, point] : [point];
}
