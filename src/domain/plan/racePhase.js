import { countDaysBetween, DAYS_PER_WEEK, getDayIndex, getWeekStart } from '@/domain/calendar';
import { RACE_DISTANCES_M } from '@/domain/raceDistances';

// Shares of the volume before the taper, indexed by the number of weeks until race week.
const TAPER_SHARES = {
  [RACE_DISTANCES_M.half]: [0.4, 0.7],
  [RACE_DISTANCES_M.full]: [0.3, 0.55, 0.75],
};
const BUILD_PHASE = { phase: 'build', volumeShare: 1 };
const RECOVERY_PHASE = { phase: 'recovery', volumeShare: 0.5 };

/**
 * Returns the week's phase and its share of the volume before the taper. Recovery depends on
 * previousPhase alone, so a new goal set on race day does not skip it.
 */
export function getRacePhase({ goal, weekStart, previousPhase }) {
  if (previousPhase === 'race') return RECOVERY_PHASE;
  if (goal.kind !== 'race' || !goal.targetDate) return BUILD_PHASE;

  const weeksToRace = countDaysBetween(weekStart, getWeekStart(goal.targetDate)) / DAYS_PER_WEEK;
  const volumeShare = TAPER_SHARES[goal.raceDistanceM][weeksToRace];
  if (volumeShare === undefined) return BUILD_PHASE;
  return { phase: weeksToRace === 0 ? 'race' : 'taper', volumeShare };
}

/** Returns the index of race day, or null outside race week. */
export function getRaceDay({ phase, goal }) {
  return phase === 'race' ? getDayIndex(goal.targetDate) : null;
}
