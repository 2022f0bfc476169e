import {
  buildPastRun,
  correctRunDistance,
  findMinDurationSec,
  findTotalsError,
  truncateRun,
} from '@/domain/history/runEdits';
import { METRES_PER_MILE } from '@/domain/units';

const RUN = {
  endedAt: '2027-03-15T07:30:00.000Z',
  durationSec: 1800,
  distanceM: 4000,
  weightKg: 70,
};
const SEGMENTS = [{ startSec: 0, endSec: 1800, speedKmh: 8, inclinePct: 0 }];

describe('findTotalsError', () => {
  it.each([
    [50, 60, null],
    [49, 60, 'tooShort'],
    [200, 59, 'tooShort'],
    [1000, 3600, null],
    [999, 3600, 'tooSlow'],
    [25_000, 3600, null],
    [25_001, 3600, 'tooFast'],
  ])('for %d m in %d s returns %s', (distanceM, durationSec, expected) => {
    expect(findTotalsError({ distanceM, durationSec })).toBe(expected);
  });
});

describe('buildPastRun', () => {
  it('gives 8.2 km in 61:30 exactly 8 km/h', () => {
    const entry = { startedAtMs: 0, durationSec: 3690, distanceM: 8.2 * 1000, inclinePct: 0 };

    const { segment } = buildPastRun({ ...entry, weightKg: 70 });

    expect(segment.speedKmh).toBe(8);
  });
});

describe('correctRunDistance', () => {
  it('keeps the running equation when the corrected speed is under 8 km/h', () => {
    const { kcal } = correctRunDistance(RUN, SEGMENTS, 3950);

    expect(kcal).toBeCloseTo(313.25);
  });

  it.each([
    [13.1, 21097],
    [26.2, 42195],
    [26.19, 42148.72],
    [3.1, 4988.97],
  ])('stores %d mi as %d m', (distanceMi, expectedM) => {
    const { distanceM } = correctRunDistance(RUN, SEGMENTS, distanceMi * METRES_PER_MILE);

    expect(distanceM).toBeCloseTo(expectedM);
  });
});

describe('truncateRun', () => {
  it('totals only the segments before durationSec', () => {
    const segments = [
      { startSec: 0, endSec: 600, speedKmh: 6, inclinePct: 0 },
      { startSec: 600, endSec: 1200, speedKmh: 12, inclinePct: 0 },
      { startSec: 1200, endSec: 1800, speedKmh: 6, inclinePct: 0 },
    ];

    const totals = truncateRun(RUN, segments, 900);

    expect(totals).toMatchObject({ distanceM: 2000, kcal: expect.closeTo(123.375) });
  });

  it('moves endedAt back by the removed time', () => {
    expect(truncateRun(RUN, SEGMENTS, 600).endedAt).toBe('2027-03-15T07:10:00.000Z');
  });

  it('applies an earlier distance correction to the kept part', () => {
    const correctedRun = { ...RUN, distanceM: 3800 };

    expect(truncateRun(correctedRun, SEGMENTS, 900).distanceM).toBe(1900);
  });
});

describe('findMinDurationSec', () => {
  it.each([
    [8, 4000, 60],
    [2, 1000, 90],
  ])('at %d km/h over %d m is %d', (speedKmh, distanceM, expectedSec) => {
    const segments = [{ startSec: 0, endSec: 1800, speedKmh }];

    expect(findMinDurationSec({ distanceM }, segments)).toBe(expectedSec);
  });
});
