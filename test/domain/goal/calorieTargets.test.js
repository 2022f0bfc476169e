import { calculateCalorieTargets } from '@/domain/goal/calorieTargets';

// 10 km at 12 km/h and 0% burns 1,087.5 kcal at 100 kg.
const PROFILE = { weightKg: 100, units: 'km' };
const STEPS = [{ kind: 'easy', speedKmh: 12, inclinePct: 0, distanceM: 10000 }];

function buildWorkouts(localDates) {
  return localDates.map((localDate) => ({ localDate, steps: STEPS }));
}

function calculateTargets({
  today = '2027-03-15',
  weekStart = '2027-03-15',
  weekDates = ['2027-03-15', '2027-03-18'],
  monthDates = weekDates,
  fullDistanceM = 20000,
} = {}) {
  const workouts = buildWorkouts(weekDates);
  return calculateCalorieTargets({
    week: { weekStart, workouts, plannedDistanceM: 20000, fullDistanceM },
    monthWorkouts: buildWorkouts(monthDates),
    profile: PROFILE,
    today,
  });
}

describe('calculateCalorieTargets', () => {
  it("sets todayKcal to the estimate of today's workout", () => {
    expect(calculateTargets().todayKcal).toBeCloseTo(1087.5);
  });

  it('sets todayKcal to 0 on a rest day', () => {
    expect(calculateTargets({ today: '2027-03-16' }).todayKcal).toBe(0);
  });

  it("sets weekKcal to the sum of the week's workouts", () => {
    expect(calculateTargets().weekKcal).toBeCloseTo(2175);
  });

  it("adds the week's daily mean to monthKcal for each of the 10 unplanned days", () => {
    expect(calculateTargets().monthKcal).toBeCloseTo(5282.14);
  });

  it("includes the workouts of the month's earlier weeks in monthKcal", () => {
    const monthDates = ['2027-03-08', '2027-03-15', '2027-03-18'];

    expect(calculateTargets({ monthDates }).monthKcal).toBeCloseTo(6369.64);
  });

  it('scales the daily mean of a short first week up to a full week', () => {
    expect(calculateTargets({ fullDistanceM: 28000 }).monthKcal).toBeCloseTo(6525);
  });

  it('adds no unplanned day when the week ends in the next month', () => {
    const targets = calculateTargets({
      today: '2027-03-29',
      weekStart: '2027-03-29',
      weekDates: ['2027-03-29', '2027-04-01'],
      monthDates: ['2027-03-29'],
    });

    expect(targets.monthKcal).toBeCloseTo(1087.5);
  });
});
