import { HALF_MARATHON_GOAL, MARATHON_GOAL, WEIGHT_GOAL } from '@test/helpers/onboardingAnswers';
import {
  buildFirstWeek,
  buildWeekOfDistance,
  listWorkoutValues,
  summariseWorkouts,
} from '@test/helpers/planBuilders';

describe('a full week', () => {
  it('of a race plan has easy runs, a quality session and a long run', () => {
    const week = buildWeekOfDistance(26000, { fitness: { runsPerWeek: 4 } });

    expect(summariseWorkouts(week)).toEqual([
      [1, 'easy', 5000],
      [3, 'interval', 6000],
      [4, 'easy', 5000],
      [6, 'long', 10000],
    ]);
  });

  it('of a weight plan has a walk-run and easy runs, one of them longer', () => {
    const week = buildWeekOfDistance(17000, { goal: WEIGHT_GOAL });

    expect(summariseWorkouts(week)).toEqual([
      [1, 'easy', 5000],
      [3, 'walkrun', 5000],
      [6, 'easy', 7000],
    ]);
  });

  it.each([
    [0, 20000, 3],
    [4, 20000, 4],
    [7, 20000, 5],
    [3, 45000, 4],
    [3, 60000, 5],
    [5, 9000, 4],
    [3, 5000, 2],
    [3, 3000, 1],
  ])('for runsPerWeek %d and %d m has %d workouts', (runsPerWeek, distanceM, expectedCount) => {
    const week = buildWeekOfDistance(distanceM, { fitness: { runsPerWeek } });

    expect(week.workouts).toHaveLength(expectedCount);
  });

  it('is spread over five days for a runner who has just left walk-run', () => {
    const week = buildWeekOfDistance(26600, { goal: WEIGHT_GOAL, continuousRunMin: 11 });

    expect(week.workouts).toHaveLength(5);
  });

  it.each([
    ['22 km for a half marathon', HALF_MARATHON_GOAL, 1200, 22000],
    ['32 km for a marathon', MARATHON_GOAL, 1200, 32000],
    ['3 h at 8 km/h', MARATHON_GOAL, null, 24000],
  ])('limits the long run to %s', (_description, goal, recent5kSec, expectedM) => {
    const week = buildWeekOfDistance(200000, { goal, fitness: { recent5kSec } });

    expect(week.workouts.at(-1)).toMatchObject({ type: 'long', targetDistanceM: expectedM });
  });
});

describe('the quality session', () => {
  it.each([
    ['intervals in an odd week', 20000, { weekNumber: 3 }, 'interval'],
    ['a tempo run in an even week', 20000, { weekNumber: 4 }, 'tempo'],
    ['an easy run in a week under 10 km', 9900, { weekNumber: 4 }, 'easy'],
    ['a 5K test in week 6', 15000, { weekNumber: 6, continuousRunMin: 30 }, 'test5k'],
    ['a 5K test in week 12', 20000, { weekNumber: 12 }, 'test5k'],
    [
      'no 5K test under 30 continuous minutes',
      20000,
      { weekNumber: 6, continuousRunMin: 29 },
      'tempo',
    ],
    ['no 5K test in a week under 15 km', 14000, { weekNumber: 6 }, 'tempo'],
    [
      'no 5K test that exceeds 75 min',
      15000,
      { weekNumber: 6, fitness: { recent5kSec: 3600 } },
      'tempo',
    ],
  ])('is %s', (_description, distanceM, options, expectedType) => {
    const week = buildWeekOfDistance(distanceM, options);

    expect(listWorkoutValues(week, 'type')).toEqual(['easy', expectedType, 'long']);
  });
});

describe('chosen run days', () => {
  it.each([
    [
      [0, 2, 4],
      ['interval', 'easy', 'long'],
    ],
    [
      [0, 5, 6],
      ['interval', 'long', 'easy'],
    ],
    [
      [2, 5],
      ['interval', 'long'],
    ],
    [
      [5, 6],
      ['easy', 'long'],
    ],
    [
      [0, 1, 2, 3, 4],
      ['easy', 'interval', 'easy', 'easy', 'long'],
    ],
  ])('%j hold %j', (runDays, expectedTypes) => {
    const week = buildWeekOfDistance(20000, { runDays });

    expect(listWorkoutValues(week, 'type')).toEqual(expectedTypes);
  });

  it('share the distance nearly evenly when there are two', () => {
    const week = buildWeekOfDistance(23000, { runDays: [5, 6] });

    expect(listWorkoutValues(week, 'targetDistanceM')).toEqual([10000, 13000]);
  });

  it('cut the week to what they can hold', () => {
    const week = buildWeekOfDistance(60000, { runDays: [5, 6] });

    expect(summariseWorkouts(week)).toEqual([
      [5, 'easy', 12000],
      [6, 'long', 24000],
    ]);
  });
});

describe('a first week of 20 km', () => {
  const fitness = { longestRunMin: 50, runsPerWeek: 3 };

  it.each([
    ['Monday', '2027-03-15', ['easy', 'interval', 'long']],
    ['Wednesday', '2027-03-17', ['easy', 'interval', 'long']],
    ['Thursday', '2027-03-18', ['easy', 'long']],
    ['Sunday', '2027-03-21', ['easy']],
  ])(
    'that starts on %s holds only the workouts from then on',
    (_description, startDate, expectedTypes) => {
      expect(listWorkoutValues(buildFirstWeek({ startDate, fitness }), 'type')).toEqual(
        expectedTypes,
      );
    },
  );

  it('that starts on Friday opens that day and keeps the normal workout sizes', () => {
    const week = buildFirstWeek({ startDate: '2027-03-19', fitness });

    expect(summariseWorkouts(week)).toEqual([
      [4, 'easy', 5000],
      [6, 'long', 9000],
    ]);
  });
});
