import { startTreadmillRun } from '@test/helpers/recordRun';
import { launchOnboardedServices } from '@test/helpers/testServices';

import { flushListeners } from './feedbackHelpers';

describe('keep-awake', () => {
  it.each([
    [[], true],
    [['pauseRun'], false],
    [['pauseRun', 'resumeRun'], true],
    [['finishRun'], false],
  ])('after starting a treadmill run and calling %j is %s', async (commandNames, expected) => {
    const app = await launchOnboardedServices();
    await startTreadmillRun(app);

    for (const commandName of commandNames) await app.services.recorder[commandName]();
    await flushListeners();

    expect(app.platform.keepAwake.isEnabled()).toBe(expected);
  });

  it('stays off during an outdoor run', async () => {
    const { platform, services } = await launchOnboardedServices();

    await services.recorder.startRun({ mode: 'outdoor' });
    await flushListeners();

    expect(platform.keepAwake.isEnabled()).toBe(false);
  });
});
