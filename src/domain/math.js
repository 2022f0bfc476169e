export function clamp(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

export function roundToDecimals(value, decimalCount) {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

export function sumBy(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}
