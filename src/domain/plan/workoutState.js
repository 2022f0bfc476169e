/** An open workout can still be moved or replaced. */
export function isWorkoutOpen(workout) {
  return workout.state === 'planned' && !workout.isInProgress;
}

export function countDoneWorkouts(workouts) {
  return workouts.filter((workout) => workout.state === 'done').length;
}
