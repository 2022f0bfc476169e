/**
 * A workout whose distance is not yet decided.
 *
 * @typedef {object} Slot
 * @property {string} type
 * @property {number} day
 * @property {number} relativeSize Its distance as a multiple of an ordinary easy run's.
 * @property {number} minDistanceM
 * @property {number} maxDistanceM
 */

import { sumBy } from '@/domain/math';
import { RACE_DISTANCES_M } from '@/domain/raceDistances';

import { DISTANCE_INCREMENT_M, floorPlanDistance } from './planDistance';
import { sortDaysByPriority } from './runDays';
import { findMaxDistanceM, WORKOUT_LIMITS } from './workoutLimits';
import { chooseWorkoutTypes } from './workoutMix';

const RELATIVE_SIZES = { easy: 1, walkrun: 1, tempo: 1.2, interval: 1.2, test5k: 1.5, long: 2 };
const LONGER_EASY_RUN_RELATIVE_SIZE = 1.4;
// With two run days, the usual size would put two thirds of the week into one run.
const TWO_DAY_LONG_RUN_RATIO = 1.3;
const PRE_RACE_RUN_RELATIVE_SIZE = 0.6;
const MAX_LONG_RUN_M = { [RACE_DISTANCES_M.half]: 22000, [RACE_DISTANCES_M.full]: 32000 };
const MAX_LONG_RUN_SHARE = 0.45;
const MIN_WORKOUT_COUNT_FOR_SHARE = 3;
// Keeps the longest run clearly the longest when every workout is at its limit.
const MAX_SHARE_OF_LONGEST_RUN = 0.8;
const MAX_RACE_WEEK_DURATION_MIN = 60;

function createSlot(type, day, { phase, ability }) {
  const { minDistanceM, maxDurationMin } = WORKOUT_LIMITS[type];
  const allowedMin =
    phase === 'race' ? Math.min(maxDurationMin, MAX_RACE_WEEK_DURATION_MIN) : maxDurationMin;
  const maxDistanceM = findMaxDistanceM(type, allowedMin, ability);
  return { type, day, relativeSize: RELATIVE_SIZES[type], minDistanceM, maxDistanceM };
}

function limitSlot(slot, limitM) {
  const maxDistanceM = Math.min(slot.maxDistanceM, floorPlanDistance(limitM));
  return { ...slot, maxDistanceM: Math.max(slot.minDistanceM, maxDistanceM) };
}

/** Returns all the slots, with limits that make longestSlot longer than each of otherSlots. */
function ensureLongest(longestSlot, otherSlots) {
  const minDistanceM =
    Math.max(...otherSlots.map((slot) => slot.minDistanceM)) + DISTANCE_INCREMENT_M;
  const otherLimitM = longestSlot.maxDistanceM * MAX_SHARE_OF_LONGEST_RUN;
  return [
    { ...longestSlot, minDistanceM },
    ...otherSlots.map((slot) => limitSlot(slot, otherLimitM)),
  ];
}

function limitLongRunShare([longSlot, ...otherSlots], weekDistanceM) {
  const otherCapacityM = sumBy(otherSlots, (slot) => slot.maxDistanceM);
  const reachableWeekM = Math.min(weekDistanceM, otherCapacityM / (1 - MAX_LONG_RUN_SHARE));
  return [limitSlot(longSlot, reachableWeekM * MAX_LONG_RUN_SHARE), ...otherSlots];
}

function limitLongRun([firstSlot, ...otherSlots], { goal, volumeShare, distanceM }) {
  const fullLimitM = Math.min(firstSlot.maxDistanceM, MAX_LONG_RUN_M[goal.raceDistanceM]);
  const slots = ensureLongest(limitSlot(firstSlot, fullLimitM * volumeShare), otherSlots);
  return slots.length >= MIN_WORKOUT_COUNT_FOR_SHARE ? limitLongRunShare(slots, distanceM) : slots;
}

/** @returns {Slot[]} In the order of sortDaysByPriority, so the first is on the long run's day. */
export function createSlots(outline, workoutCount) {
  const days = sortDaysByPriority(outline.days);
  const slots = chooseWorkoutTypes(outline, workoutCount).map((type, index) =>
    createSlot(type, days[index], outline),
  );
  const [firstSlot, ...otherSlots] = slots;

  if (workoutCount === 1 || firstSlot.type === 'walkrun') return slots;
  if (outline.imminentRaceDay !== null) {
    return [{ ...firstSlot, relativeSize: PRE_RACE_RUN_RELATIVE_SIZE }, ...otherSlots];
  }
  if (outline.goal.kind === 'weight') {
    return ensureLongest({ ...firstSlot, relativeSize: LONGER_EASY_RUN_RELATIVE_SIZE }, otherSlots);
  }
  if (outline.days.length === 2) {
    const relativeSize = otherSlots[0].relativeSize * TWO_DAY_LONG_RUN_RATIO;
    return limitLongRun([{ ...firstSlot, relativeSize }, ...otherSlots], outline);
  }
  return limitLongRun(slots, outline);
}
