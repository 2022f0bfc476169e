import { act, screen } from '@testing-library/react-native';
import { BackHandler, ScrollView, View } from 'react-native';

import {
  enterBody,
  renderBodyStep,
  renderFitnessStep,
  renderGoalStep,
} from '@test/helpers/onboardingActions';
import { enterText, pressButton, selectOption } from '@test/helpers/userActions';

/** Returns a function that calls the back handlers as Android does: the latest one first. */
function spyOnHardwareBack() {
  const { mock } = jest.spyOn(BackHandler, 'addEventListener');
  return () => act(async () => mock.calls.findLast(([, handleBackPress]) => handleBackPress()));
}

async function switchToMilesFromBodyStep() {
  await pressButton('Back');
  await selectOption('Miles · lb');
  await pressButton('Get started');
}

describe('validation', () => {
  it('shows a message for each blank body field', async () => {
    await renderBodyStep();

    await pressButton('Continue');

    expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
      'Enter a weight from 30 to 300 kg',
      'Enter a height from 91 cm to 244 cm',
      'Enter a year from 1917 to 2014',
      "Choose one, or Other if you'd rather not say",
    ]);
  });

  it('requires the runs per week but not the 5K time', async () => {
    await renderFitnessStep();
    await enterText('Longest run without a break', '30');

    await pressButton('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a number. 0 is fine');
  });

  it('removes a message once its field is corrected', async () => {
    await renderBodyStep();
    await enterBody({ weight: '7' });
    await pressButton('Continue');

    await enterText('Weight', '70');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('scrolls to the invalid field', async () => {
    await renderBodyStep();
    await enterBody({ weight: '7' });
    View.prototype.measureLayout.mockImplementationOnce((parent, onMeasure) => onMeasure(0, 112));

    await pressButton('Continue');

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 100, animated: false });
  });
});

describe('fitness step', () => {
  it('announces walk-runs for a longest run under 10 minutes', async () => {
    await renderFitnessStep();

    await enterText('Longest run without a break', '9');

    expect(screen.getByText("You'll start with walk-runs")).toBeOnTheScreen();
  });

  it('does not announce walk-runs for a longest run of 10 minutes', async () => {
    await renderFitnessStep();

    await enterText('Longest run without a break', '10');

    expect(screen.queryByText("You'll start with walk-runs")).not.toBeOnTheScreen();
  });
});

describe('going back', () => {
  it("returns to the previous step and its text on Android's back button", async () => {
    const pressHardwareBack = spyOnHardwareBack();
    await renderFitnessStep({ weight: '93,5' });

    await pressHardwareBack();

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('93,5');
  });

  it('keeps the text of the step that was left', async () => {
    await renderGoalStep();
    await selectOption('Lose weight');
    await enterText('Weight to lose', '4');

    await pressButton('Back');
    await pressButton('Continue');

    expect(screen.getByLabelText('Weight to lose')).toHaveDisplayValue('4');
  });

  it('removes a message about the loss after the weight is corrected', async () => {
    await renderGoalStep({ weight: '60' });
    await selectOption('Lose weight');
    await enterText('Weight to lose', '8');
    await pressButton('Back');
    await pressButton('Back');

    await enterText('Weight', '90');
    await pressButton('Continue');
    await pressButton('Continue');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('changing units', () => {
  it('converts the typed weight and height', async () => {
    await renderBodyStep();
    await enterBody();

    await switchToMilesFromBodyStep();

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('154.3');
    expect(screen.getByLabelText('Height, feet')).toHaveDisplayValue('5');
    expect(screen.getByLabelText('Height, inches')).toHaveDisplayValue('9');
  });

  it('converts the typed weight loss', async () => {
    await renderGoalStep();
    await selectOption('Lose weight');
    await enterText('Weight to lose', '4');
    await pressButton('Back');
    await pressButton('Back');

    await switchToMilesFromBodyStep();
    await pressButton('Continue');
    await pressButton('Continue');

    expect(screen.getByLabelText('Weight to lose')).toHaveDisplayValue('8.8');
  });

  it('states the limits in the new units', async () => {
    await renderBodyStep();
    await enterBody({ weight: '' });
    await pressButton('Continue');

    await switchToMilesFromBodyStep();
    await pressButton('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a weight from 66.1 to 661.4 lb');
  });
});
