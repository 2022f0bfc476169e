import { deliverTrack, relaunchServices } from '@test/helpers/recordRun';
import { launchOnboardedServices } from '@test/helpers/testServices';

import { advanceClock, startGuidedRun } from './feedbackHelpers';

// The steps change at 60, 120, 150 and 210 s.
const INTERVAL_STEPS = [
  { kind: 'warmup', speedKmh: 9, durationSec: 60 },
  { kind: 'fast', speedKmh: 12, distanceM: 200, repeatIndex: 0, repeatCount: 2 },
  { kind: 'recover', speedKmh: 6, durationSec: 30, repeatIndex: 0, repeatCount: 2 },
  { kind: 'fast', speedKmh: 12, distanceM: 200, repeatIndex: 1, repeatCount: 2 },
];

async function launchWithGuidedRun({ mode, steps = INTERVAL_STEPS } = {}) {
  const app = await launchOnboardedServices();
  await startGuidedRun(app, { mode, steps });
  return app;
}

describe('step cues', () => {
  it('gives the speed to set before and at each change of a treadmill workout', async () => {
    const app = await launchWithGuidedRun();

    await advanceClock(app, 240);

    expect(app.platform.speech.spokenTexts).toEqual([
      'Fast in 10 seconds, speed 12.0',
      'Fast, 1 of 2. Set speed to 12.0, for 200 metres',
      'Recover in 10 seconds, speed 6.0',
      'Recover. Set speed to 6.0, for 30 seconds',
      'Fast in 10 seconds, speed 12.0',
      'Fast, 2 of 2. Set speed to 12.0, for 200 metres',
      'Workout complete. Finish when you are ready',
    ]);
  });

  it('gives the target pace outdoors with the screen locked', async () => {
    const app = await launchWithGuidedRun({ mode: 'outdoor' });
    await app.platform.appState.setActive(false);

    await deliverTrack(app, { durationSec: 70, speedKmh: 12 });

    expect(app.platform.speech.spokenTexts).toEqual([
      'Fast in 10 seconds, pace 5 minutes',
      'Fast, 1 of 2, for 200 metres. Target pace 5 minutes',
    ]);
  });

  it.each([
    [49, []],
    [50, ['warning']],
    [59, ['warning']],
    [60, ['warning', 'success']],
  ])(
    'after %i s of a 60 s step has played the haptic effects %j',
    async (durationSec, expected) => {
      const app = await launchWithGuidedRun();

      await advanceClock(app, durationSec);

      expect(app.platform.haptics.playedEffects).toEqual(expected);
    },
  );

  it('plays only the haptic effects with voice cues off', async () => {
    const app = await launchWithGuidedRun();
    await app.services.profile.updatePreferences({ voiceCues: false });

    await advanceClock(app, 60);

    expect(app.platform.haptics.playedEffects).toEqual(['warning', 'success']);
    expect(app.platform.speech.spokenTexts).toEqual([]);
  });

  it('gives the speed that the runner set in an earlier repeat', async () => {
    const app = await launchWithGuidedRun();
    await advanceClock(app, 70);

    await app.services.recorder.changeSettings({ speedKmh: 13 });
    await advanceClock(app, 90);

    expect(app.platform.speech.spokenTexts.at(-1)).toBe(
      'Fast, 2 of 2. Set speed to 13.0, for 200 metres',
    );
  });

  it('announces the next step without a countdown after a skip', async () => {
    const app = await launchWithGuidedRun();
    await advanceClock(app, 20);

    await app.services.recorder.skipStep();
    await advanceClock(app, 1);

    expect(app.platform.speech.spokenTexts).toEqual([
      'Fast, 1 of 2. Set speed to 12.0, for 200 metres',
    ]);
  });

  it('announces only the current step after a gap', async () => {
    const app = await launchWithGuidedRun();
    await app.platform.appState.setActive(false);
    await advanceClock(app, 160);

    await app.platform.appState.setActive(true);
    await advanceClock(app, 1);

    expect(app.platform.speech.spokenTexts).toEqual([
      'Fast, 2 of 2. Set speed to 12.0, for 200 metres',
    ]);
  });

  it('continues with the next cue after recovery from a kill', async () => {
    const app = await launchWithGuidedRun();
    await advanceClock(app, 70);

    const { services } = await relaunchServices(app, { downtimeSec: 60 });
    await services.recorder.resumeRun();
    await advanceClock(app, 40);

    expect(app.platform.speech.spokenTexts).toEqual([
      'Fast in 10 seconds, speed 12.0',
      'Fast, 1 of 2. Set speed to 12.0, for 200 metres',
      'Recover in 10 seconds, speed 6.0',
    ]);
  });

  it('queues a distance cue after the step cue of the same second', async () => {
    const app = await launchWithGuidedRun({
      steps: [
        { kind: 'warmup', speedKmh: 10, distanceM: 1000 },
        { kind: 'tempo', speedKmh: 11.5, distanceM: 2500 },
      ],
    });

    await advanceClock(app, 360);

    expect(app.platform.speech.spokenTexts.slice(-2)).toEqual([
      'Tempo. Set speed to 11.5, for 2.5 kilometres',
      '1 kilometre, 6 minutes, pace 6 minutes',
    ]);
  });
});
