import { screen } from '@testing-library/react-native';

import { recordEasyRun, setLocalTime } from '@test/helpers/planScenarios';
import { renderPlanTab } from '@test/helpers/renderPlanTab';
import { enterText, openTab, pickDate, pressButton } from '@test/helpers/userActions';

const WEEK_SEC = 7 * 24 * 3600;

describe('weekly adjustment', () => {
  it('plans 11 km after a week with 20 km planned and 10 km run', async () => {
    const app = await renderPlanTab();
    await app.act(() => recordEasyRun(app, 10000));

    await app.restart({ downtimeSec: WEEK_SEC });
    await openTab('Plan');

    expect(screen.getByRole('progressbar', { name: '0.0 of 11.0 km run' })).toBeOnTheScreen();
  });

  it("corrects this week's plan when a run is added to last week", async () => {
    await renderPlanTab({ arrange: (app) => setLocalTime(app, '2027-03-22T07:00') });
    await openTab('Home');
    await pressButton('New run');
    await pressButton(/^Add a past run/);

    await pickDate('Date', '2027-03-21T00:00');
    await enterText('Duration, hours', '1');
    await enterText('Distance', '10');
    await pressButton('Save run');
    await pressButton('Done');
    await openTab('Plan');

    expect(screen.getByRole('progressbar', { name: '0.0 of 11.0 km run' })).toBeOnTheScreen();
  });
});
