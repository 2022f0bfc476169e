import { estimateRunTotals } from '@/domain/recording/runEstimate';

const PROFILE = { weightKg: 70, units: 'km' };
const SETTINGS = { speedKmh: 12, inclinePct: 0 };
const WORKOUT = {
  targetDistanceM: 5000,
  steps: [{ kind: 'easy', distanceM: 5000, speedKmh: 10, inclinePct: 1 }],
};

describe('estimateRunTotals', () => {
  it.each`
    description                    | mode           | workout    | isGuided | durationSec | kcal
    ${'a guided run by its steps'} | ${'treadmill'} | ${WORKOUT} | ${true}  | ${1800}     | ${402.5}
    ${'an outdoor run at grade 0'} | ${'outdoor'}   | ${WORKOUT} | ${true}  | ${1800}     | ${386.75}
    ${"the workout's distance"}    | ${'treadmill'} | ${WORKOUT} | ${false} | ${1500}     | ${380.625}
    ${'30 min without a workout'}  | ${'treadmill'} | ${null}    | ${false} | ${1800}     | ${456.75}
  `('estimates $description', ({ durationSec, kcal, ...setup }) => {
    const totals = estimateRunTotals({ ...setup, settings: SETTINGS }, PROFILE);

    expect(totals).toMatchObject({ durationSec, kcal: expect.closeTo(kcal) });
  });
});
