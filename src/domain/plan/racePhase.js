import { DAYS_PER_WEEK, getDayIndex } from '@/domain/calendar';
import { countDaysToRace } from '@/domain/goal/raceGoal';
import { RACE_DISTANCES_M } from '@/domain/raceDistances';

// Shares of the volume before the taper, indexed by the number of weeks until race week.
const TAPER_SHARES = {
  [RACE_DISTANCES_M.half]: [0.4, 0.7],
  [RACE_DISTANCES_M.full]: [0.3, 0.55, 0.75],
};
// Thursday of next week: a long run on Sunday needs four full days before a race.
const MAX_IMMINENT_RACE_DAY = 10;
const BUILD_PHASE = { phase: 'build', volumeShare: 1, imminentRaceDay: null };
const RECOVERY_PHASE = { phase: 'recovery', volumeShare: 0.5, imminentRaceDay: null };

/**
 * Returns the week's `phase`, its volumeShare of the distance before the taper, and
 * imminentRaceDay: the days from weekStart to a race too close for a hard workout, or else null.
 * Recovery depends on previousPhase alone, so a new goal set on race day does not skip it.
 */
export function getRacePhase({ goal, weekStart, previousPhase }) {
  if (previousPhase === 'race') return RECOVERY_PHASE;
  const daysToRace = countDaysToRace(goal, weekStart);
  if (daysToRace === null) return BUILD_PHASE;

  const weeksToRace = Math.floor(daysToRace / DAYS_PER_WEEK);
  const volumeShare = TAPER_SHARES[goal.raceDistanceM][weeksToRace];
  if (volumeShare === undefined) return BUILD_PHASE;
  return {
    phase: weeksToRace === 0 ? 'race' : 'taper',
    volumeShare,
    imminentRaceDay: daysToRace <= MAX_IMMINENT_RACE_DAY ? daysToRace : null,
  };
}

/** Returns the index of race day, or null outside race week. */
export function getRaceDay({ phase, goal }) {
  return phase === 'race' ? getDayIndex(goal.targetDate) : null;
}
