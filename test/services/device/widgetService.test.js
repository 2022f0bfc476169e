import { killProcess, startProcess } from '@test/fakes/fakePlatform';
import { recordTreadmillRun, startTreadmillRun } from '@test/helpers/recordRun';
import { createTestPlatform, launchOnboardedServices } from '@test/helpers/testServices';

import { advanceClock, flushListeners } from './feedbackHelpers';

/** Returns an app with 20 km planned and one 5 km run on Monday. */
async function launchWithFiveKmRun() {
  const app = await launchOnboardedServices({ fitness: { longestRunMin: 50 } });
  await recordTreadmillRun(app, { durationSec: 1800 });
  await flushListeners();
  return app;
}

function startHeadlessProcess(platform, localDateTime) {
  killProcess(platform);
  platform.clock.setTimeMs(new Date(localDateTime).getTime());
  return startProcess(platform);
}

describe('widget updates', () => {
  it("sends this week's totals after a run", async () => {
    const { platform } = await launchWithFiveKmRun();

    expect(platform.widget.getData()).toMatchObject({
      distance: { text: '5.0 km' },
      plannedDistance: { text: '20.0 km' },
      calories: { text: '387 kcal' },
      runCount: 1,
      progress: 0.25,
    });
  });

  it('sends miles after units changes', async () => {
    const { platform, services } = await launchWithFiveKmRun();

    await services.profile.updatePreferences({ units: 'mi' });
    await flushListeners();

    expect(platform.widget.getData()).toMatchObject({
      distance: { text: '3.1 mi' },
      plannedDistance: { text: '12.4 mi' },
    });
  });

  it('limits progress to 1 beyond the planned distance', async () => {
    const app = await launchWithFiveKmRun();

    await recordTreadmillRun(app, { durationSec: 7200 });
    await flushListeners();

    expect(app.platform.widget.getData()).toMatchObject({
      distance: { value: '25.0' },
      progress: 1,
    });
  });

  it('sends null after all data is deleted', async () => {
    const { platform, services } = await launchWithFiveKmRun();

    await services.backup.deleteAllData();
    await flushListeners();

    expect(platform.widget.getData()).toBeNull();
  });

  it('logs a failed update without failing the change', async () => {
    const { platform, services } = await launchWithFiveKmRun();
    const widgetError = new Error('widget host unavailable');
    jest.spyOn(platform.widget, 'update').mockRejectedValue(widgetError);

    await services.profile.updatePreferences({ units: 'mi' });
    await flushListeners();

    expect(platform.logger.loggedErrors).toEqual([widgetError]);
  });
});

describe('loadWidgetData', () => {
  it('returns null before the app has ever been opened', async () => {
    const services = startProcess(await createTestPlatform());

    const widgetData = await services.widget.loadWidgetData();

    expect(widgetData).toBeNull();
  });

  it('starts the new week on Monday without the app being opened', async () => {
    const { platform } = await launchWithFiveKmRun();
    const services = startHeadlessProcess(platform, '2027-03-22T00:30');

    const widgetData = await services.widget.loadWidgetData();

    expect(widgetData).toMatchObject({
      distance: { text: '0.0 km' },
      plannedDistance: { text: '5.5 km' },
      runCount: 0,
    });
  });

  it('leaves an interrupted run unfinished', async () => {
    const app = await launchOnboardedServices();
    await startTreadmillRun(app);
    await advanceClock(app, 120);
    const services = startHeadlessProcess(app.platform, '2027-03-22T00:30');

    await services.widget.loadWidgetData();

    expect(app.platform.database.queryRows('SELECT state FROM Run')).toEqual([{ state: 'active' }]);
  });
});
