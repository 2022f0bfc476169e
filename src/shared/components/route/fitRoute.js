import { projectRoute } from '@/domain/route';

// Keeps the first metres of a live route, which are mostly GPS noise, from filling the view.
const MIN_EXTENT_M = 150;

function measureRange(values) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { centerM: (min + max) / 2, extentM: Math.max(max - min, MIN_EXTENT_M) };
}

/** Returns `{ x, y, polylineIndex }` in view coordinates: centred, north up and undistorted. */
export function fitRoute(route, { width, height, padding }) {
  const points = projectRoute(route);
  const xRange = measureRange(points.map((point) => point.x));
  const yRange = measureRange(points.map((point) => point.y));
  const scale = Math.min(
    (width - 2 * padding) / xRange.extentM,
    (height - 2 * padding) / yRange.extentM,
  );
  return points.map(({ x, y, polylineIndex }) => ({
    x: width / 2 + (x - xRange.centerM) * scale,
    y: height / 2 + (y - yRange.centerM) * scale,
    polylineIndex,
  }));
}
