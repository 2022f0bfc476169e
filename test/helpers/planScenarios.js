// Each helper takes `app`, the `{ platform, services }` that launchServices or renderApp returns.

import { recordTreadmillRun } from './recordRun';
import { launchOnboardedServices } from './testServices';

/** With a race goal from Monday: easy 5 km that day, 6 × 400 m on Thursday, 9 km on Sunday. */
export const TWENTY_KM_FITNESS = { longestRunMin: 50, runsPerWeek: 3 };

export function launchTwentyKmPlan(options) {
  return launchOnboardedServices({ fitness: TWENTY_KM_FITNESS, ...options });
}

/** Sets the clock without firing a timer. localTime is a local date and time. */
export function setLocalTime({ platform }, localTime) {
  platform.clock.setTimeMs(new Date(localTime).getTime());
}

export function closeWeeksAt(app, localTime) {
  setLocalTime(app, localTime);
  return app.services.plan.closeElapsedWeeks();
}

/** Records a free treadmill run at the default easy speed, 8 km/h, and returns its id. */
export function recordEasyRun(app, distanceM) {
  return recordTreadmillRun(app, { speedKmh: 8, durationSec: (distanceM * 3600) / 8000 });
}

export async function findWorkout({ services }, type) {
  const { workouts } = await services.plan.getCurrentWeek();
  return workouts.find((workout) => workout.type === type);
}

export function restartTwentyKmPlan({ services }) {
  const fitness = { ...TWENTY_KM_FITNESS, recent5kSec: null };
  return services.profile.updateFitness({ fitness, restartsVolume: true });
}
