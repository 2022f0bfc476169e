// Each helper takes `app`, the `{ platform, services }` that launchServices or renderApp returns.

import { killProcess, startProcess } from '@test/fakes/fakePlatform';

import { generateTrack } from './generateTrack';

/** Starts a treadmill run, at 10 km/h and 0% unless `options` says otherwise. Returns its id. */
export function startTreadmillRun({ services }, options) {
  return services.recorder.startRun({ mode: 'treadmill', speedKmh: 10, inclinePct: 0, ...options });
}

/** Records a treadmill run from now, without ticking through it, and returns its id. */
export async function recordTreadmillRun(app, { durationSec, ...options }) {
  const { clock } = app.platform;
  const runId = await startTreadmillRun(app, options);
  clock.setTimeMs(clock.getTimeMs() + durationSec * 1000);
  await app.services.recorder.finishRun();
  return runId;
}

/** Delivers each fix of a generated track at its time, from now on. See generateTrack. */
export async function deliverTrack({ platform }, trackOptions) {
  const { clock, location } = platform;
  for (const fix of generateTrack({ startMs: clock.getTimeMs(), ...trackOptions })) {
    await clock.advance(fix.timestampMs - clock.getTimeMs());
    await location.deliverFixes([fix]);
  }
}

/** Records a straight outdoor run from now and returns its id. */
export async function recordOutdoorRun(app, { durationSec, speedKmh = 12, workoutId }) {
  const runId = await app.services.recorder.startRun({ mode: 'outdoor', workoutId });
  await deliverTrack(app, { durationSec, speedKmh });
  await app.services.recorder.finishRun();
  return runId;
}

/** Kills the process, launches again downtimeSec later and returns the new `app`. */
export async function relaunchServices({ platform }, { downtimeSec = 0 } = {}) {
  killProcess(platform);
  await platform.clock.advance(downtimeSec * 1000);
  await platform.appState.setActive(true);
  const services = startProcess(platform);
  await services.lifecycle.launchApp();
  return { platform, services };
}

export function getLiveRun({ services }) {
  return services.recorder.store.getState().run;
}
