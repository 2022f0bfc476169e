import { screen } from '@testing-library/react-native';

import { renderFitnessStep } from '@test/helpers/onboardingActions';
import { enterText, pressButton, selectOption } from '@test/helpers/userActions';

describe('fresh install', () => {
  it('opens Home on the first week, with no runs, after onboarding for a sub-4:00 marathon', async () => {
    await renderFitnessStep();

    await enterText('Longest run without a break', '30');
    await selectOption('3');
    await pressButton('Continue');
    await selectOption('Run a race');
    await selectOption('Marathon');
    await selectOption('Sub-4:00');
    await pressButton('Build my plan');

    expect(screen.getByRole('heading', { name: 'Week 1' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^This week: 0.0 of 15.0 km/ })).toBeOnTheScreen();
    expect(screen.getByText('No runs yet')).toBeOnTheScreen();
  });
});
