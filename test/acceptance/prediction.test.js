import { screen } from '@testing-library/react-native';

import { record5kTest, trainUntilTestWeek } from '@test/helpers/goalScenarios';
import { HALF_MARATHON_GOAL } from '@test/helpers/onboardingAnswers';
import { TWENTY_KM_FITNESS } from '@test/helpers/planScenarios';
import { renderOnboardedApp } from '@test/helpers/renderApp';
import { enterText, pressButton } from '@test/helpers/userActions';

async function log5kRun(minutesText) {
  await pressButton('New run');
  await pressButton('Add a past run');
  await enterText('Duration, minutes', minutesText);
  await enterText('Distance', '5');
  await pressButton('Save run');
  await pressButton('Done');
}

describe('prediction', () => {
  it('predicts a half of 1:55:00 from 5 km in 25:00', async () => {
    await renderOnboardedApp({ goal: HALF_MARATHON_GOAL });

    await log5kRun('25');

    expect(screen.getByRole('button', { name: /Predicted half/ })).toHaveTextContent(/1:55:00/);
  });

  it('predicts the published 3:31:00 and 1:41:12 from 5 km in 22:00', async () => {
    await renderOnboardedApp();

    await log5kRun('22');

    expect(screen.getByText('3:31:00')).toBeOnTheScreen();
    expect(screen.getByText(/^Half 1:41:12/)).toBeOnTheScreen();
  });

  it('predicts from the fastest 5 km of a 5K test', async () => {
    await renderOnboardedApp({
      fitness: TWENTY_KM_FITNESS,
      async arrange(app) {
        await trainUntilTestWeek(app);
        await record5kTest(app);
      },
    });

    expect(screen.getByText('Half 1:55:00 · from your 5K test on 19 April')).toBeOnTheScreen();
  });
});
