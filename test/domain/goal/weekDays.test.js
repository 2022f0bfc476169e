import { summariseWeekDays } from '@/domain/goal/weekDays';
import { MARATHON_GOAL } from '@test/helpers/onboardingAnswers';

const INPUTS = {
  today: '2027-03-19',
  goal: { ...MARATHON_GOAL, targetDate: '2027-03-21' },
  week: {
    weekStart: '2027-03-15',
    workouts: [
      { localDate: '2027-03-15', type: 'easy', targetDistanceM: 5000, state: 'done' },
      { localDate: '2027-03-17', type: 'tempo', targetDistanceM: 6000, state: 'planned' },
      { localDate: '2027-03-19', type: 'easy', targetDistanceM: 4000, state: 'planned' },
    ],
  },
  weekRuns: [
    { localDate: '2027-03-15', distanceM: 5200 },
    { localDate: '2027-03-16', distanceM: 1000 },
    { localDate: '2027-03-16', distanceM: 2000 },
  ],
};

describe('summariseWeekDays', () => {
  it.each([
    ['a done workout', 0, { state: 'done', workoutType: 'easy', distanceM: 5200 }],
    ['two free runs', 1, { state: 'done', workoutType: null, distanceM: 3000 }],
    ['a past undone workout', 2, { state: 'skipped', workoutType: 'tempo', distanceM: 6000 }],
    ['no workout or run', 3, { state: 'rest' }],
    ["today's workout", 4, { state: 'planned', workoutType: 'easy', distanceM: 4000 }],
    ['the race', 6, { state: 'race', distanceM: 42195 }],
  ])('summarises a day with %s', (_description, dayIndex, expected) => {
    expect(summariseWeekDays(INPUTS)[dayIndex]).toMatchObject(expected);
  });
});
