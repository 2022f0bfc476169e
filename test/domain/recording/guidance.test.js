import { toLiveRun } from '@/domain/recording/liveRun';
import { addFixes } from '@/domain/recording/outdoorRecording';
import {
  advanceRecording,
  getRowsToSave,
  pauseRecording,
  skipCurrentStep,
  startRecording,
} from '@/domain/recording/recording';
import { changeTreadmillSettings } from '@/domain/recording/treadmillRecording';
import { buildFix, generateTrack } from '@test/helpers/generateTrack';

// On a treadmill, the steps end at 60, 180, 210 and 330 s.
const STEPS = [
  { kind: 'warmup', durationSec: 60, speedKmh: 9, inclinePct: 1 },
  { kind: 'fast', distanceM: 400, speedKmh: 12, inclinePct: 1 },
  { kind: 'recover', durationSec: 30, speedKmh: 6, inclinePct: 1 },
  { kind: 'fast', distanceM: 400, speedKmh: 12, inclinePct: 1 },
];

function startWorkout(mode, steps = STEPS) {
  return startRecording({ mode, weightKg: 70, workout: { type: 'interval', steps }, nowMs: 0 });
}

function runTreadmillUntil(elapsedSec, recording = startWorkout('treadmill')) {
  return advanceRecording(recording, elapsedSec * 1000);
}

function getStepEnds(recording) {
  return getRowsToSave(recording).steps.map((step) => step.endSec);
}

describe('a guided treadmill run', () => {
  it.each([
    { elapsedSec: 0, expected: { stepIndex: 0, remainingSec: 60, remainingM: null } },
    { elapsedSec: 60, expected: { stepIndex: 1, remainingSec: 120, remainingM: 400 } },
    { elapsedSec: 150, expected: { stepIndex: 1, remainingSec: 30, remainingM: 100 } },
    { elapsedSec: 210, expected: { stepIndex: 3, nextStep: null } },
    { elapsedSec: 330, expected: { stepIndex: 4, step: null, remainingSec: null } },
  ])('is at $expected after $elapsedSec s', ({ elapsedSec, expected }) => {
    const recording = runTreadmillUntil(elapsedSec);

    expect(toLiveRun(recording).guidance).toMatchObject(expected);
  });

  it('records each step at its speed across a gap without ticks', () => {
    const recording = runTreadmillUntil(300);

    expect(getRowsToSave(recording).segments).toMatchObject([
      { endSec: 60, speedKmh: 9 },
      { endSec: 180, speedKmh: 12 },
      { endSec: 210, speedKmh: 6 },
      { endSec: 300, speedKmh: 12 },
    ]);
  });

  it('continues at the last speed after the last step', () => {
    const recording = runTreadmillUntil(630);

    expect(toLiveRun(recording).distanceM).toBe(2000);
  });

  it('rounds the end of a distance step up, so that a 5K test covers 5,000 m', () => {
    const testStep = { kind: 'bestEffort', distanceM: 5000, speedKmh: 11, inclinePct: 1 };

    const recording = runTreadmillUntil(2000, startWorkout('treadmill', [testStep]));

    expect(getStepEnds(recording)).toEqual([1637]);
  });

  it('does not advance while paused', () => {
    const paused = pauseRecording(runTreadmillUntil(50));

    const recording = advanceRecording(paused, 500_000);

    expect(toLiveRun(recording).guidance).toMatchObject({ stepIndex: 0, remainingSec: 10 });
  });
});

describe('a speed change from 12 to 15 km/h halfway through the first repeat', () => {
  const changed = changeTreadmillSettings(runTreadmillUntil(120), { speedKmh: 15 });

  it('shortens what is left of the step', () => {
    expect(toLiveRun(changed).guidance.remainingSec).toBe(48);
  });

  it('leaves the recovery at its speed', () => {
    expect(toLiveRun(runTreadmillUntil(180, changed)).speedKmh).toBe(6);
  });

  it('carries to the next repeat', () => {
    expect(toLiveRun(runTreadmillUntil(200, changed)).speedKmh).toBe(15);
  });
});

describe('an incline change', () => {
  it('stays for the later steps', () => {
    const changed = changeTreadmillSettings(runTreadmillUntil(30), { inclinePct: 3 });

    const recording = runTreadmillUntil(200, changed);

    expect(toLiveRun(recording).inclinePct).toBe(3);
  });
});

describe('skipCurrentStep', () => {
  it('starts the whole next step at its speed', () => {
    const recording = skipCurrentStep(runTreadmillUntil(20));

    expect(toLiveRun(recording)).toMatchObject({ speedKmh: 12, guidance: { remainingM: 400 } });
  });

  it('leaves no segment for a step that is skipped in its first second', () => {
    const recording = skipCurrentStep(startWorkout('treadmill'));

    expect(getRowsToSave(recording).segments).toMatchObject([{ startSec: 0, speedKmh: 12 }]);
  });

  it('does nothing after the last step', () => {
    const recording = skipCurrentStep(runTreadmillUntil(400));

    expect(getStepEnds(recording)).toEqual([60, 180, 210, 330]);
  });
});

describe('a guided outdoor run', () => {
  it('ends distance steps by the distance run, not the target speed', () => {
    const fixes = generateTrack({ startMs: 0, durationSec: 300, speedKmh: 17 });

    const recording = addFixes(startWorkout('outdoor'), fixes, 300_000);

    expect(getStepEnds(recording)).toEqual([60, 145, 175, 260]);
  });

  it('ends a timed step, but no distance step, without fixes', () => {
    const recording = advanceRecording(startWorkout('outdoor'), 600_000);

    expect(toLiveRun(recording).guidance).toMatchObject({ stepIndex: 1, remainingM: 400 });
  });

  it('gives a step that starts in a signal gap only its share of the gap', () => {
    const inGap = addFixes(startWorkout('outdoor'), [buildFix({ timestampMs: 0 })], 70_000);

    const recording = addFixes(inGap, [buildFix({ timestampMs: 80_000, northM: 240 })], 80_000);

    expect(toLiveRun(recording).guidance.remainingM).toBeCloseTo(340);
  });
});
