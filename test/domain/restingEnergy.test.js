import { calculateCalorieBreakdown, calculateDailyRestingKcal } from '@/domain/restingEnergy';

const BODY = { weightKg: 70, heightCm: 175, ageYears: 37, sex: 'f' };

describe('calculateDailyRestingKcal', () => {
  it.each([
    ['f', 1447.75],
    ['m', 1613.75],
    ['x', 1530.75],
  ])('applies Mifflin-St Jeor for sex %s', (sex, expectedKcal) => {
    expect(calculateDailyRestingKcal({ ...BODY, sex })).toBe(expectedKcal);
  });
});

describe('calculateCalorieBreakdown', () => {
  it('subtracts the resting energy of durationSec from totalKcal', () => {
    const effort = { speedKmh: 8, inclinePct: 5, durationSec: 1800 };

    expect(calculateCalorieBreakdown(effort, BODY)).toEqual({
      totalKcal: expect.closeTo(379.75),
      aboveRestingKcal: expect.closeTo(349.59),
    });
  });

  it('returns an aboveRestingKcal of 0 when resting energy exceeds totalKcal', () => {
    const effort = { speedKmh: 1, inclinePct: -3, durationSec: 1800 };
    const body = { weightKg: 30, heightCm: 190, ageYears: 15, sex: 'm' };

    expect(calculateCalorieBreakdown(effort, body).aboveRestingKcal).toBe(0);
  });
});
