// Values are stored in metres, km/h and kg. `units` is the profile's display choice: 'km' or 'mi'.

import { roundToDecimals } from './math';

export const METRES_PER_KM = 1000;
export const METRES_PER_MILE = 1609.344;
export const MS_PER_SECOND = 1000;
export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 3600;
export const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;
const KG_PER_POUND = 0.45359237;

/** Returns the length of one kilometre or one mile. */
export function getUnitLengthM(units) {
  return units === 'mi' ? METRES_PER_MILE : METRES_PER_KM;
}

export function toDisplayDistance(distanceM, units) {
  return distanceM / getUnitLengthM(units);
}

export function fromDisplayDistance(displayDistance, units) {
  return displayDistance * getUnitLengthM(units);
}

export function toDisplaySpeed(speedKmh, units) {
  return speedKmh / (getUnitLengthM(units) / METRES_PER_KM);
}

export function fromDisplaySpeed(displaySpeed, units) {
  return displaySpeed * (getUnitLengthM(units) / METRES_PER_KM);
}

export function toDisplayWeight(weightKg, units) {
  return units === 'mi' ? weightKg / KG_PER_POUND : weightKg;
}

/** Rounds to the one decimal that a weight is shown and typed with. */
export function toRoundedDisplayWeight(weightKg, units) {
  return roundToDecimals(toDisplayWeight(weightKg, units), 1);
}

export function fromDisplayWeight(displayWeight, units) {
  return units === 'mi' ? displayWeight * KG_PER_POUND : displayWeight;
}

/** Rounds durationSec before splitting it, so that 299.6 becomes 5 min 0 s and not 4 min 60 s. */
export function splitDuration(durationSec) {
  const wholeSec = Math.round(durationSec);
  return {
    hours: Math.floor(wholeSec / SECONDS_PER_HOUR),
    minutes: Math.floor((wholeSec % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE),
    seconds: wholeSec % SECONDS_PER_MINUTE,
  };
}

/** Rounds to the inch before splitting, so that 182 cm becomes 6 ft 0 in and not 5 ft 12 in. */
export function splitHeight(heightCm) {
  const wholeInches = Math.round(heightCm / CM_PER_INCH);
  return { feet: Math.floor(wholeInches / INCHES_PER_FOOT), inches: wholeInches % INCHES_PER_FOOT };
}
