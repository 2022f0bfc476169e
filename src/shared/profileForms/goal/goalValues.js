// The goal form holds the fields of both kinds of goal, so switching kinds loses nothing.

import { addLocalDays, DAYS_PER_WEEK, parseLocalDate, toLocalDate } from '@/domain/calendar';
import { RACE_DISTANCES_M } from '@/domain/raceDistances';
import { SECONDS_PER_MINUTE } from '@/domain/units';
import { parseDuration, toDurationTexts } from '@/shared/utils/parseInput';

import { findChanges } from '../findChanges';
import { convertWeightText, parseWeightKg, toWeightText } from '../weightText';

const PRESET_TIMES_MIN = {
  [RACE_DISTANCES_M.half]: [105, 120, 135],
  [RACE_DISTANCES_M.full]: [210, 240, 270],
};
const DEFAULT_PRESET_INDEX = 1;
// Equals what indexOf returns for a time that is not a preset.
export const CUSTOM_PRESET_INDEX = -1;
const DEFAULT_WEIGHT_GOAL_WEEKS = 12;

export function getPresetTimesSec(raceDistanceM) {
  return PRESET_TIMES_MIN[raceDistanceM].map((timeMin) => timeMin * SECONDS_PER_MINUTE);
}

export function createBlankGoalValues(today) {
  return {
    kind: null,
    targetLoss: '',
    targetDate: parseLocalDate(addLocalDays(today, DEFAULT_WEIGHT_GOAL_WEEKS * DAYS_PER_WEEK)),
    raceDistanceM: RACE_DISTANCES_M.half,
    presetIndex: DEFAULT_PRESET_INDEX,
    customTime: toDurationTexts(null),
    raceDate: null,
  };
}

function toWeightValues({ targetLossKg, targetDate }, units) {
  return { targetLoss: toWeightText(targetLossKg, units), targetDate: parseLocalDate(targetDate) };
}

function toRaceValues({ raceDistanceM, targetTimeSec, targetDate }) {
  return {
    raceDistanceM,
    presetIndex: getPresetTimesSec(raceDistanceM).indexOf(targetTimeSec),
    customTime: toDurationTexts(targetTimeSec),
    raceDate: targetDate && parseLocalDate(targetDate),
  };
}

export function toGoalValues(goal, { units, today }) {
  const kindValues = goal.kind === 'weight' ? toWeightValues(goal, units) : toRaceValues(goal);
  return { ...createBlankGoalValues(today), ...kindValues, kind: goal.kind };
}

/** Returns the goal that `values` describe. The properties of the other kind are null. */
export function parseGoalValues(values, units) {
  const { kind, targetLoss, targetDate, raceDistanceM, presetIndex, customTime, raceDate } = values;
  if (kind === 'weight') {
    return {
      kind,
      targetLossKg: parseWeightKg(targetLoss, units),
      targetDate: toLocalDate(targetDate),
      raceDistanceM: null,
      targetTimeSec: null,
    };
  }
  return {
    kind,
    targetLossKg: null,
    targetDate: raceDate && toLocalDate(raceDate),
    raceDistanceM,
    targetTimeSec:
      presetIndex === CUSTOM_PRESET_INDEX
        ? parseDuration(customTime).value
        : getPresetTimesSec(raceDistanceM)[presetIndex],
  };
}

export function convertGoalValues(values, { fromUnits, toUnits }) {
  return { ...values, targetLoss: convertWeightText(values.targetLoss, { fromUnits, toUnits }) };
}

/** Returns the properties of `goal` that `values` change. */
export function findGoalChanges(goal, values, { units, today }) {
  const initialValues = toGoalValues(goal, { units, today });
  return findChanges(parseGoalValues(initialValues, units), parseGoalValues(values, units));
}
