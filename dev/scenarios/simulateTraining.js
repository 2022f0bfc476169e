import { addLocalDays, countDaysBetween } from '@/domain/calendar';
import { roundToDecimals } from '@/domain/math';

import { runWorkoutOnTreadmill, runWorkoutOutdoors } from './simulateWorkout';

const START_TIME = '06:10';
// Coprime with 7, so that these events fall on varying weekdays.
const SKIPPED_DAY_INTERVAL = 17;
const OUTDOOR_DAY_INTERVAL = 2;
const WEIGH_IN_DAY_INTERVAL = 4;

const RECENT_DAY_COUNT = 4;
const WEIGHT_LOSS_KG_PER_DAY = 0.03;

async function followPlan(app, { localDate, dayIndex, endDate }) {
  const { workouts } = await app.services.plan.getCurrentWeek();
  const workout = workouts.find((candidate) => candidate.localDate === localDate);
  const isSkipped = dayIndex > 0 && dayIndex % SKIPPED_DAY_INTERVAL === 0;
  if (!workout || isSkipped) return;

  // Run Setup opens in the last run's mode, and the preview should open on the treadmill.
  const isRecent = countDaysBetween(localDate, endDate) <= RECENT_DAY_COUNT;
  const isOutdoors = !isRecent && workout.type === 'easy' && dayIndex % OUTDOOR_DAY_INTERVAL === 0;
  await (isOutdoors ? runWorkoutOutdoors(app, workout) : runWorkoutOnTreadmill(app, workout));
}

/** Follows the plan and logs weights on each day from startDate to before endDate. */
export async function simulateTraining(app, { startDate, endDate }) {
  const { platform, services } = app;
  const { weightKg: startWeightKg } = await services.profile.getProfile();

  for (let dayIndex = 0; dayIndex < countDaysBetween(startDate, endDate); dayIndex += 1) {
    const localDate = addLocalDays(startDate, dayIndex);
    platform.clock.setTimeMs(new Date(`${localDate}T${START_TIME}`).getTime());
    await services.plan.closeElapsedWeeks();

    if (dayIndex % WEIGH_IN_DAY_INTERVAL === 0) {
      const weightKg = startWeightKg - dayIndex * WEIGHT_LOSS_KG_PER_DAY + 0.2 * Math.sin(dayIndex);
      await services.goal.logWeight({ localDate, weightKg: roundToDecimals(weightKg, 1) });
    }
    await followPlan(app, { localDate, dayIndex, endDate });
  }
}
