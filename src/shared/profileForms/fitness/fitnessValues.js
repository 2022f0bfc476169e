import { parseDecimal, parseDuration, toDurationTexts } from '@/shared/utils/parseInput';

export const BLANK_FITNESS_VALUES = {
  longestRun: '',
  runsPerWeek: null,
  recent5k: toDurationTexts(null),
};

export function toFitnessValues({ longestRunMin, runsPerWeek, recent5kSec }) {
  return {
    longestRun: String(longestRunMin),
    runsPerWeek,
    recent5k: toDurationTexts(recent5kSec, { hasHours: false }),
  };
}

export function parseFitnessValues({ longestRun, runsPerWeek, recent5k }) {
  return {
    longestRunMin: parseDecimal(longestRun).value,
    runsPerWeek,
    recent5kSec: parseDuration(recent5k).value ?? null,
  };
}
