const SIGNIFICANT_DECIMAL_COUNT = 6;

export function clamp(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

export function roundToDecimals(value, decimalCount) {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

/** Math.ceil without floating-point error, which would round 120.00000001 up to 121. */
export function roundUp(value) {
  return Math.ceil(roundToDecimals(value, SIGNIFICANT_DECIMAL_COUNT));
}

export function sumBy(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}
