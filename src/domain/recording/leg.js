/**
 * Movement at a constant speed: a treadmill segment, or the line between two track points.
 *
 * @typedef {object} Leg
 * @property {number} startSec Active time.
 * @property {number} endSec
 * @property {number} startDistanceM The run's distance at startSec.
 * @property {number} speedKmh
 */

import { calculateDistanceM, calculateDurationSec } from '@/domain/speed';

/** Returns the run's distance at elapsedSec. */
export function getDistanceAtSec(leg, elapsedSec) {
  return leg.startDistanceM + calculateDistanceM(leg.speedKmh, elapsedSec - leg.startSec);
}

/** Returns when the run reaches distanceM at the leg's speed: Infinity at a standstill. */
export function getSecAtDistance(leg, distanceM) {
  const remainingM = distanceM - leg.startDistanceM;
  return leg.startSec + (remainingM > 0 ? calculateDurationSec(remainingM, leg.speedKmh) : 0);
}
