import fc from 'fast-check';

import { findBestEfforts } from '@/domain/history/records';
import { buildTreadmillTimeline, interpolateElapsedSec } from '@/domain/history/timeline';
import { sumSegmentDistanceM } from '@/domain/segments';
import { buildMinuteSegments, buildTimeline } from '@test/helpers/buildTimeline';

function buildMinuteTimeline(speedsKmh) {
  const segments = buildMinuteSegments(speedsKmh);
  return buildTreadmillTimeline({ distanceM: sumSegmentDistanceM(segments) }, segments);
}

function searchFastestKilometreSec(timeline) {
  const startCount = Math.floor(timeline.at(-1).distanceM - 1000) + 1;
  const durationsSec = Array.from(
    { length: startCount },
    (_, startM) =>
      interpolateElapsedSec(timeline, startM + 1000) - interpolateElapsedSec(timeline, startM),
  );
  return Math.min(...durationsSec);
}

describe('findBestEfforts', () => {
  it.each([
    [999, []],
    [1609, [1000, 1609.344]],
    [4999.4, [1000, 1609.344]],
    [4999.6, [1000, 1609.344, 5000]],
    [42_195, [1000, 1609.344, 5000, 10_000, 21_097, 42_195]],
  ])('finds in %d m the distances %j', (distanceM, expectedDistancesM) => {
    const efforts = findBestEfforts(buildTimeline([14_400, distanceM]));

    expect(efforts.map((effort) => effort.distanceM)).toEqual(expectedDistancesM);
  });

  it.each([
    ['lies across two splits', buildTimeline([180, 500], [420, 1500], [600, 2000]), 240],
    ['starts between samples', buildTimeline([360, 1000], [480, 1500]), 300],
    ['ends between samples', buildTimeline([120, 500], [480, 1500]), 300],
    ['follows a standstill', buildTimeline([60, 0], [360, 1000]), 300],
  ])('finds a fastest kilometre that %s', (_description, timeline, expectedSec) => {
    const [effort] = findBestEfforts(timeline);

    expect(effort).toEqual({ distanceM: 1000, durationSec: expectedSec });
  });

  it('ignores an effort faster than 25 km/h', () => {
    const timeline = buildTimeline([60, 0], [60, 1200]);

    expect(findBestEfforts(timeline)).toEqual([]);
  });

  it('agrees with a search from every metre', () => {
    const speedsKmh = fc.array(fc.integer({ min: 8, max: 20 }), { minLength: 8, maxLength: 20 });

    const property = fc.property(speedsKmh.map(buildMinuteTimeline), (timeline) => {
      const [effort] = findBestEfforts(timeline);
      expect(Math.abs(effort.durationSec - searchFastestKilometreSec(timeline))).toBeLessThan(1);
    });

    fc.assert(property, { seed: 1 });
  });
});
