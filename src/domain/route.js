/**
 * A route is an array of points in time order. The line breaks where polylineIndex changes.
 *
 * @typedef {{ lat: number, lon: number, polylineIndex: number }} RoutePoint
 */

import simplify from 'simplify-js';

const MAX_POINT_COUNT = 1000;
const MIN_TOLERANCE_M = 1;
const METRES_PER_DEGREE = 111_320;

/** Returns lon - originLon from -180 to 180, so that a route can cross the antimeridian. */
function subtractLongitudes(lon, originLon) {
  return ((lon - originLon + 540) % 360) - 180;
}

/** Returns the points with `x` and `y`: metres east and south of the route's first point. */
export function projectRoute(route) {
  if (route.length === 0) return [];
  const [origin] = route;
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  return route.map(({ lat, lon, polylineIndex }) => ({
    lat,
    lon,
    polylineIndex,
    x: subtractLongitudes(lon, origin.lon) * metresPerLonDegree,
    y: (origin.lat - lat) * METRES_PER_DEGREE,
  }));
}

/** Returns one array of points for each unbroken part of the route. */
export function splitIntoPolylines(route) {
  const polylines = [];
  route.forEach((point, pointIndex) => {
    if (point.polylineIndex !== route[pointIndex - 1]?.polylineIndex) polylines.push([]);
    polylines.at(-1).push(point);
  });
  return polylines;
}

// A polyline smaller than toleranceM is dropped. Otherwise each would keep its two end points, and
// a route with hundreds of pauses could never fit the limit.
function simplifyPolyline(polyline, toleranceM) {
  const [start] = polyline;
  const isVisible = polyline.some(({ x, y }) => Math.hypot(x - start.x, y - start.y) > toleranceM);
  return isVisible ? simplify(polyline, toleranceM) : [];
}

/** Doubles the Douglas-Peucker tolerance until the route has at most maxPointCount points. */
export function simplifyRoute(route, maxPointCount = MAX_POINT_COUNT) {
  let points = projectRoute(route);
  let toleranceM = MIN_TOLERANCE_M;
  do {
    points = splitIntoPolylines(points).flatMap((polyline) =>
      simplifyPolyline(polyline, toleranceM),
    );
    toleranceM *= 2;
  } while (points.length > maxPointCount);
  return points.map(({ lat, lon, polylineIndex }) => ({ lat, lon, polylineIndex }));
}

/** Appends to a live route. A full one is halved, so that at most one fix in 500 simplifies it. */
export function extendRoute(route, addedPoints) {
  const extendedRoute = route.concat(addedPoints);
  return extendedRoute.length > MAX_POINT_COUNT
    ? simplifyRoute(extendedRoute, MAX_POINT_COUNT / 2)
    : extendedRoute;
}
