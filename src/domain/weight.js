export const WEIGHT_LIMITS_KG = { min: 30, max: 300 };
