import {
  deliverTrack,
  getLiveRun,
  relaunchServices,
  startTreadmillRun,
} from '@test/helpers/recordRun';
import { launchOnboardedServices } from '@test/helpers/testServices';

import { advanceClock, launchHeadlessOutdoorRun } from './feedbackHelpers';

const SIX_MPH_IN_KMH = 9.656064;

async function launchWithTreadmillRun({ units, speedKmh = 10 } = {}) {
  const app = await launchOnboardedServices({ units });
  await startTreadmillRun(app, { speedKmh });
  return app;
}

describe('distance cues', () => {
  it('speaks once at each whole kilometre', async () => {
    const app = await launchWithTreadmillRun();

    await advanceClock(app, 13 * 60);

    expect(app.platform.speech.spokenTexts).toEqual([
      '1 kilometre, 6 minutes, pace 6 minutes',
      '2 kilometres, 12 minutes, pace 6 minutes',
    ]);
  });

  it('speaks at whole miles only when units is mi', async () => {
    const app = await launchWithTreadmillRun({ units: 'mi', speedKmh: SIX_MPH_IN_KMH });

    await advanceClock(app, 19 * 60);

    expect(app.platform.speech.spokenTexts).toEqual(['1 mile, 10 minutes, pace 10 minutes']);
  });

  it('is silent from the moment that voice cues are switched off', async () => {
    const app = await launchWithTreadmillRun();
    await advanceClock(app, 359);

    await app.services.profile.updatePreferences({ voiceCues: false });
    await advanceClock(app, 60);

    expect(app.platform.speech.spokenTexts).toEqual([]);
  });

  it('does not speak a missed cue when voice cues are switched on', async () => {
    const app = await launchWithTreadmillRun();
    await app.services.profile.updatePreferences({ voiceCues: false });
    await advanceClock(app, 7 * 60);

    await app.services.profile.updatePreferences({ voiceCues: true });
    await advanceClock(app, 5 * 60);

    expect(app.platform.speech.spokenTexts).toEqual(['2 kilometres, 12 minutes, pace 6 minutes']);
  });

  it('does not speak a passed kilometre when units changes mid-run', async () => {
    const app = await launchWithTreadmillRun({ units: 'mi' });
    await advanceClock(app, 7 * 60);

    await app.services.profile.updatePreferences({ units: 'km' });
    await advanceClock(app, 5 * 60);

    expect(app.platform.speech.spokenTexts).toEqual(['2 kilometres, 12 minutes, pace 6 minutes']);
  });

  it('speaks only the latest kilometre, with its own time, after a gap', async () => {
    const app = await launchWithTreadmillRun();
    await app.platform.appState.setActive(false);
    await advanceClock(app, 20 * 60);

    await app.platform.appState.setActive(true);
    await advanceClock(app, 1);

    expect(app.platform.speech.spokenTexts).toEqual(['3 kilometres, 18 minutes, pace 6 minutes']);
  });

  it('repeats no cue after recovery from a kill', async () => {
    const app = await launchWithTreadmillRun();
    await advanceClock(app, 7 * 60);

    const { services } = await relaunchServices(app, { downtimeSec: 60 });
    await services.recorder.resumeRun();
    await advanceClock(app, 60);

    expect(app.platform.speech.spokenTexts).toEqual(['1 kilometre, 6 minutes, pace 6 minutes']);
  });

  it('speaks from fixes alone after a headless relaunch', async () => {
    const app = await launchHeadlessOutdoorRun();

    await deliverTrack(app, { durationSec: 310, speedKmh: 12 });

    expect(app.platform.speech.spokenTexts).toEqual(['1 kilometre, 5 minutes, pace 5 minutes']);
  });

  it('logs a speech failure', async () => {
    const app = await launchWithTreadmillRun();
    const speechError = new Error('speech engine unavailable');
    jest.spyOn(app.platform.speech, 'speak').mockRejectedValue(speechError);

    await advanceClock(app, 9 * 60);

    expect(app.platform.logger.loggedErrors).toEqual([speechError]);
  });

  it('keeps recording after a speech failure', async () => {
    const app = await launchWithTreadmillRun();
    jest.spyOn(app.platform.speech, 'speak').mockRejectedValue(new Error('speak failed'));

    await advanceClock(app, 9 * 60);

    expect(getLiveRun(app)).toMatchObject({ state: 'active', distanceM: 1500 });
  });

  it('does not read the profile on each tick', async () => {
    const app = await launchWithTreadmillRun();
    await advanceClock(app, 1);
    const statements = [];
    app.platform.database.setStatementListener((sql) => statements.push(sql));

    await advanceClock(app, 5);

    expect(statements).toEqual([]);
  });

  it('keeps the last preferences while the database is unreadable', async () => {
    const app = await launchWithTreadmillRun();
    await advanceClock(app, 1);
    await app.services.profile.updatePreferences({ runDays: [0, 2, 5] });
    app.platform.database.setStatementListener(() => {
      throw new Error('disk I/O error');
    });

    await advanceClock(app, 6 * 60);

    expect(app.platform.speech.spokenTexts).toEqual(['1 kilometre, 6 minutes, pace 6 minutes']);
  });
});
