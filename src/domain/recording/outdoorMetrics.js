// A sample `{ elapsedMs, distanceM }` holds the totals of an outdoor run at an accepted fix.

import { calculateCalories } from '@/domain/calories';
import { calculateSpeedKmh } from '@/domain/speed';
import { MS_PER_SECOND } from '@/domain/units';

// The speed between two consecutive fixes is too noisy to show or to choose a calorie equation.
const SPEED_WINDOW_MS = 10_000;
const WEAK_SIGNAL_TIMEOUT_MS = 15_000;

/** The sample at which the open calorie window starts, with the run's kcal at that sample. */
export const INITIAL_CALORIE_WINDOW = { elapsedMs: 0, distanceM: 0, kcal: 0 };

/** @returns {import('./leg').Leg} */
export function createLeg(fromSample, toSample) {
  const durationSec = (toSample.elapsedMs - fromSample.elapsedMs) / MS_PER_SECOND;
  return {
    startSec: fromSample.elapsedMs / MS_PER_SECOND,
    endSec: toSample.elapsedMs / MS_PER_SECOND,
    startDistanceM: fromSample.distanceM,
    speedKmh: calculateSpeedKmh(toSample.distanceM - fromSample.distanceM, durationSec),
  };
}

/** Adds the calories up to `sample` and returns the window that starts there. */
export function closeCalorieWindow(calorieWindow, sample, weightKg) {
  const { startSec, endSec, speedKmh } = createLeg(calorieWindow, sample);
  const durationSec = endSec - startSec;
  const kcal = calculateCalories({ speedKmh, inclinePct: 0, durationSec, weightKg });
  return { ...sample, kcal: calorieWindow.kcal + kcal };
}

export function advanceCalorieWindow(calorieWindow, sample, weightKg) {
  return sample.elapsedMs - calorieWindow.elapsedMs >= SPEED_WINDOW_MS
    ? closeCalorieWindow(calorieWindow, sample, weightKg)
    : calorieWindow;
}

/** Appends `sample` and keeps only as many earlier samples as span the speed window. */
export function appendSpeedSample(samples, sample) {
  const windowStartMs = sample.elapsedMs - SPEED_WINDOW_MS;
  const firstIndex = samples.findLastIndex(({ elapsedMs }) => elapsedMs <= windowStartMs);
  return [...samples.slice(Math.max(0, firstIndex)), sample];
}

export function calculateCurrentSpeedKmh(samples) {
  return samples.length === 0 ? 0 : createLeg(samples[0], samples.at(-1)).speedKmh;
}

/** @returns {'searching'|'good'|'weak'} */
export function getSignalState(lastFix, elapsedMs) {
  if (elapsedMs - (lastFix?.elapsedMs ?? 0) > WEAK_SIGNAL_TIMEOUT_MS) return 'weak';
  return lastFix ? 'good' : 'searching';
}
