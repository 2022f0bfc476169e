import { calculateSpeedKmh, roundToTreadmillSpeed } from '@/domain/speed';

describe('roundToTreadmillSpeed', () => {
  it.each([
    { speedKmh: 9.66, units: 'km', expectedKmh: 9.7 },
    { speedKmh: 8, units: 'mi', expectedKmh: 8.047 },
    { speedKmh: 1, units: 'mi', expectedKmh: 1.127 },
    { speedKmh: 30, units: 'km', expectedKmh: 25 },
  ])('rounds $speedKmh km/h in $units to $expectedKmh km/h', ({ speedKmh, units, expectedKmh }) => {
    expect(roundToTreadmillSpeed(speedKmh, units)).toBeCloseTo(expectedKmh, 3);
  });
});

describe('calculateSpeedKmh', () => {
  it('returns 0 when durationSec is 0', () => {
    expect(calculateSpeedKmh(0, 0)).toBe(0);
  });
});
