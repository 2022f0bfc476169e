// From the top, a chart has a row for the callout, the plot, and a row of date labels.
export const CALLOUT_MIDDLE = 12;
export const PLOT_TOP = 36;
export const PLOT_BOTTOM = 146;
export const CHART_HEIGHT = 168;

const VALUE_AXIS_WIDTH = 38;
// Keeps the dot on the first and last point of a line inside the plot.
const PLOT_PADDING = 7;

/** Maps between a chart's data and its points on screen. `ticks` span the plot's height. */
export function createChartScale(width, ticks) {
  const plotWidth = width - VALUE_AXIS_WIDTH;
  const dataWidth = plotWidth - 2 * PLOT_PADDING;
  const heightPerValue = (PLOT_BOTTOM - PLOT_TOP) / (ticks.at(-1) - ticks[0]);
  return {
    width,
    plotWidth,
    dataWidth,
    getX: (xRatio) => PLOT_PADDING + xRatio * dataWidth,
    getXRatio: (x) => (x - PLOT_PADDING) / dataWidth,
    getY: (value) => PLOT_BOTTOM - (value - ticks[0]) * heightPerValue,
  };
}
