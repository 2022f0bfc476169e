import { listMoveTargets, omitReplacedWorkouts } from '@/domain/plan/rearrangeWorkouts';

const EASY_WORKOUT = { day: 1, type: 'easy', state: 'planned' };
const LONG_WORKOUT = { day: 6, type: 'long', state: 'planned' };

describe('omitReplacedWorkouts', () => {
  it.each([
    ['of the same type and day', { day: 1, type: 'easy' }, [LONG_WORKOUT]],
    ['of the same type on a free day', { day: 0, type: 'easy' }, [LONG_WORKOUT]],
    ['of the same type on a taken day', { day: 1, type: 'long' }, [{ ...EASY_WORKOUT, day: 6 }]],
    ['of another type on a taken day', { day: 1, type: 'walkrun' }, [LONG_WORKOUT]],
  ])('accounts for a locked workout %s', (_description, lockedWorkout, expectedWorkouts) => {
    const workouts = omitReplacedWorkouts([EASY_WORKOUT, LONG_WORKOUT], [lockedWorkout]);

    expect(workouts).toEqual(expectedWorkouts);
  });
});

describe('listMoveTargets', () => {
  it.each([
    ['every other day', {}, '2027-03-15', [0, 2, 3, 4, 5, 6]],
    ['no past day', {}, '2027-03-19', [4, 5, 6]],
    ['no day with a done workout', { workouts: [{ day: 4, state: 'done' }] }, '2027-03-19', [5, 6]],
    ['no race day', { phase: 'race', goal: { targetDate: '2027-03-20' } }, '2027-03-19', [4, 6]],
  ])('offers %s', (_description, overrides, today, expectedDays) => {
    const week = { weekStart: '2027-03-15', workouts: [EASY_WORKOUT, LONG_WORKOUT], ...overrides };

    const targets = listMoveTargets(week, EASY_WORKOUT, today);

    expect(targets.map(({ day }) => day)).toEqual(expectedDays);
  });
});
