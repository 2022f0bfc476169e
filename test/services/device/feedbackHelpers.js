import { setImmediate } from 'node:timers/promises';

import { killProcess, startProcess } from '@test/fakes/fakePlatform';
import { launchOnboardedServices } from '@test/helpers/testServices';

/** Waits for the cues, the notification and the widget, which no service call awaits. */
export function flushListeners() {
  return setImmediate();
}

export async function advanceClock({ platform }, durationSec) {
  await flushListeners();
  await platform.clock.advance(durationSec * 1000);
  await flushListeners();
}

/** Replaces the steps of this week's first workout and starts a guided run of it. */
export async function startGuidedRun({ platform, services }, { mode = 'treadmill', steps }) {
  const { workouts } = await services.plan.getCurrentWeek();
  const workoutId = workouts[0].id;
  platform.database.queryRows('UPDATE PlannedWorkout SET segmentsJson = ? WHERE id = ?', [
    JSON.stringify(steps.map((step) => ({ inclinePct: 1, ...step }))),
    workoutId,
  ]);
  await services.recorder.startRun({ mode, workoutId });
}

/** Returns an app whose process was killed during an outdoor run and restarted in the background. */
export async function launchHeadlessOutdoorRun() {
  const { platform, services } = await launchOnboardedServices();
  await services.recorder.startRun({ mode: 'outdoor' });
  await platform.appState.setActive(false);
  killProcess(platform);
  return { platform, services: startProcess(platform) };
}
