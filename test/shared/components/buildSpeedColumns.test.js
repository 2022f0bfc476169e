import { buildSpeedColumns } from '@/shared/components/workout/buildSpeedColumns';

const WARM_UP = { kind: 'warmup', speedKmh: 10, durationSec: 600 };
const TEMPO = { kind: 'tempo', speedKmh: 12, distanceM: 4000 };
const WALK_BREAK = { kind: 'walk', speedKmh: 5, durationSec: 10 };

function selectColumns(steps, step) {
  return buildSpeedColumns(steps).filter((column) => column.step === step);
}

describe('buildSpeedColumns', () => {
  it.each([
    ['the only step', 24, [TEMPO], TEMPO],
    ['a step that takes a third of the time', 8, [WARM_UP, TEMPO], WARM_UP],
    ['a step shorter than a column', 1, [TEMPO, WALK_BREAK], WALK_BREAK],
  ])('draws %s as %d columns', (_, expectedCount, steps, step) => {
    expect(selectColumns(steps, step)).toHaveLength(expectedCount);
  });

  it.each([
    ['the fastest step', 1, [WARM_UP, TEMPO], TEMPO],
    ['a slower step', 0.5, [WARM_UP, TEMPO], WARM_UP],
    ['a steady run', 0.625, [TEMPO], TEMPO],
  ])('gives %s the heightRatio %d', (_, expectedRatio, steps, step) => {
    expect(selectColumns(steps, step)[0].heightRatio).toBeCloseTo(expectedRatio);
  });

  it('ends the eighth of the 16 columns of steps[1] at position 1.5', () => {
    expect(selectColumns([WARM_UP, TEMPO], TEMPO)[7].endPosition).toBe(1.5);
  });

  it('merges the columns of a short repeat into one', () => {
    const repeat = { kind: 'fast', speedKmh: 12, durationSec: 180, repeatIndex: 0, repeatCount: 2 };

    const columns = buildSpeedColumns([{ kind: 'warmup', speedKmh: 9, durationSec: 1260 }, repeat]);

    expect(columns.filter(({ step }) => step === repeat)).toMatchObject([{ widthRatio: 0.125 }]);
  });
});
