import { createStepCueDetector } from '@/domain/cues/stepCueDetector';

describe('createStepCueDetector', () => {
  it.each([
    ['counts down once when the estimate fluctuates', [12, 10, 13, 9], ['countdown']],
    ['counts down when an update skips the 10 s mark', [14, 7], ['countdown']],
    ['omits the countdown with less than 5 s left', [40, 4], []],
    ['omits the countdown of a run restored during it', [8, 7], []],
  ])('%s', (_description, remainingSecValues, expectedCueKinds) => {
    const detectStepCue = createStepCueDetector();
    const position = { stepIndex: 0, step: { kind: 'fast' }, nextStep: { kind: 'recover' } };
    const runs = remainingSecValues.map((remainingSec) => ({
      guidance: { ...position, remainingSec },
    }));

    const cueKinds = runs.map((run) => detectStepCue(run)).filter(Boolean);

    expect(cueKinds).toEqual(expectedCueKinds);
  });
});
