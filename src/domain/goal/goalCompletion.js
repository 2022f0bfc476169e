import { countDaysToRace } from './raceGoal';

/** A weight goal past its date is not finished: a new date continues it. */
export function isGoalFinished(goal, today) {
  const daysToRace = countDaysToRace(goal, today);
  return goal.status === 'achieved' || (daysToRace !== null && daysToRace < 0);
}
