import { isGoalFinished } from '@/domain/goal/goalChange';

describe('isGoalFinished', () => {
  it.each([
    ['race', 'active', null, false],
    ['race', 'active', '2027-03-15', false],
    ['race', 'active', '2027-03-14', true],
    ['race', 'achieved', null, true],
    ['weight', 'active', '2027-03-14', false],
  ])(
    'on 15 March, for a %s goal that is %s with the targetDate %s, returns %s',
    (kind, status, targetDate, expected) => {
      expect(isGoalFinished({ kind, status, targetDate }, '2027-03-15')).toBe(expected);
    },
  );
});
