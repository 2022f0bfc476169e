// Each helper takes `app`, the `{ platform, services }` that launchServices or renderApp returns.

import { addLocalDays } from '@/domain/calendar';
import { getStepDurationSec } from '@/domain/workoutSteps';

import { closeWeeksAt, findWorkout, recordEasyRun } from './planScenarios';
import { startTreadmillRun } from './recordRun';

export async function getGoalProgress({ services }) {
  const { goalProgress } = await services.goal.getOverview();
  return goalProgress;
}

export async function getGoalStatus({ services }) {
  const { status } = await services.goal.getGoal();
  return status;
}

/** Runs 20 km a week at easy speed until the current week holds a 5K test. */
export async function trainUntilTestWeek(app) {
  while (!(await findWorkout(app, 'test5k'))) {
    const { weekStart } = await app.services.plan.getCurrentWeek();
    // Under 5 km each, so that no run qualifies for a prediction.
    for (let runIndex = 0; runIndex < 5; runIndex += 1) await recordEasyRun(app, 4000);
    await closeWeeksAt(app, `${addLocalDays(weekStart, 7)}T07:00`);
  }
}

/** Records the week's 5K test with its warm-up and cool-down, and the 5 km in 25:00. */
export async function record5kTest(app) {
  const { clock } = app.platform;
  const { recorder } = app.services;
  const { id: workoutId, steps } = await findWorkout(app, 'test5k');
  const [warmupSec, , cooldownSec] = steps.map(getStepDurationSec);

  await startTreadmillRun(app, { workoutId, isGuided: true });
  await clock.advance(warmupSec * 1000);
  await recorder.changeSettings({ speedKmh: 12 });
  await clock.advance((1500 + cooldownSec) * 1000);
  await recorder.finishRun();
}
