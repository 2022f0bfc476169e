export const RACE_DISTANCES_M = { fiveK: 5000, tenK: 10000, half: 21097, full: 42195 };
