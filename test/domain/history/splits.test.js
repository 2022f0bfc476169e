import { calculateSplits, findFastestSplit } from '@/domain/history/splits';
import { buildTimeline } from '@test/helpers/buildTimeline';

describe('calculateSplits', () => {
  it('interpolates the end of a split that spans a speed change', () => {
    const timeline = buildTimeline([180, 500], [630, 2000]);

    const splits = calculateSplits(timeline, 'km');

    expect(splits.map((split) => split.endSec)).toEqual([330, 630]);
  });

  it('ends with the remainder as a partial split', () => {
    const timeline = buildTimeline([360, 1000], [480, 1400]);

    const splits = calculateSplits(timeline, 'km');

    expect(splits.at(-1)).toEqual({ distanceM: 400, endSec: 480, speedKmh: 12, isPartial: true });
  });

  it('counts a standstill in the split that contains it', () => {
    const timeline = buildTimeline([150, 500], [210, 500], [360, 1000]);

    const [split] = calculateSplits(timeline, 'km');

    expect(split.speedKmh).toBe(10);
  });

  it.each([
    [600, 'km', [true]],
    [1999.4, 'km', [false, true]],
    [1999.6, 'km', [false, false]],
    [2009, 'km', [false, false]],
    [2010, 'km', [false, false, true]],
    [1609, 'mi', [false]],
    [3500, 'mi', [false, false, true]],
  ])('splits %d m in %s into isPartial %j', (distanceM, units, expected) => {
    const splits = calculateSplits(buildTimeline([900, distanceM]), units);

    expect(splits.map((split) => split.isPartial)).toEqual(expected);
  });
});

describe('findFastestSplit', () => {
  it.each([
    ['the fastest whole split', buildTimeline([360, 1000], [660, 2000]), 660],
    ['the first of two splits that tie', buildTimeline([300, 1000], [660, 2000], [960, 3000]), 300],
    ['no split at an even pace', buildTimeline([720, 2000]), undefined],
    [
      'no split when only the partial split is faster',
      buildTimeline([720, 2000], [740, 2100]),
      undefined,
    ],
  ])('returns %s', (_description, timeline, expectedEndSec) => {
    const splits = calculateSplits(timeline, 'km');

    const fastestSplit = findFastestSplit(splits, 'km');

    expect(fastestSplit?.endSec).toBe(expectedEndSec);
  });
});
