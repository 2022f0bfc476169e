import { findSpeedChanges } from '@/domain/history/speedChanges';
import { buildMinuteSegments } from '@test/helpers/buildTimeline';

/** Runs one step that is planned at 12 km/h, with a minute at each of speedsKmh. */
function listChangedSpeeds(kind, speedsKmh) {
  const speedChanges = findSpeedChanges({
    plannedSteps: [{ kind, speedKmh: 12 }],
    stepRows: [{ stepIndex: 0, startSec: 0, endSec: speedsKmh.length * 60 }],
    segments: buildMinuteSegments(speedsKmh),
  });
  return speedChanges.map((change) => change.speedKmh);
}

describe('findSpeedChanges', () => {
  it.each([
    ['returns a speed held for a quarter of the step', [12, 12, 12, 13], [13]],
    ['returns the later of two sustained speeds', [14, 14, 13, 13], [13]],
    ['returns the speed before a final sprint', [13, 13, 13, 13, 16], [13]],
    ['ignores a short walk at the end', [12, 12, 12, 12, 3], []],
    ['ignores a change that was reverted', [13, 13, 12, 12], []],
    ['returns nothing when no speed was sustained', [8, 9, 10, 11, 13], []],
  ])('%s', (_description, speedsKmh, expectedSpeedsKmh) => {
    expect(listChangedSpeeds('tempo', speedsKmh)).toEqual(expectedSpeedsKmh);
  });

  it('ignores a 5K test', () => {
    expect(listChangedSpeeds('bestEffort', [13, 13])).toEqual([]);
  });
});
