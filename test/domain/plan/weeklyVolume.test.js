import { buildNextWeek } from '@/domain/plan/buildPlanWeek';
import { canKeepLastWeekDistance } from '@/domain/plan/weeklyVolume';
import { buildClosedWeek, buildFirstWeek, buildPlanInputs } from '@test/helpers/planBuilders';

function buildWeekAfter(previousWeek, options) {
  return buildNextWeek(buildPlanInputs(), buildClosedWeek(previousWeek), options);
}

describe('the first week', () => {
  it.each([
    [{ longestRunMin: 50, runsPerWeek: 3 }, 20000],
    [{ longestRunMin: 60, runsPerWeek: 4, recent5kSec: 1500 }, 40000],
    [{ longestRunMin: 30, runsPerWeek: 3 }, 15000],
    [{ longestRunMin: 0, runsPerWeek: 0 }, 15000],
    [{ longestRunMin: 120, runsPerWeek: 7 }, 60000],
  ])('for %j has %d m', (fitness, expectedM) => {
    expect(buildFirstWeek({ fitness }).fullDistanceM).toBe(expectedM);
  });
});

describe('the weekly rule', () => {
  it.each([
    [20000, 10000, 11000, 'belowPlan'],
    [20000, 20000, 22000, 'increase'],
    [20000, 20200, 22000, 'increase'],
    [20000, 25000, 22000, 'limitedIncrease'],
    [20000, 30000, 24000, 'overshoot'],
    [20000, 0, 16000, 'noRuns'],
    [20000, 500, 2000, 'floor'],
    [2000, 0, 2000, 'floor'],
    [80000, 80000, 70200, 'ceiling'],
  ])(
    'follows %d m planned and %d m run with %d m (%s)',
    (plannedDistanceM, actualDistanceM, fullDistanceM, volumeReason) => {
      const week = buildWeekAfter({ plannedDistanceM, actualDistanceM });

      expect(week).toMatchObject({ fullDistanceM, volumeReason });
    },
  );

  it.each([
    [0, 20000, 'firstFullWeek'],
    [7000, 20000, 'firstFullWeek'],
    [6999, 7700, 'belowPlan'],
    [30000, 24000, 'overshoot'],
  ])(
    'follows %d m run in a short first week of 10 of 20 km with %d m (%s)',
    (actualDistanceM, fullDistanceM, volumeReason) => {
      const shortWeek = { startDay: 4, plannedDistanceM: 10000, fullDistanceM: 20000 };

      const week = buildWeekAfter({ ...shortWeek, actualDistanceM });

      expect(week).toMatchObject({ fullDistanceM, volumeReason });
    },
  );

  it.each([
    [5000, 20000, 'kept'],
    [20000, 22000, 'increase'],
  ])(
    'with keepsDistance follows %d m of 20 km with %d m (%s)',
    (actualDistanceM, fullDistanceM, volumeReason) => {
      const week = buildWeekAfter({ actualDistanceM }, { keepsDistance: true });

      expect(week).toMatchObject({ fullDistanceM, volumeReason });
    },
  );

  it.each([0, 1, 2, 3, 4, 5, 6])(
    'follows 20 km planned and 10 km run with 11 km for the startDay %d',
    (startDay) => {
      const week = buildWeekAfter({ startDay, fullDistanceM: 40000, actualDistanceM: 10000 });

      expect(week.fullDistanceM).toBe(11000);
    },
  );
});

describe('canKeepLastWeekDistance', () => {
  const shrunkWeek = {
    state: 'current',
    volumeReason: 'belowPlan',
    fullDistanceM: 11000,
    previousFullDistanceM: 20000,
    workouts: [{ state: 'planned' }],
  };

  it.each([
    ['that the weekly rule shrank', {}, true],
    ['after a week without a run', { volumeReason: 'noRuns' }, true],
    ['that grew', { fullDistanceM: 22000 }, false],
    ['that the ceiling shrank', { volumeReason: 'ceiling' }, false],
    ['in a taper', { volumeReason: 'taper' }, false],
    ['whose workouts are done', { workouts: [{ state: 'done' }] }, false],
    ['that is closed', { state: 'closed' }, false],
  ])('for a week %s (%j) returns %s', (_description, overrides, expected) => {
    expect(canKeepLastWeekDistance({ ...shrunkWeek, ...overrides })).toBe(expected);
  });
});
