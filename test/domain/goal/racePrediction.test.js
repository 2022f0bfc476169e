import { buildPrediction, buildPredictionHistory } from '@/domain/goal/racePrediction';
import { formatDuration } from '@/shared/utils/formatQuantity';

function buildRun(overrides) {
  return { id: 1, localDate: '2027-03-10', distanceM: 5000, durationSec: 1500, ...overrides };
}

function listHistoryPoints(inputs) {
  const points = buildPredictionHistory({
    qualifyingRuns: [],
    recent5kSec: null,
    onboardingDate: '2027-03-01',
    today: '2027-03-18',
    ...inputs,
  });
  return points.map(({ localDate, halfSec }) => [localDate, formatDuration(halfSec)]);
}

describe('buildPrediction', () => {
  it.each([
    [1320, '1:41:12', '3:31:00'],
    [1500, '1:55:00', '3:59:47'],
  ])('predicts from a 5K of %d s a half of %s and a marathon of %s', (durationSec, ...expected) => {
    const { halfSec, fullSec } = buildPrediction([buildRun({ durationSec })], null);

    expect([formatDuration(halfSec), formatDuration(fullSec)]).toEqual(expected);
  });

  it('returns null without a run or an entered time', () => {
    expect(buildPrediction([], null)).toBeNull();
  });

  it.each([
    [1499, 'run'],
    [1501, 'entered'],
  ])('with a 5K run of %d s and an entered 1500 s has the source %s', (durationSec, expected) => {
    expect(buildPrediction([buildRun({ durationSec })], 1500).source.kind).toBe(expected);
  });

  it('prefers a longer run at a slower pace when it predicts a faster race', () => {
    const tenKRun = buildRun({ id: 2, distanceM: 10000, durationSec: 3060 });

    expect(buildPrediction([buildRun(), tenKRun], null).source.runId).toBe(2);
  });
});

describe('buildPredictionHistory', () => {
  it('is empty without a run or an entered time', () => {
    expect(listHistoryPoints()).toEqual([]);
  });

  it('repeats an entered time weekly from onboardingDate to today', () => {
    expect(listHistoryPoints({ recent5kSec: 1500 })).toEqual([
      ['2027-03-01', '1:55:00'],
      ['2027-03-04', '1:55:00'],
      ['2027-03-11', '1:55:00'],
      ['2027-03-18', '1:55:00'],
    ]);
  });

  it('adds a point only for the runs that set the prediction', () => {
    const qualifyingRuns = [
      buildRun({ localDate: '2027-03-12' }),
      buildRun({ localDate: '2027-03-14', durationSec: 1800 }),
      buildRun({ localDate: '2027-03-16', durationSec: 1320 }),
    ];

    expect(listHistoryPoints({ qualifyingRuns })).toEqual([
      ['2027-03-12', '1:55:00'],
      ['2027-03-16', '1:41:12'],
      ['2027-03-18', '1:41:12'],
    ]);
  });

  it('ends 42 days after the only run', () => {
    const qualifyingRuns = [buildRun({ localDate: '2027-01-07' })];

    expect(listHistoryPoints({ qualifyingRuns }).at(-1)).toEqual(['2027-02-18', '1:55:00']);
  });

  it('starts at most 26 weeks before today', () => {
    const [firstPoint] = listHistoryPoints({ recent5kSec: 1500, onboardingDate: '2017-03-01' });

    expect(firstPoint).toEqual(['2026-09-17', '1:55:00']);
  });
});
