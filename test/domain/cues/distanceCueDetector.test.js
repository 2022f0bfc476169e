import { createDistanceCueDetector } from '@/domain/cues/distanceCueDetector';

describe('createDistanceCueDetector', () => {
  it.each([
    ['counts 1,609 m as a mile', 'mi', [1608, 1609], [1]],
    ['does not count 999.4 m as a kilometre', 'km', [990, 999.4], []],
    ['detects a unit once when distanceM falls below it again', 'km', [990, 1001, 998, 1002], [1]],
    ['treats the first state as the baseline', 'km', [2500, 2510], []],
    ['starts again with the next run', 'km', [0, 1000, null, 0, 1000], [1, 1]],
  ])('%s', (_description, units, distancesM, expectedUnitCounts) => {
    const detectDistanceCue = createDistanceCueDetector();
    const runs = distancesM.map((distanceM) =>
      distanceM === null ? null : { distanceM, elapsedMs: distanceM * 360 },
    );

    const cues = runs.map((run) => detectDistanceCue(run, units)).filter(Boolean);

    expect(cues.map((cue) => cue.unitCount)).toEqual(expectedUnitCounts);
  });
});
