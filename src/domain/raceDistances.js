export const RACE_DISTANCES_M = { fiveK: 5000, tenK: 10000, half: 21097, full: 42195 };

/** Returns the key of raceDistanceM in RACE_DISTANCES_M. */
export function getRaceKey(raceDistanceM) {
  return Object.keys(RACE_DISTANCES_M).find((key) => RACE_DISTANCES_M[key] === raceDistanceM);
}
