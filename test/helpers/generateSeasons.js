import fc from 'fast-check';

import { addLocalDays } from '@/domain/calendar';

import { simulateSeason } from './planBuilders';

const SEED = 20270315;
const SEASON_COUNT = 200;
const WEEK_COUNT = 52;

const createDateArbitrary = (min, max) =>
  fc.integer({ min, max }).map((dayCount) => addLocalDays('2027-03-15', dayCount));

const goalArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.constant({ kind: 'weight', targetDate: '2027-06-30' }) },
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constant('race'),
      raceDistanceM: fc.constantFrom(21097, 42195),
      targetTimeSec: fc.integer({ min: 3600, max: 7 * 3600 }),
      targetDate: fc.option(createDateArbitrary(20, 360), { freq: 2 }),
    }),
  },
);

const adherenceArbitrary = fc.oneof(
  { weight: 8, arbitrary: fc.constant(1) },
  { weight: 1, arbitrary: fc.constant(0) },
  { weight: 2, arbitrary: fc.integer({ min: 1, max: 250 }).map((percent) => percent / 100) },
);

const seasonArbitrary = fc.record({
  fitness: fc.record({
    longestRunMin: fc.oneof(fc.integer({ min: 0, max: 15 }), fc.integer({ min: 0, max: 120 })),
    runsPerWeek: fc.integer({ min: 0, max: 7 }),
    recent5kSec: fc.option(fc.integer({ min: 13 * 60, max: 60 * 60 })),
  }),
  goal: goalArbitrary,
  runDays: fc.option(fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 2, maxLength: 5 }), {
    freq: 2,
  }),
  startDate: createDateArbitrary(0, 6),
  adherences: fc.array(adherenceArbitrary, { minLength: WEEK_COUNT, maxLength: WEEK_COUNT }),
});

/** Returns every week of the seeded seasons, each with its `fitness` and its `previousWeek`. */
export function generateSeasonWeeks() {
  return fc.sample(seasonArbitrary, { seed: SEED, numRuns: SEASON_COUNT }).flatMap((season) =>
    simulateSeason(season).map((week, index, weeks) => ({
      ...week,
      fitness: season.fitness,
      previousWeek: weeks[index - 1] ?? null,
    })),
  );
}
