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

/** A sort comparator that puts the effort that predicts the faster race first. */
export function compareEfforts(first, second) {
  const { fiveK } = RACE_DISTANCES_M;
  return predictRaceTime(first, fiveK) - predictRaceTime(second, fiveK);
}
