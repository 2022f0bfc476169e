export const WEIGHT_LIMITS_KG = { min: 30, max: 300 };
// 3 ft to 8 ft, rounded outwards, so that a height entered in either unit is valid in the other.
export const HEIGHT_LIMITS_CM = { min: 91, max: 244 };
export const AGE_LIMITS_YEARS = { min: 13, max: 110 };
export const SEXES = ['f', 'm', 'x'];

export const LONGEST_RUN_LIMITS_MIN = { min: 0, max: 120 };
export const MAX_RUNS_PER_WEEK = 7;
export const RECENT_5K_LIMITS_MIN = { min: 13, max: 60 };

export const RUN_DAY_COUNT_LIMITS = { min: 2, max: 5 };
