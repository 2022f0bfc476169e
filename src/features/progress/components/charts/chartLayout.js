// Horizontal positions are percentages of the plot's width, so a chart is drawn in its first render,
// before any layout event. Vertical positions are in points.

// From the top, a chart has a row for the callout, the plot, and a row of date labels.
export const CALLOUT_MIDDLE = 12;
export const PLOT_TOP = 32;
export const PLOT_BOTTOM = 116;
export const CHART_HEIGHT = 136;
export const VALUE_AXIS_WIDTH = 38;

// Keeps the dot on the first and last point of a line inside the plot.
const PLOT_PADDING_PCT = 3.5;
export const DATA_WIDTH_PCT = 100 - 2 * PLOT_PADDING_PCT;

export function getXPct(xRatio) {
  return PLOT_PADDING_PCT + xRatio * DATA_WIDTH_PCT;
}

/** Returns the xRatio of a touch at locationX on a chart of chartWidth points. */
export function getTouchXRatio(locationX, chartWidth) {
  const xPct = (locationX / (chartWidth - VALUE_AXIS_WIDTH)) * 100;
  return (xPct - PLOT_PADDING_PCT) / DATA_WIDTH_PCT;
}

/** `ticks` span the plot's height. */
export function getY(value, ticks) {
  const heightRatio = (value - ticks[0]) / (ticks.at(-1) - ticks[0]);
  return PLOT_BOTTOM - heightRatio * (PLOT_BOTTOM - PLOT_TOP);
}
