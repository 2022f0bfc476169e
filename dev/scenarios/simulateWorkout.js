// Totals come from timestamps, so these functions set the clock instead of simulating each tick.

import { calculateDistanceM } from '@/domain/speed';
import { MS_PER_SECOND } from '@/domain/units';
import { getStepDurationSec } from '@/domain/workoutSteps';

import { createLoopTraversal } from '../standIns/simulatedLoop';

const FIX_INTERVAL_SEC = 6;
// The simulated runner has improved, and runs a 5K test this much faster than suggested.
const TEST_SPEED_GAIN_KMH = 0.3;

function skipTime({ clock }, durationSec) {
  clock.setTimeMs(clock.getTimeMs() + Math.ceil(durationSec) * MS_PER_SECOND);
}

export async function runWorkoutOnTreadmill({ platform, services: { recorder } }, workout) {
  await recorder.startRun({ mode: 'treadmill', workoutId: workout.id });
  for (const step of workout.steps) {
    const isTestStep = step.kind === 'bestEffort';
    const speedKmh = isTestStep ? step.speedKmh + TEST_SPEED_GAIN_KMH : step.speedKmh;
    if (isTestStep) await recorder.changeSettings({ speedKmh });
    skipTime(platform, getStepDurationSec({ ...step, speedKmh }));
  }
  await recorder.finishRun();
}

export async function runWorkoutOutdoors({ platform, services: { recorder } }, workout) {
  await recorder.startRun({ mode: 'outdoor', workoutId: workout.id });
  const moveAlongLoop = createLoopTraversal();
  const fixes = [{ ...moveAlongLoop(0), timestampMs: platform.clock.getTimeMs() }];
  for (let distanceM = 0; distanceM < workout.targetDistanceM * 1.01;) {
    const speedKmh = workout.speedKmh * (1 + 0.04 * Math.sin(distanceM / 700));
    const legM = calculateDistanceM(speedKmh, FIX_INTERVAL_SEC);
    skipTime(platform, FIX_INTERVAL_SEC);
    fixes.push({ ...moveAlongLoop(legM), timestampMs: platform.clock.getTimeMs() });
    distanceM += legM;
  }
  await platform.location.deliverFixes(fixes);
  await recorder.finishRun();
}
