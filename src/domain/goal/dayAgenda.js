import { findRaceRun, isRaceDay, isRaceWeek } from './raceGoal';

function getRaceDayAgenda(goal, todayRuns) {
  const run = findRaceRun(goal, todayRuns);
  return run ? { kind: 'raceDone', run } : { kind: 'race' };
}

/**
 * Returns `{ kind: 'workout', workout }`, `{ kind: 'race' }` or `{ kind: 'none' }` for the rest of
 * the week. A skipped workout comes last, and never in race week, so that the runner rests.
 */
function findNextEvent({ goal, plannedWorkouts, today }) {
  const upcomingWorkout = plannedWorkouts.find(({ localDate }) => localDate > today);
  if (upcomingWorkout) return { kind: 'workout', workout: upcomingWorkout };
  if (isRaceWeek(goal, today)) return { kind: goal.targetDate > today ? 'race' : 'none' };
  const skippedWorkout = plannedWorkouts.at(-1);
  return skippedWorkout ? { kind: 'workout', workout: skippedWorkout } : { kind: 'none' };
}

/**
 * Chooses Home's first panel from the current `week` and its finished runs, which are in
 * chronological order. The result is one of:
 *
 * - `{ kind: 'race' }`
 * - `{ kind: 'raceDone', run }`
 * - `{ kind: 'workout', workout, partialRun }`, where partialRun was too short to complete it
 * - `{ kind: 'done', workout, run, runCount, nextEvent }`, where `workout` is null on a rest day
 * - `{ kind: 'rest', nextEvent }`
 */
export function getDayAgenda({ goal, week: { workouts }, weekRuns, today }) {
  const todayRuns = weekRuns.filter(({ localDate }) => localDate === today);
  if (isRaceDay(goal, today)) return getRaceDayAgenda(goal, todayRuns);

  const plannedWorkouts = workouts.filter(({ state }) => state === 'planned');
  // A workout in progress can be yesterday's, when its run crosses midnight.
  const workout =
    plannedWorkouts.find(({ isInProgress }) => isInProgress) ??
    plannedWorkouts.find(({ localDate }) => localDate === today);
  if (workout) {
    const partialRun = todayRuns.findLast((run) => run.plannedWorkoutId === workout.id) ?? null;
    return { kind: 'workout', workout, partialRun };
  }

  const nextEvent = findNextEvent({ goal, plannedWorkouts, today });
  if (todayRuns.length === 0) return { kind: 'rest', nextEvent };

  const doneWorkout = workouts.findLast(({ localDate }) => localDate === today) ?? null;
  const run = todayRuns.find(({ id }) => id === doneWorkout?.runId) ?? todayRuns.at(-1);
  return { kind: 'done', workout: doneWorkout, run, runCount: todayRuns.length, nextEvent };
}
