/**
 * What a week's workouts must satisfy.
 *
 * @typedef {object} WeekOutline
 * @property {number} distanceM
 * @property {number[]} days The days that may hold a workout.
 * @property {number} preferredCount The number of workouts, unless the limits need another.
 * @property {number} weekNumber
 * @property {'build'|'taper'|'race'|'recovery'} phase
 * @property {number} volumeShare The share of the volume before the taper; 1 in the 'build' phase.
 * @property {number|null} imminentRaceDay See getRacePhase.
 * @property {object} goal
 * @property {import('./buildWorkout').Ability} ability
 */

import { sumBy } from '@/domain/math';
import { calculateDurationSec } from '@/domain/speed';
import { SECONDS_PER_MINUTE } from '@/domain/units';

import { buildWorkout } from './buildWorkout';
import { isBeginner } from './continuousRunning';
import { DISTANCE_INCREMENT_M } from './planDistance';
import { createSlots } from './workoutSlots';

// The multiple of continuousRunMin that the mean workout may last while a day is free. Without it,
// runs would jump in length in the week in which the 45-minute limit of walk-runs ends.
const MAX_MEAN_DURATION_FACTOR = 4;

const sumMinDistanceM = (slots) => sumBy(slots, (slot) => slot.minDistanceM);
const sumMaxDistanceM = (slots) => sumBy(slots, (slot) => slot.maxDistanceM);

function needsAnotherDay(slots, { distanceM, ability }) {
  if (sumMaxDistanceM(slots) < distanceM) return true;
  const { speeds, continuousRunMin } = ability;
  const meanDurationMin =
    calculateDurationSec(distanceM / slots.length, speeds.easyKmh) / SECONDS_PER_MINUTE;
  return (
    !isBeginner(continuousRunMin) && meanDurationMin > continuousRunMin * MAX_MEAN_DURATION_FACTOR
  );
}

/** Adds days while the workouts would be too long, and removes days while they would be too short. */
function chooseSlots(outline) {
  const { distanceM, days, preferredCount } = outline;
  let slots = createSlots(outline, Math.min(preferredCount, days.length));
  while (slots.length < days.length && needsAnotherDay(slots, outline)) {
    slots = createSlots(outline, slots.length + 1);
  }
  while (sumMinDistanceM(slots) > distanceM) {
    slots = createSlots(outline, slots.length - 1);
  }
  return slots;
}

/**
 * Starts each slot at its minimum and gives each further increment to the slot that is furthest
 * below its relative size. Distance that no slot can hold is dropped.
 */
function allocateDistance(slots, totalM) {
  const allocations = slots.map((slot) => ({ ...slot, distanceM: slot.minDistanceM }));
  const getLoad = ({ distanceM, relativeSize }) => distanceM / relativeSize;

  for (let sumM = sumMinDistanceM(slots); sumM < totalM; sumM += DISTANCE_INCREMENT_M) {
    const candidates = allocations.filter((slot) => slot.distanceM < slot.maxDistanceM);
    if (candidates.length === 0) break;
    const leastLoaded = candidates.reduce((least, slot) =>
      getLoad(slot) < getLoad(least) ? slot : least,
    );
    leastLoaded.distanceM += DISTANCE_INCREMENT_M;
  }
  return allocations;
}

/**
 * Returns the workouts of a full week, ordered by day. Their distances add up to outline.distanceM,
 * or to the most that their limits allow.
 *
 * @param {WeekOutline} outline
 */
export function scheduleWorkouts(outline) {
  return allocateDistance(chooseSlots(outline), outline.distanceM)
    .map(({ type, day, distanceM }) => ({ day, ...buildWorkout(type, distanceM, outline.ability) }))
    .sort((first, second) => first.day - second.day);
}
