// Each format function here, except formatNumber and formatDuration, returns a quantity:
// `{ value: '9.7', unit: 'km/h', text: '9.7 km/h' }`. Screens style value and unit separately.

import { roundToDecimals } from '@/domain/math';
import { calculatePaceSec, SPEED_LIMITS_KMH } from '@/domain/speed';
import {
  getUnitLengthM,
  SECONDS_PER_MINUTE,
  splitDuration,
  toDisplayDistance,
  toDisplaySpeed,
  toDisplayWeight,
} from '@/domain/units';
import { i18n } from '@/shared/i18n/i18n';

// Constructing an Intl.NumberFormat is slow in Hermes, so there is one per decimal count.
const numberFormats = [];

function createQuantity(value, unit, separator = ' ') {
  return { value, unit, text: `${value}${separator}${unit}` };
}

function padToTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** @param {'distance'|'speed'|'pace'|'weight'} dimension */
export function getUnitLabel(dimension, units) {
  return i18n.t(`units.${units}.${dimension}`);
}

export function formatNumber(value, decimalCount = 0) {
  numberFormats[decimalCount] ??= new Intl.NumberFormat(i18n.language, {
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
  // Rounded here because the platforms' Intl implementations break ties differently.
  return numberFormats[decimalCount].format(roundToDecimals(value, decimalCount) || 0);
}

/** Returns '30:52', or '1:55:00' from one hour on. */
export function formatDuration(durationSec) {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  return hours > 0
    ? `${hours}:${padToTwoDigits(minutes)}:${padToTwoDigits(seconds)}`
    : `${minutes}:${padToTwoDigits(seconds)}`;
}

/** Returns whole minutes, as a treadmill's timer is set: '1:09' could be read as 69 seconds. */
export function formatEstimatedDuration(durationSec) {
  return createQuantity(formatNumber(durationSec / SECONDS_PER_MINUTE), i18n.t('units.minutes'));
}

/**
 * Rounds a run's distance down to two decimals, so that it never shows more than was run.
 * Distances compare in whole metres: 4,999.6 m is 5.00 km and 1,609 m is 1.00 mi.
 */
export function formatRunDistance(distanceM, units) {
  const hundredthM = getUnitLengthM(units) / 100;
  const hundredthCount = Math.floor((Math.round(distanceM) + 0.5) / hundredthM);
  return createQuantity(formatNumber(hundredthCount / 100, 2), getUnitLabel('distance', units));
}

/** Formats a planned distance or the total of several runs. */
export function formatDistance(distanceM, units, decimalCount = 1) {
  const value = formatNumber(toDisplayDistance(distanceM, units), decimalCount);
  return createQuantity(value, getUnitLabel('distance', units));
}

export function formatSpeed(speedKmh, units) {
  const value = formatNumber(toDisplaySpeed(speedKmh, units), 1);
  return createQuantity(value, getUnitLabel('speed', units));
}

/** Shows a placeholder at a standstill, where the pace is infinite or meaninglessly slow. */
export function formatPace(speedKmh, units) {
  const value =
    roundToDecimals(speedKmh, 1) < SPEED_LIMITS_KMH.min
      ? i18n.t('units.unknownPace')
      : formatDuration(calculatePaceSec(speedKmh, units));
  return createQuantity(value, getUnitLabel('pace', units));
}

export function formatIncline(inclinePct) {
  const value = formatNumber(inclinePct, Number.isInteger(inclinePct) ? 0 : 1);
  return createQuantity(value, i18n.t('units.percent'), '');
}

export function formatCalories(kcal) {
  return createQuantity(formatNumber(kcal), i18n.t('units.kcal'));
}

export function formatWeight(weightKg, units) {
  const value = formatNumber(toDisplayWeight(weightKg, units), 1);
  return createQuantity(value, getUnitLabel('weight', units));
}
