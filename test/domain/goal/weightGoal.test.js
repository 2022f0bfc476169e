import {
  calculateKcalPerKm,
  calculateWeightProgress,
  isWeightGoalAchieved,
} from '@/domain/goal/weightGoal';
import { WEIGHT_GOAL } from '@test/helpers/onboardingAnswers';

function calculateProgress({ status = 'active', ...inputs } = {}) {
  return calculateWeightProgress({
    goal: { ...WEIGHT_GOAL, status },
    burnedKcal: 7700,
    kcalPerKm: 100,
    dailyKcal: 385,
    today: '2027-06-10',
    ...inputs,
  });
}

describe('isWeightGoalAchieved', () => {
  it.each([
    [30799, false],
    [30800, true],
  ])('with %d kcal of a 4 kg goal returns %s', (burnedKcal, expected) => {
    expect(isWeightGoalAchieved(WEIGHT_GOAL, burnedKcal)).toBe(expected);
  });
});

describe('calculateKcalPerKm', () => {
  const inputs = { easyKmh: 8, profile: { weightKg: 70, units: 'km' } };

  it('divides the kcal of the easy runs by their distance', () => {
    const easyRunTotals = { kcal: 900, distanceM: 12000 };

    expect(calculateKcalPerKm({ ...inputs, easyRunTotals })).toBe(75);
  });

  it('applies the formula at easyKmh and the suggested incline without easy runs', () => {
    const easyRunTotals = { kcal: 0, distanceM: 0 };

    expect(calculateKcalPerKm({ ...inputs, easyRunTotals })).toBeCloseTo(82.34);
  });
});

describe('calculateWeightProgress', () => {
  it.each([
    ['targetKcal', 30800],
    ['burnedLossKg', 1],
    ['remainingLossKg', 3],
    ['remainingDistanceM', 231000],
    ['projectedDate', '2027-08-09'],
    ['projectedLossKg', 2],
  ])('sets %s to %s with 1 of 4 kg burned and 20 days left', (propertyName, expected) => {
    expect(calculateProgress()[propertyName]).toBe(expected);
  });

  it('never returns a negative remainingDistanceM', () => {
    expect(calculateProgress({ burnedKcal: 40000 }).remainingDistanceM).toBe(0);
  });

  it.each([
    ['active', '2027-06-30', 'active'],
    ['active', '2027-07-01', 'overdue'],
    ['achieved', '2027-07-01', 'achieved'],
  ])('gives an %s goal for 30 June on %s the state %s', (status, today, expected) => {
    expect(calculateProgress({ status, today }).state).toBe(expected);
  });
});
