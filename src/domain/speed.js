import { clamp, roundToDecimals, roundUp } from './math';
import { fromDisplaySpeed, METRES_PER_KM, SECONDS_PER_HOUR, toDisplaySpeed } from './units';

export const SPEED_LIMITS_KMH = { min: 1, max: 25 };
export const INCLINE_LIMITS_PCT = { min: -3, max: 15 };

// The outermost 0.1 mph steps inside SPEED_LIMITS_KMH.
const SPEED_LIMITS_MPH = { min: 0.7, max: 15.5 };
const TREADMILL_STEPS_PER_UNIT = 10;

export function getDisplaySpeedLimits(units) {
  return units === 'mi' ? SPEED_LIMITS_MPH : SPEED_LIMITS_KMH;
}

/** Returns, in km/h, the nearest speed that a treadmill with 0.1 steps in `units` can be set to. */
export function roundToTreadmillSpeed(speedKmh, units) {
  const { min, max } = getDisplaySpeedLimits(units);
  const displaySpeed = roundToDecimals(toDisplaySpeed(speedKmh, units), 1);
  return fromDisplaySpeed(clamp(displaySpeed, min, max), units);
}

/** For a goal's speed, which the nearest 0.1 step can miss. */
export function roundUpToTreadmillSpeed(speedKmh, units) {
  const stepCount = roundUp(toDisplaySpeed(speedKmh, units) * TREADMILL_STEPS_PER_UNIT);
  return fromDisplaySpeed(stepCount / TREADMILL_STEPS_PER_UNIT, units);
}

export function calculateDistanceM(speedKmh, durationSec) {
  return (speedKmh * METRES_PER_KM * durationSec) / SECONDS_PER_HOUR;
}

export function calculateDurationSec(distanceM, speedKmh) {
  return (distanceM * SECONDS_PER_HOUR) / (speedKmh * METRES_PER_KM);
}

/** Returns 0 when durationSec is 0, as it is in the first second of a run. */
export function calculateSpeedKmh(distanceM, durationSec) {
  return durationSec === 0 ? 0 : (distanceM * SECONDS_PER_HOUR) / (durationSec * METRES_PER_KM);
}

/** Returns the seconds per kilometre or per mile. */
export function calculatePaceSec(speedKmh, units) {
  return SECONDS_PER_HOUR / toDisplaySpeed(speedKmh, units);
}
