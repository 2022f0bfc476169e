import { countDaysBetween, DAYS_PER_WEEK, getDayIndex, getWeekStart } from '../calendar';
import { RACE_DISTANCES_M } from '../raceDistances';

// Shares of the volume before the taper, indexed by the number of weeks until race week.
const TAPER_SHARES = {
  [RACE_DISTANCES_M.half]: [0.4, 0.7],
  [RACE_DISTANCES_M.full]: [0.3, 0.55, 0.75],
};
const RECOVERY_SHARE = 0.5;
const REST_DAYS_BEFORE_RACE = 1;
// Leaves two rest days after a Sunday race.
const FIRST_RECOVERY_RUN_DAY = 2;

/**
 * Returns the week's phase and, outside the 'build' phase, its share of the volume before the
 * taper. Recovery depends on previousPhase alone, so a new goal set on race day does not skip it.
 */
export function getRacePhase({ goal, weekStart, previousPhase }) {
  if (previousPhase === 'race') return { phase: 'recovery', volumeShare: RECOVERY_SHARE };
  if (goal.kind !== 'race' || !goal.targetDate) return { phase: 'build' };

  const weeksToRace = countDaysBetween(weekStart, getWeekStart(goal.targetDate)) / DAYS_PER_WEEK;
  const volumeShare = TAPER_SHARES[goal.raceDistanceM][weeksToRace];
  if (volumeShare === undefined) return { phase: 'build' };
  return { phase: weeksToRace === 0 ? 'race' : 'taper', volumeShare };
}

/** Returns those of `days` that leave enough rest around the race. The result can be empty. */
export function excludeRaceRestDays(days, { phase, goal }) {
  if (phase === 'recovery') return days.filter((day) => day >= FIRST_RECOVERY_RUN_DAY);
  if (phase !== 'race') return days;
  return days.filter((day) => day < getDayIndex(goal.targetDate) - REST_DAYS_BEFORE_RACE);
}

/** Returns the index of race day, or null outside race week. */
export function getRaceDay({ phase, goal }) {
  return phase === 'race' ? getDayIndex(goal.targetDate) : null;
}
