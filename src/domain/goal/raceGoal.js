import { countDaysBetween, getWeekStart } from '@/domain/calendar';

// GPS can measure a race short, and a warm-up must not count as the race.
const MIN_RACE_DISTANCE_RATIO = 0.9;

function hasRaceDate(goal) {
  return goal.kind === 'race' && Boolean(goal.targetDate);
}

/** Returns 0 on race day, a negative count after it, and null for a goal without a race date. */
export function countDaysToRace(goal, today) {
  return hasRaceDate(goal) ? countDaysBetween(today, goal.targetDate) : null;
}

export function isRaceDay(goal, localDate) {
  return hasRaceDate(goal) && goal.targetDate === localDate;
}

export function isRaceWeek(goal, localDate) {
  return hasRaceDate(goal) && getWeekStart(goal.targetDate) === getWeekStart(localDate);
}

export function isRaceOver(goal, today) {
  return hasRaceDate(goal) && goal.targetDate < today;
}

/** Returns the one of `runs` that is the race itself, or null. */
export function findRaceRun(goal, runs) {
  const minDistanceM = goal.raceDistanceM * MIN_RACE_DISTANCE_RATIO;
  return (
    runs.find((run) => isRaceDay(goal, run.localDate) && run.distanceM >= minDistanceM) ?? null
  );
}
