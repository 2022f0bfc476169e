import { clamp } from '@/domain/math';

const PADDING_FACTOR = 1.4;
// About 330 m of latitude, so that the first metres of a run show the streets around them.
const MIN_SPAN_DEG = 0.003;
// Apple Maps raises an exception for a larger latitude span.
const MAX_SPAN_DEG = 180;

function calculateExtent(valuesDeg) {
  const minDeg = Math.min(...valuesDeg);
  const maxDeg = Math.max(...valuesDeg);
  return {
    centerDeg: (minDeg + maxDeg) / 2,
    spanDeg: clamp((maxDeg - minDeg) * PADDING_FACTOR, MIN_SPAN_DEG, MAX_SPAN_DEG),
  };
}

/** Returns the map region that shows all `points` with a margin. */
export function calculateRegion(points) {
  const latitudeExtent = calculateExtent(points.map((point) => point.lat));
  const longitudeExtent = calculateExtent(points.map((point) => point.lon));
  return {
    latitude: latitudeExtent.centerDeg,
    longitude: longitudeExtent.centerDeg,
    latitudeDelta: latitudeExtent.spanDeg,
    longitudeDelta: longitudeExtent.spanDeg,
  };
}
