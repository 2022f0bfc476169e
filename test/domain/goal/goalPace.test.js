import { calculateGoalPace, getGoalTimeLimitsSec } from '@/domain/goal/goalPace';

describe('calculateGoalPace', () => {
  it.each([
    ['10.549 km/h up to 10.6', 42195, 14400, 'km', 10.6],
    ['6.555 mph up to 6.6', 42195, 14400, 'mi', 10.622],
    ['exactly 12 km/h to 12.0', 5000, 1500, 'km', 12],
    ['exactly 6 mph to 6.0', 16093.44, 6000, 'mi', 9.656],
  ])('rounds %s', (_description, distanceM, durationSec, units, expectedSpeedKmh) => {
    const { treadmillSpeedKmh } = calculateGoalPace({ distanceM, durationSec }, units);

    expect(treadmillSpeedKmh).toBeCloseTo(expectedSpeedKmh, 3);
  });

  it.each([
    [400, []],
    [5000, [1000, 2000, 3000, 4000]],
    [11000, [2000, 4000, 6000, 8000, 10000]],
    [21097, [5000, 10000, 15000, 20000]],
    [60000, [10000, 20000, 30000, 40000, 50000]],
  ])('spaces the splits of %d m', (distanceM, expectedDistancesM) => {
    const { splits } = calculateGoalPace({ distanceM, durationSec: distanceM / 3 }, 'km');

    expect(splits.map((split) => split.distanceM)).toEqual(expectedDistancesM);
  });

  it('times a split at the exact goal pace', () => {
    const { splits } = calculateGoalPace({ distanceM: 5000, durationSec: 1500 }, 'mi');

    expect(splits[0]).toEqual({ distanceM: 1609.344, elapsedSec: expect.closeTo(482.8) });
  });
});

describe('getGoalTimeLimitsSec', () => {
  it.each([
    [5000, 'km', { min: 720, max: 18000 }],
    [42195, 'km', { min: 6077, max: 151902 }],
    [5000, 'mi', { min: 722, max: 15978 }],
  ])('keeps %d m inside the speed limits in %s', (distanceM, units, expectedLimits) => {
    expect(getGoalTimeLimitsSec(distanceM, units)).toEqual(expectedLimits);
  });
});
