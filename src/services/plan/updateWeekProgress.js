import { getWeekRange } from '@/domain/calendar';
import { sumBy } from '@/domain/math';
import { matchRuns } from '@/domain/plan/matchRuns';
import { updateWorkout } from '@/storage/plannedWorkoutRepository';
import { selectWeek, updateWeek } from '@/storage/planWeekRepository';
import { selectRunsInRange, updateRunWorkout } from '@/storage/runRepository';

/** Derives the week's total, its workouts' states and its runs' matches from its finished runs. */
export async function updateWeekProgress(transaction, weekStart) {
  const week = await selectWeek(transaction, weekStart);
  // A run can be dated before the plan began.
  if (!week) return;
  const runs = await selectRunsInRange(transaction, getWeekRange(weekStart));
  const { workoutIdByRunId, runIdByWorkoutId } = matchRuns(runs, week.workouts);

  for (const run of runs) {
    const workoutId = workoutIdByRunId.get(run.id) ?? null;
    if (workoutId !== run.plannedWorkoutId) await updateRunWorkout(transaction, run.id, workoutId);
  }

  const undoneState = week.state === 'closed' ? 'missed' : 'planned';
  for (const workout of week.workouts) {
    const runId = runIdByWorkoutId.get(workout.id) ?? null;
    const state = runId === null ? undoneState : 'done';
    if (runId !== workout.runId || state !== workout.state) {
      await updateWorkout(transaction, workout.id, { state, runId });
    }
  }

  const actualDistanceM = Math.round(sumBy(runs, (run) => run.distanceM));
  await updateWeek(transaction, week.id, { actualDistanceM });
}
