import { countDaysBetween, getWeekStart } from '@/domain/calendar';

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
