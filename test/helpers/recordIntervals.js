// With INTERVAL_WEEK_FITNESS, the first week's quality session is 6 × 400 m.
export const INTERVAL_WEEK_FITNESS = { longestRunMin: 50, runsPerWeek: 3 };

/**
 * Records 60 s of the week's interval workout on a treadmill, skips to the first fast step, and
 * runs for durationSec more. fastKmh replaces that step's planned speed. Returns the run's id.
 */
export async function recordIntervals({ platform, services }, { durationSec, fastKmh }) {
  const { recorder, plan } = services;
  const { workouts } = await plan.getCurrentWeek();
  const workoutId = workouts.find((workout) => workout.type === 'interval').id;
  const runId = await recorder.startRun({ mode: 'treadmill', workoutId, isGuided: true });
  await platform.clock.advance(60_000);
  await recorder.skipStep();
  await recorder.changeSettings({ speedKmh: fastKmh });
  await platform.clock.advance(durationSec * 1000);
  await recorder.finishRun();
  return runId;
}
