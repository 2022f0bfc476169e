import { createDistanceCueDetector } from '@/domain/cues/distanceCueDetector';
import { createStepCueDetector } from '@/domain/cues/stepCueDetector';

describe('createDistanceCueDetector', () => {
  it.each([
    ['counts 1,609 m as a mile', 'mi', [1608, 1609], [1]],
    ['does not count 999.4 m as a kilometre', 'km', [990, 999.4], []],
    ['detects a unit once when distanceM falls below it again', 'km', [990, 1001, 998, 1002], [1]],
    ['treats the first state as the baseline', 'km', [2500, 2510], []],
    ['starts again with the next run', 'km', [0, 1000, null, 0, 1000], [1, 1]],
  ])('%s', (_title, units, distancesM, expectedUnitCounts) => {
    const detectDistanceCue = createDistanceCueDetector();
    const runs = distancesM.map((distanceM) =>
      distanceM === null ? null : { distanceM, elapsedMs: distanceM * 360 },
    );

    const cues = runs.map((run) => detectDistanceCue(run, units)).filter(Boolean);

    expect(cues.map((cue) => cue.unitCount)).toEqual(expectedUnitCounts);
  });
});

describe('createStepCueDetector', () => {
  it.each([
    ['counts down once when the estimate fluctuates', [12, 10, 13, 9], ['countdown']],
    ['counts down when an update skips the 10 s mark', [14, 7], ['countdown']],
    ['omits the countdown with less than 5 s left', [40, 4], []],
    ['omits the countdown of a run restored during it', [8, 7], []],
  ])('%s', (_title, remainingSecValues, expectedCueKinds) => {
    const detectStepCue = createStepCueDetector();
    const position = { stepIndex: 0, step: { kind: 'fast' }, nextStep: { kind: 'recover' } };
    const runs = remainingSecValues.map((remainingSec) => ({
      guidance: { ...position, remainingSec },
    }));

    const cueKinds = runs.map((run) => detectStepCue(run)).filter(Boolean);

    expect(cueKinds).toEqual(expectedCueKinds);
  });
});
