import { extendRoute, projectRoute, simplifyRoute, splitIntoPolylines } from '@/domain/route';
import { buildFix } from '@test/helpers/generateTrack';

function buildPoint({ northM, eastM, polylineIndex = 0 }) {
  const { lat, lon } = buildFix({ northM, eastM });
  return { lat, lon, polylineIndex };
}

function generateWindingRoute(pointCount) {
  return Array.from({ length: pointCount }, (_, pointIndex) =>
    buildPoint({ northM: pointIndex * 3, eastM: 100 * Math.sin(pointIndex / 30) }),
  );
}

describe('projectRoute', () => {
  it('measures x east and y south of the first point, in metres', () => {
    const route = [buildPoint({ northM: 0 }), buildPoint({ northM: 300, eastM: 400 })];

    const [, point] = projectRoute(route);

    expect(point).toMatchObject({ x: expect.closeTo(400, 1), y: expect.closeTo(-300, 1) });
  });

  it('wraps the longitude at the antimeridian', () => {
    const route = [
      { lat: 0, lon: 179.9995 },
      { lat: 0, lon: -179.9995 },
    ];

    const [, point] = projectRoute(route);

    expect(point.x).toBeCloseTo(111.32);
  });
});

describe('splitIntoPolylines', () => {
  it('breaks the route where polylineIndex changes', () => {
    const route = [0, 0, 2, 2, 2].map((polylineIndex) => ({ polylineIndex }));

    const polylines = splitIntoPolylines(route);

    expect(polylines.map((polyline) => polyline.length)).toEqual([2, 3]);
  });
});

describe('simplifyRoute', () => {
  it('keeps a corner and drops the points on straight lines', () => {
    const start = buildPoint({ northM: 0 });
    const corner = buildPoint({ northM: 100 });
    const end = buildPoint({ northM: 100, eastM: 100 });

    const route = simplifyRoute([start, buildPoint({ northM: 50 }), corner, end]);

    expect(route).toEqual([start, corner, end]);
  });

  it('keeps both ends of a gap', () => {
    const route = [
      buildPoint({ northM: 0 }),
      buildPoint({ northM: 100 }),
      buildPoint({ northM: 200, polylineIndex: 1 }),
      buildPoint({ northM: 300, polylineIndex: 1 }),
    ];

    expect(simplifyRoute(route)).toEqual(route);
  });

  it('reduces 18,000 points to at most 1,000', () => {
    const route = simplifyRoute(generateWindingRoute(18_000));

    expect(route.length).toBeLessThanOrEqual(1000);
  });

  it('fits the limit when the end points of the polylines alone exceed it', () => {
    const route = generateWindingRoute(3000).map((point, pointIndex) => ({
      ...point,
      polylineIndex: Math.floor(pointIndex / 4),
    }));

    expect(simplifyRoute(route).length).toBeLessThanOrEqual(1000);
  });
});

describe('extendRoute', () => {
  it('only appends up to 1,000 points', () => {
    const points = generateWindingRoute(1000);

    expect(extendRoute(points.slice(0, -1), points.slice(-1))).toEqual(points);
  });

  it('reduces a route of over 1,000 points to at most 500', () => {
    const points = generateWindingRoute(1001);

    const route = extendRoute(points.slice(0, -1), points.slice(-1));

    expect(route.length).toBeLessThanOrEqual(500);
  });

  it('keeps the current position when it simplifies', () => {
    const points = generateWindingRoute(1001);

    const route = extendRoute(points.slice(0, -1), points.slice(-1));

    expect(route.at(-1)).toEqual(points.at(-1));
  });
});
