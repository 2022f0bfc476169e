import { buildNextWeek } from '@/domain/plan/buildPlanWeek';
import { HALF_MARATHON_GOAL, MARATHON_GOAL, WEIGHT_GOAL } from '@test/helpers/onboardingAnswers';
import {
  buildPlanInputs,
  listWorkoutValues,
  simulateSeason,
  summariseWorkouts,
} from '@test/helpers/planBuilders';

const SUNDAY_OF_WEEK_4 = '2027-04-11';
const RACE_WEEK_INDEX = 3;

/** Simulates six weeks from a first week of 40 km. */
function simulateRaceSeason({
  goal = MARATHON_GOAL,
  targetDate = SUNDAY_OF_WEEK_4,
  ...options
} = {}) {
  return simulateSeason({
    fitness: { longestRunMin: 60, runsPerWeek: 4, recent5kSec: 1500 },
    goal: { ...goal, targetDate },
    adherences: Array(6).fill(1),
    ...options,
  });
}

describe('the weeks around a race', () => {
  it.each([
    ['a marathon', {}, [40, 30, 22, 12, 20, 22]],
    ['a half marathon', { goal: HALF_MARATHON_GOAL }, [40, 44, 30.8, 17.6, 22, 24.2]],
    ['a race without a date', { targetDate: null }, [40, 44, 48.4, 53.2, 58.5, 64.4]],
    [
      'a marathon 20 days after onboarding',
      { targetDate: '2027-04-04' },
      [30, 22, 12, 20, 22, 24.2],
    ],
    [
      'missed taper runs and the race itself',
      { adherences: [1, 0, 0.5, 4.5, 1] },
      [40, 30, 22, 12, 20],
    ],
    ['a half-run week before the taper', { adherences: [0.5, 1, 1, 1, 1] }, [40, 30, 22, 12, 20]],
  ])('have the expected kilometres for %s', (_description, options, expectedKm) => {
    const weeks = simulateRaceSeason(options);

    expect(weeks.map((week) => week.plannedDistanceM / 1000)).toEqual(expectedKm);
  });

  it("do not taper for a weight goal's date", () => {
    const weeks = simulateRaceSeason({ goal: WEIGHT_GOAL });

    expect(weeks[RACE_WEEK_INDEX].phase).toBe('build');
  });

  it("scale the long run's limit with the taper", () => {
    const fitness = { longestRunMin: 120, runsPerWeek: 3, recent5kSec: 1200 };

    const weeks = simulateRaceSeason({ fitness, goal: HALF_MARATHON_GOAL });

    expect(weeks[2].workouts.at(-1)).toMatchObject({ type: 'long', targetDistanceM: 15400 });
  });
});

describe('the week before race week', () => {
  it.each([
    ['Monday', '2027-04-05', ['easy', 'easy', 'easy', 'easy']],
    ['Thursday', '2027-04-08', ['easy', 'easy', 'easy', 'easy']],
    ['Friday', '2027-04-09', ['easy', 'interval', 'easy', 'long']],
  ])('of a race on %s, %s, has the workouts %j', (_description, targetDate, expectedTypes) => {
    const week = simulateRaceSeason({ targetDate })[RACE_WEEK_INDEX - 1];

    expect(listWorkoutValues(week, 'type')).toEqual(expectedTypes);
  });

  it('rests on the Sunday before a Monday race', () => {
    const weeks = simulateRaceSeason({ targetDate: '2027-04-05', runDays: [1, 3, 6] });

    expect(listWorkoutValues(weeks[RACE_WEEK_INDEX - 1], 'day')).toEqual([1, 3]);
  });
});

describe('race week', () => {
  it.each([
    ['has only easy runs', 'type', ['easy', 'easy', 'easy', 'easy']],
    ['ends with its shortest run', 'targetDistanceM', [3300, 3400, 3300, 2000]],
    ['rests on Wednesday and the day before the race', 'day', [0, 1, 3, 4]],
  ])('%s', (_description, propertyName, expectedValues) => {
    const raceWeek = simulateRaceSeason()[RACE_WEEK_INDEX];

    expect(listWorkoutValues(raceWeek, propertyName)).toEqual(expectedValues);
  });

  it('has one 2 km run on Sunday when the race is on Monday', () => {
    const raceWeek = simulateRaceSeason({ targetDate: '2027-04-05' })[RACE_WEEK_INDEX];

    expect(summariseWorkouts(raceWeek)).toEqual([[6, 'easy', 2000]]);
  });
});

describe('the recovery week', () => {
  it('has no quality session', () => {
    const recoveryWeek = simulateRaceSeason()[RACE_WEEK_INDEX + 1];

    expect(listWorkoutValues(recoveryWeek, 'type')).toEqual(['easy', 'easy', 'easy', 'long']);
  });

  it('has a rest day between its four runs', () => {
    const recoveryWeek = simulateRaceSeason()[RACE_WEEK_INDEX + 1];

    expect(listWorkoutValues(recoveryWeek, 'day')).toEqual([2, 3, 5, 6]);
  });

  it('rests on Monday and Tuesday', () => {
    const recoveryWeek = simulateRaceSeason({ runDays: [0, 1, 2, 5] })[RACE_WEEK_INDEX + 1];

    expect(listWorkoutValues(recoveryWeek, 'day')).toEqual([2, 5]);
  });

  it('also follows a race after which the goal changed', () => {
    const raceWeek = simulateRaceSeason()[RACE_WEEK_INDEX];

    const week = buildNextWeek(buildPlanInputs({ goal: WEIGHT_GOAL }), raceWeek);

    expect(week).toMatchObject({ phase: 'recovery', fullDistanceM: 20000 });
  });

  it('passes the distance before the first taper on to a second taper', () => {
    const recoveryWeek = simulateRaceSeason()[RACE_WEEK_INDEX + 1];
    const goal = { ...MARATHON_GOAL, targetDate: '2027-05-02' };

    const week = buildNextWeek(buildPlanInputs({ goal }), recoveryWeek);

    expect(week).toMatchObject({ phase: 'taper', fullDistanceM: 22000 });
  });
});
