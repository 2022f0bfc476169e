const COMPLETION_PCT = 70;

export function reachesTarget(actual, target) {
  return Math.round(actual) * 100 >= target * COMPLETION_PCT;
}

/** A walk-run is prescribed in minutes, so its duration completes it too. */
function completesWorkout(run, { targetDistanceM, targetDurationSec }) {
  return (
    reachesTarget(run.distanceM, targetDistanceM) ||
    (targetDurationSec !== null && reachesTarget(run.durationSec, targetDurationSec))
  );
}

function chooseWorkout(run, candidates) {
  const getGapM = (workout) => Math.abs(workout.targetDistanceM - run.distanceM);
  const [closestWorkout] = [...candidates].sort(
    (first, second) => getGapM(first) - getGapM(second),
  );
  return candidates.find((workout) => workout.id === run.plannedWorkoutId) ?? closestWorkout;
}

/**
 * Matches finished `runs`, ordered by start, to the undone `workouts` of their dates. A run that is
 * linked to one of those goes first and keeps it, so a free run never takes a guided run's workout.
 *
 * @returns {{workoutIdByRunId: Map, runIdByWorkoutId: Map}} The workout of each matched run, and
 *   the run that completed each done workout.
 */
export function matchRuns(runs, workouts) {
  const workoutIdByRunId = new Map();
  const runIdByWorkoutId = new Map();
  const isLinked = (run) =>
    workouts.some(
      ({ id, localDate }) => id === run.plannedWorkoutId && localDate === run.localDate,
    );
  const linkedRuns = runs.filter(isLinked);
  const unlinkedRuns = runs.filter((run) => !isLinked(run));

  for (const run of [...linkedRuns, ...unlinkedRuns]) {
    const candidates = workouts.filter(
      ({ id, localDate }) => localDate === run.localDate && !runIdByWorkoutId.has(id),
    );
    const workout = chooseWorkout(run, candidates);
    if (!workout) continue;
    workoutIdByRunId.set(run.id, workout.id);
    if (completesWorkout(run, workout)) runIdByWorkoutId.set(workout.id, run.id);
  }
  return { workoutIdByRunId, runIdByWorkoutId };
}
