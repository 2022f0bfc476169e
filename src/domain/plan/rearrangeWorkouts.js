import { listWeekDates } from '@/domain/calendar';

import { getRaceDay } from './racePhase';
import { isWorkoutOpen } from './workoutState';

const OPENING_TYPES = ['easy', 'walkrun'];

/** Returns `workouts` with movedWorkout on `day`. A workout on that day takes the vacated one. */
function swapWorkoutDay(workouts, movedWorkout, day) {
  return workouts.map((workout) => {
    if (workout === movedWorkout) return { ...workout, day };
    return workout.day === day ? { ...workout, day: movedWorkout.day } : workout;
  });
}

/** Moves an easy run or walk-run to openingDay, so that a plan never opens with a hard workout. */
export function scheduleOpeningWorkout(workouts, openingDay) {
  const candidates = workouts.filter((workout) => OPENING_TYPES.includes(workout.type));
  const openingWorkout = candidates.findLast(({ day }) => day <= openingDay) ?? candidates[0];
  // Two chosen run days can hold just a quality session and the long run.
  return swapWorkoutDay(workouts, openingWorkout ?? workouts[0], openingDay);
}

/**
 * Returns the newWorkouts of a rebuilt week without those that lockedWorkouts, which are done or in
 * progress, already stand for. None of the result shares a day with a locked workout.
 */
export function omitReplacedWorkouts(newWorkouts, lockedWorkouts) {
  return lockedWorkouts.reduce((workouts, { type, day }) => {
    const sameTypeWorkouts = workouts.filter((workout) => workout.type === type);
    const counterpart =
      sameTypeWorkouts.find((workout) => workout.day === day) ?? sameTypeWorkouts[0];
    const alignedWorkouts = counterpart ? swapWorkoutDay(workouts, counterpart, day) : workouts;
    return alignedWorkouts.filter((workout) => workout.day !== day);
  }, newWorkouts);
}

/**
 * Returns the days of `week` to which `workout` can move, each as `{ day, localDate, dayWorkouts }`.
 * Past days, race day and days with a done or running workout are excluded.
 */
export function listMoveTargets(week, workout, today) {
  if (!isWorkoutOpen(workout)) return [];
  const weekDays = listWeekDates(week.weekStart).map((localDate, day) => ({
    day,
    localDate,
    dayWorkouts: week.workouts.filter((candidate) => candidate.day === day),
  }));
  return weekDays.filter(
    ({ day, localDate, dayWorkouts }) =>
      day !== workout.day &&
      day !== getRaceDay(week) &&
      localDate >= today &&
      dayWorkouts.every(isWorkoutOpen),
  );
}
