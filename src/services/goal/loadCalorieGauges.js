import { getMonthRange, getWeekRange } from '@/domain/calendar';
import { calculateCalorieTargets } from '@/domain/goal/calorieTargets';
import { selectWorkoutsInRange } from '@/storage/plannedWorkoutRepository';
import { selectRunTotals } from '@/storage/runStatisticsRepository';

async function loadGauge(connection, range, targetKcal) {
  const { kcal } = await selectRunTotals(connection, range);
  return { burnedKcal: kcal, targetKcal };
}

/** Returns `{ burnedKcal, targetKcal }` for each of `today`, `week` and `month`. */
export async function loadCalorieGauges(connection, { week, profile, today }) {
  const monthRange = getMonthRange(today);
  const monthWorkouts = await selectWorkoutsInRange(connection, monthRange);
  const targets = calculateCalorieTargets({ week, monthWorkouts, profile, today });
  return {
    today: await loadGauge(connection, { fromDate: today, toDate: today }, targets.todayKcal),
    week: await loadGauge(connection, getWeekRange(week.weekStart), targets.weekKcal),
    month: await loadGauge(connection, monthRange, targets.monthKcal),
  };
}
