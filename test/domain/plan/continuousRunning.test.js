import { calculateNextContinuousRunMin } from '@/domain/plan/continuousRunning';
import { WEIGHT_GOAL } from '@test/helpers/onboardingAnswers';
import { listWorkoutValues, simulateSeason } from '@test/helpers/planBuilders';

describe('calculateNextContinuousRunMin', () => {
  it.each([
    ['grows by half when half the workouts are done', 4, ['done', 'missed'], 0, 6],
    ['holds when fewer than half are done', 4, ['done', 'missed', 'missed'], 0, 4],
    ['stops at 120', 100, ['done'], 0, 120],
    ['rises to an edited longestRunMin', 4, ['missed'], 30, 30],
  ])('%s', (_description, continuousRunMin, states, longestRunMin, expectedMin) => {
    const previousWeek = { continuousRunMin, workouts: states.map((state) => ({ state })) };

    expect(calculateNextContinuousRunMin(previousWeek, { longestRunMin })).toBe(expectedMin);
  });
});

describe('a walker who follows the plan', () => {
  it('has the first easy run in week 7', () => {
    const weeks = simulateSeason({
      fitness: { longestRunMin: 0, runsPerWeek: 0 },
      goal: WEIGHT_GOAL,
      adherences: Array(8).fill(1),
    });

    const firstRunningWeek = weeks.find((week) => listWorkoutValues(week, 'type').includes('easy'));

    expect(firstRunningWeek.weekNumber).toBe(7);
  });

  it('keeps five run days after the walk-run stage', () => {
    const weeks = simulateSeason({
      fitness: { longestRunMin: 0, runsPerWeek: 0 },
      adherences: Array(10).fill(1),
    });

    expect(weeks.map((week) => week.workouts.length)).toEqual([4, 4, 4, 4, 5, 5, 5, 5, 5, 5]);
  });
});
