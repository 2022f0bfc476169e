import { formatWeekReason } from '@/shared/utils/formatWeekReason';

const WEEK = {
  state: 'current',
  startDay: null,
  basisDistanceM: 40000,
  plannedDistanceM: 20000,
  fullDistanceM: 20000,
};

describe('formatWeekReason', () => {
  it.each([
    ['start', 'Your starting distance, based on your fitness.'],
    ['firstFullWeek', 'Your first full week, at your starting distance.'],
    ['increase', 'You ran 40.0 km last week, so this week adds 10%.'],
    ['belowPlan', 'You ran 40.0 km last week, less than planned, so this week is that plus 10%.'],
    [
      'limitedIncrease',
      "You beat last week's plan of 40.0 km, so this week adds a safe 10% to it.",
    ],
    ['overshoot', 'You ran 40.0 km last week, far more than planned, so this week is 80% of that.'],
    ['noRuns', "You didn't run last week, so this week is 80% of its 40.0 km."],
    ['kept', "You chose to stay at last week's level of 40.0 km."],
    ['floor', 'You ran very little last week, so this week is one short workout.'],
    [
      'ceiling',
      'Your workouts are as long as they can safely be, so the distance levels off here.',
    ],
    ['taper', "Tapering to 50% of a full week's 40.0 km, to reach race day fresh."],
    ['race', "Race week: 50% of a full week's 40.0 km, plus the race itself."],
    ['recovery', "A recovery week at 50% of a full week's 40.0 km."],
  ])('explains the volumeReason %s', (volumeReason, expectedText) => {
    expect(formatWeekReason({ ...WEEK, volumeReason }, 'km')).toBe(expectedText);
  });

  it('explains a closed week in the past tense', () => {
    const week = { ...WEEK, state: 'closed', volumeReason: 'increase' };

    expect(formatWeekReason(week, 'mi')).toBe(
      'You ran 24.9 mi the week before, so this week added 10%.',
    );
  });
});
