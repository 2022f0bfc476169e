import { isRaceOver } from './raceGoal';

const TARGET_PROPERTIES = { weight: ['targetLossKg'], race: ['raceDistanceM', 'targetTimeSec'] };

/**
 * Returns whether saving newGoal continues currentGoal, with its start date and progress, instead
 * of replacing it. A new race date replaces the goal, because stored weeks refer to the old date.
 */
export function continuesGoal(currentGoal, newGoal) {
  const hasSameTarget =
    newGoal.kind === currentGoal.kind &&
    TARGET_PROPERTIES[newGoal.kind].every((name) => newGoal[name] === currentGoal[name]);
  if (!hasSameTarget || currentGoal.status === 'achieved') return false;
  return newGoal.kind === 'weight' || (newGoal.targetDate ?? null) === currentGoal.targetDate;
}

/** A weight goal past its date is not finished: a new date continues it. */
export function isGoalFinished(goal, today) {
  return goal.status === 'achieved' || isRaceOver(goal, today);
}
