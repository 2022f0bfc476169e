/**
 * Everything besides earlier weeks that a week depends on.
 *
 * @typedef {object} PlanInputs
 * @property {object} goal
 * @property {object} baseline
 * @property {number[]|null} runDays The runner's chosen days, or null to let the plan choose.
 * @property {number} referenceSpeedKmh
 * @property {object[]} keptSpeeds
 */

import { addLocalDays, DAYS_PER_WEEK, getDayIndex, getWeekStart } from '@/domain/calendar';
import { clamp } from '@/domain/math';

import {
  calculateNextContinuousRunMin,
  getInitialContinuousRunMin,
  isBeginner,
} from './continuousRunning';
import { MIN_WORKOUT_DISTANCE_M, sumTargetDistanceM } from './planDistance';
import { getRacePhase } from './racePhase';
import { scheduleOpeningWorkout } from './rearrangeWorkouts';
import { findFallbackDay, listAllowedDays } from './runDays';
import { scheduleWorkouts } from './scheduleWorkouts';
import { calculateTrainingSpeeds } from './trainingSpeeds';
import {
  calculateFirstWeekDistanceM,
  calculateNextVolume,
  createVolume,
  getPreTaperDistanceM,
} from './weeklyVolume';

const WORKOUT_COUNT_LIMITS = { min: 3, max: 5 };

/** Returns the days, distanceM and preferredCount of a WeekOutline. */
function chooseSchedule({ baseline, runDays }, { racePhase, volume, minWorkoutCount = 0 }) {
  const { phase, imminentRaceDay } = racePhase;
  const days = listAllowedDays({ runDays, phase, imminentRaceDay });
  if (days.length === 0) {
    const fallbackDay = findFallbackDay({ runDays, imminentRaceDay });
    return { days: [fallbackDay], distanceM: MIN_WORKOUT_DISTANCE_M, preferredCount: 1 };
  }
  const { min, max } = WORKOUT_COUNT_LIMITS;
  return {
    days,
    distanceM: Math.max(MIN_WORKOUT_DISTANCE_M, volume.distanceM),
    preferredCount:
      runDays?.length ?? clamp(Math.max(baseline.runsPerWeek, minWorkoutCount), min, max),
  };
}

function buildFullWeek(inputs, weekOptions) {
  const { weekStart, weekNumber, racePhase, volume, continuousRunMin } = weekOptions;
  const { goal, runDays, referenceSpeedKmh } = inputs;
  const { phase } = racePhase;
  const ability = { speeds: calculateTrainingSpeeds({ ...inputs, phase }), continuousRunMin };
  const schedule = chooseSchedule(inputs, weekOptions);
  const workouts = scheduleWorkouts({ ...schedule, ...racePhase, weekNumber, goal, ability });
  return {
    goal,
    weekStart,
    weekNumber,
    startDay: null,
    phase,
    volumeReason: volume.reason,
    basisDistanceM: volume.basisDistanceM,
    fullDistanceM: sumTargetDistanceM(workouts),
    continuousRunMin,
    referenceSpeedKmh,
    runDays,
    workouts,
  };
}

/**
 * Builds the week in which the plan starts or restarts, with only the workouts from startDate on.
 *
 * @param {PlanInputs} inputs
 */
export function buildStartingWeek(inputs, { startDate, weekNumber }) {
  const weekStart = getWeekStart(startDate);
  const startDay = getDayIndex(startDate);
  const { easyKmh } = calculateTrainingSpeeds(inputs);
  const racePhase = getRacePhase({ goal: inputs.goal, weekStart });
  const { phase, volumeShare } = racePhase;
  const distanceM = calculateFirstWeekDistanceM(inputs.baseline, easyKmh);
  const week = buildFullWeek(inputs, {
    weekStart,
    weekNumber,
    racePhase,
    volume: createVolume(phase === 'build' ? 'start' : phase, distanceM, volumeShare),
    continuousRunMin: getInitialContinuousRunMin(inputs.baseline),
  });
  // A restart in race week must not move a run into the rest days around the race.
  if (phase === 'race') return { ...week, startDay: 0 };

  const openingDay = inputs.runDays?.find((day) => day >= startDay) ?? startDay;
  const workouts = scheduleOpeningWorkout(week.workouts, openingDay);
  return { ...week, startDay, workouts: workouts.filter(({ day }) => day >= startDay) };
}

function chooseNextVolume(previousWeek, { phase, volumeShare, keepsDistance }) {
  if (phase !== 'build') {
    return createVolume(phase, getPreTaperDistanceM(previousWeek), volumeShare);
  }
  const volume = calculateNextVolume(previousWeek);
  return keepsDistance && volume.distanceM < previousWeek.fullDistanceM
    ? createVolume('kept', previousWeek.fullDistanceM)
    : volume;
}

/**
 * A runner who began with walk-runs keeps their extra days while the distance grows. Dropping them
 * would lengthen each run by a third in a week.
 */
function getMinWorkoutCount(previousWeek, baseline, volume) {
  const isGrowing = volume.distanceM >= previousWeek.fullDistanceM;
  return isGrowing && isBeginner(baseline.longestRunMin) ? previousWeek.workouts.length : 0;
}

/**
 * Builds the week after previousWeek. With keepsDistance, the weekly rule cannot shrink it.
 *
 * @param {PlanInputs} inputs
 */
export function buildNextWeek(inputs, previousWeek, { keepsDistance = false } = {}) {
  const weekStart = addLocalDays(previousWeek.weekStart, DAYS_PER_WEEK);
  const racePhase = getRacePhase({
    goal: inputs.goal,
    weekStart,
    previousPhase: previousWeek.phase,
  });
  const volume = chooseNextVolume(previousWeek, { ...racePhase, keepsDistance });
  const week = buildFullWeek(inputs, {
    weekStart,
    weekNumber: previousWeek.weekNumber + 1,
    racePhase,
    volume,
    minWorkoutCount: getMinWorkoutCount(previousWeek, inputs.baseline, volume),
    continuousRunMin: calculateNextContinuousRunMin(previousWeek, inputs.baseline),
  });

  if (week.phase !== 'build' || week.fullDistanceM === volume.distanceM) return week;
  return { ...week, volumeReason: week.fullDistanceM > volume.distanceM ? 'floor' : 'ceiling' };
}
