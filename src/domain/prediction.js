import { addLocalDays } from './calendar';
import { RACE_DISTANCES_M } from './raceDistances';

const RIEGEL_EXPONENT = 1.06;
const PREDICTION_WINDOW_DAYS = 42;

/** What a finished run must satisfy to count for a prediction. */
export const QUALIFYING_RUN_CRITERIA = {
  minDistanceM: RACE_DISTANCES_M.fiveK,
  maxPaceSecPerKm: 540,
  excludedWorkoutTypes: ['interval', 'walkrun'],
};

/** Applies Riegel's formula to an effort `{ distanceM, durationSec }` and returns seconds. */
export function predictRaceTime(effort, raceDistanceM) {
  return effort.durationSec * (raceDistanceM / effort.distanceM) ** RIEGEL_EXPONENT;
}

/** Returns the inclusive date range whose runs count for a prediction made on localDate. */
export function getPredictionRange(localDate) {
  return { fromDate: addLocalDays(localDate, -PREDICTION_WINDOW_DAYS), toDate: localDate };
}

/** Returns the effort that predicts the fastest race, or null when `efforts` is empty. */
export function findStrongestEffort(efforts) {
  if (efforts.length === 0) return null;
  const predict5kSec = (effort) => predictRaceTime(effort, RACE_DISTANCES_M.fiveK);
  return efforts.reduce((strongest, effort) =>
    predict5kSec(effort) < predict5kSec(strongest) ? effort : strongest,
  );
}
