import { addLocalDays, countDaysBetween } from '@/domain/calendar';
import { calculateDurationSec } from '@/domain/speed';
import { MS_PER_SECOND } from '@/domain/units';
import { estimateWorkoutTotals } from '@/domain/workoutSteps';

import { createGpsSimulator } from '../standIns/gpsSimulator';

const START_TIME = '06:10';
// Coprime with 7, so that skipped and outdoor workouts fall on varying weekdays.
const SKIPPED_DAY_INTERVAL = 17;
const OUTDOOR_DAY_INTERVAL = 2;

async function runOnTreadmill({ platform, services }, workout) {
  const [{ speedKmh, inclinePct }] = workout.steps;
  const { durationSec } = estimateWorkoutTotals(workout.steps, await services.profile.getProfile());
  await services.recorder.startRun({
    mode: 'treadmill',
    workoutId: workout.id,
    isGuided: true,
    speedKmh,
    inclinePct,
  });
  // Totals come from timestamps, so the ticks in between need not be simulated.
  const marginSec = workout.steps.length;
  platform.clock.setTimeMs(
    platform.clock.getTimeMs() + Math.ceil(durationSec + marginSec) * MS_PER_SECOND,
  );
}

async function runOutdoors({ platform, services }, { id, speedKmh, targetDistanceM }) {
  await services.recorder.startRun({ mode: 'outdoor', workoutId: id, isGuided: true });
  const durationSec = Math.round(calculateDurationSec(targetDistanceM * 1.01, speedKmh));
  await createGpsSimulator(platform, speedKmh).advanceClock(durationSec * MS_PER_SECOND);
}

/** Follows the plan on each day from startDate until, but not including, endDate. */
export async function simulateTraining(app, { startDate, endDate }) {
  const { platform, services } = app;
  for (let dayIndex = 0; dayIndex < countDaysBetween(startDate, endDate); dayIndex += 1) {
    const localDate = addLocalDays(startDate, dayIndex);
    platform.clock.setTimeMs(new Date(`${localDate}T${START_TIME}`).getTime());
    await services.plan.closeElapsedWeeks();

    const { workouts } = await services.plan.getCurrentWeek();
    const workout = workouts.find((candidate) => candidate.localDate === localDate);
    if (!workout || (dayIndex > 0 && dayIndex % SKIPPED_DAY_INTERVAL === 0)) continue;

    const isOutdoors = workout.type === 'easy' && dayIndex % OUTDOOR_DAY_INTERVAL === 0;
    await (isOutdoors ? runOutdoors(app, workout) : runOnTreadmill(app, workout));
    await services.recorder.finishRun();
  }
}
