import { screen } from '@testing-library/react-native';

import { WEIGHT_GOAL } from '@test/helpers/onboardingAnswers';
import { setLocalTime } from '@test/helpers/planScenarios';
import { renderOnboardedApp } from '@test/helpers/renderApp';
import { enterText, pickDate, pressButton } from '@test/helpers/userActions';

/** Opens the sheet from Home on 18 March, with 70 kg logged on 15 March and 96 kg on 17 March. */
async function openSheet({ units } = {}) {
  const app = await renderOnboardedApp({
    units,
    goal: WEIGHT_GOAL,
    async arrange({ platform, services }) {
      setLocalTime({ platform }, '2027-03-18T07:00');
      await services.goal.logWeight({ localDate: '2027-03-17', weightKg: 96 });
    },
  });
  await pressButton('Log weight');
  return app;
}

async function saveWeight(text) {
  await enterText('Weight', text);
  await pressButton('Save');
}

async function listWeightsKg({ services }) {
  const { weighIns } = await services.goal.getWeightHistory();
  return weighIns.map((weighIn) => weighIn.weightKg);
}

describe('WeighInSheet', () => {
  it('shows a weight typed with a decimal comma on Home', async () => {
    await openSheet();

    await saveWeight(' 69,4 ');

    expect(screen.getByText('69.4 kg')).toBeOnTheScreen();
  });

  it('stores pounds as kilograms', async () => {
    const app = await openSheet({ units: 'mi' });

    await saveWeight('150');

    expect(await listWeightsKg(app)).toEqual([70, 96, expect.closeTo(68.04)]);
  });

  it('stores an unedited weight in pounds without a rounding error', async () => {
    const app = await openSheet({ units: 'mi' });

    await pressButton('Save');

    expect(await listWeightsKg(app)).toEqual([70, 96, 96]);
  });

  it('names the limits for a weight outside them', async () => {
    await openSheet();

    await saveWeight('694');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a weight from 30 to 300 kg');
  });

  it.each([
    ['191', '95 kg more than on 17 March.'],
    ['95,5', '0.5 kg less than on 17 March.'],
  ])('compares "%s" with the latest weigh-in', async (text, expectedHint) => {
    await openSheet();

    await enterText('Weight', text);

    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });

  it('refuses a future date', async () => {
    await openSheet();
    await pickDate('Date', '2027-03-19T00:00');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose today or an earlier date');
  });

  it('keeps the typed weight when saving fails', async () => {
    const app = await openSheet();
    app.platform.database.setWriteFailure(true);

    await saveWeight('69.4');

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('69.4');
  });

  it('says which weight a chosen date would replace', async () => {
    await openSheet();

    await pickDate('Date', '2027-03-17T00:00');

    expect(screen.getByText("Saving replaces that day's 96.0 kg.")).toBeOnTheScreen();
  });

  it("corrects an earlier date's weight", async () => {
    const app = await openSheet();
    await pickDate('Date', '2027-03-17T00:00');

    await saveWeight('69');

    expect(await listWeightsKg(app)).toEqual([70, 69]);
  });

  it.each([
    ['Delete', [70]],
    ['Keep', [70, 96]],
  ])('answering a deletion with %s leaves %j', async (answer, expected) => {
    const app = await openSheet();
    await pressButton('Delete the weigh-in of 17 March');

    await pressButton(answer);

    expect(await listWeightsKg(app)).toEqual(expected);
  });

  it('prefills the previous weight once the latest is deleted', async () => {
    await openSheet();
    await pressButton('Delete the weigh-in of 17 March');

    await pressButton('Delete');

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('70');
  });

  it('keeps the typed weight when a weigh-in is deleted', async () => {
    await openSheet();
    await enterText('Weight', '69.4');
    await pressButton('Delete the weigh-in of 17 March');

    await pressButton('Delete');

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('69.4');
  });
});
