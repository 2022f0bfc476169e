import { calculateCalories } from '@/domain/calories';

describe('calculateCalories', () => {
  it.each([
    { equation: 'running', speedKmh: 8, inclinePct: 5, expectedKcal: 379.75 },
    { equation: 'running', speedKmh: 12, inclinePct: 0, expectedKcal: 456.75 },
    { equation: 'running', speedKmh: 12, inclinePct: -3, expectedKcal: 400.05 },
    { equation: 'walking', speedKmh: 7.8, inclinePct: 0, expectedKcal: 173.25 },
    { equation: 'walking', speedKmh: 6, inclinePct: 10, expectedKcal: 330.75 },
  ])(
    'applies the $equation equation at $speedKmh km/h and an incline of $inclinePct',
    ({ speedKmh, inclinePct, expectedKcal }) => {
      const kcal = calculateCalories({ speedKmh, inclinePct, durationSec: 1800, weightKg: 70 });

      expect(kcal).toBeCloseTo(expectedKcal);
    },
  );

  it('keeps the running equation when distanceScale lowers the speed below 8 km/h', () => {
    const effort = { speedKmh: 8, inclinePct: 0, durationSec: 1800, weightKg: 70 };

    const kcal = calculateCalories({ ...effort, distanceScale: 0.9 });

    expect(kcal).toBeCloseTo(288.75);
  });
});
