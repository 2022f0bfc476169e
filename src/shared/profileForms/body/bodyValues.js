// The body form's values are typed text. `height` is `{ feet, inches }` when units is 'mi'.

import { roundToDecimals } from '@/domain/math';
import { splitHeight } from '@/domain/units';
import { parseDecimal, parseFeetAndInches } from '@/shared/utils/parseInput';

import { findChanges } from '../findChanges';
import { convertWeightText, parseWeightKg, toWeightText } from '../weightText';

const BLANK_HEIGHTS = { km: '', mi: { feet: '', inches: '' } };

function toHeightValue(heightCm, units) {
  if (heightCm === null) return BLANK_HEIGHTS[units];
  if (units === 'km') return String(roundToDecimals(heightCm, 1));
  const { feet, inches } = splitHeight(heightCm);
  return { feet: String(feet), inches: String(inches) };
}

function parseHeightCm(height, units) {
  const parsed = units === 'mi' ? parseFeetAndInches(height) : parseDecimal(height);
  return parsed.value ?? null;
}

export function createBlankBodyValues(units) {
  return { weight: '', height: BLANK_HEIGHTS[units], birthYear: '', sex: null };
}

export function toBodyValues({ weightKg, heightCm, birthYear, sex }, units) {
  return {
    weight: toWeightText(weightKg, units),
    height: toHeightValue(heightCm, units),
    birthYear: String(birthYear),
    sex,
  };
}

export function parseBodyValues({ weight, height, birthYear, sex }, units) {
  return {
    weightKg: parseWeightKg(weight, units),
    heightCm: parseHeightCm(height, units),
    birthYear: parseDecimal(birthYear).value,
    sex,
  };
}

export function convertBodyValues(values, { fromUnits, toUnits }) {
  return {
    ...values,
    weight: convertWeightText(values.weight, { fromUnits, toUnits }),
    height: toHeightValue(parseHeightCm(values.height, fromUnits), toUnits),
  };
}

/** Returns the properties of `body` that `values` change. */
export function findBodyChanges(body, values, units) {
  const initialValues = toBodyValues(body, units);
  return findChanges(parseBodyValues(initialValues, units), parseBodyValues(values, units));
}
