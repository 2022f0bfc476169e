import { countDaysBetween, DAYS_PER_WEEK, getMonthRange, getWeekRange } from '@/domain/calendar';
import { sumBy } from '@/domain/math';
import { estimateWorkoutTotals } from '@/domain/workoutSteps';

function sumWorkoutCalories(workouts, profile) {
  return sumBy(workouts, (workout) => estimateWorkoutTotals(workout.steps, profile).kcal);
}

/** Returns the mean kcal per day of `week`. A short first week is scaled up to a full one. */
export function calculateDailyMeanKcal(week, profile) {
  const fullWeekScale = week.fullDistanceM / week.plannedDistanceM;
  return (sumWorkoutCalories(week.workouts, profile) * fullWeekScale) / DAYS_PER_WEEK;
}

function countUnplannedDays(week, today) {
  const lastPlannedDate = getWeekRange(week.weekStart).toDate;
  return Math.max(0, countDaysBetween(lastPlannedDate, getMonthRange(today).toDate));
}

/**
 * Returns the kcal that following the plan burns in each period. todayKcal is 0 on a rest day.
 * `week` is the current week, and monthWorkouts are all the workouts in the month of `today`.
 */
export function calculateCalorieTargets({ week, monthWorkouts, profile, today }) {
  const todayWorkouts = monthWorkouts.filter((workout) => workout.localDate === today);
  const unplannedKcal = countUnplannedDays(week, today) * calculateDailyMeanKcal(week, profile);
  return {
    todayKcal: sumWorkoutCalories(todayWorkouts, profile),
    weekKcal: sumWorkoutCalories(week.workouts, profile),
    monthKcal: sumWorkoutCalories(monthWorkouts, profile) + unplannedKcal,
  };
}
