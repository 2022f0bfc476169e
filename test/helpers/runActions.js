// What a runner does on Home, Run Setup and Live Run of the rendered app.

import { screen, userEvent } from '@testing-library/react-native';

import { enterText, flushUpdates, pressButton, selectOption } from './userActions';

const HOLD_DURATION_MS = 1000;

export async function openFreeRunSetup() {
  await pressButton('New run');
  await pressButton(/^Free run/);
}

/** @param {'Speed'|'Incline'} label */
export async function typeSetting(label, text) {
  await pressButton(new RegExp(`^${label}:`));
  await enterText(label, text);
  await pressButton('Done');
}

export async function startFreeRun({ speedText = '10', inclineText = '0' } = {}) {
  await openFreeRunSetup();
  await typeSetting('Speed', speedText);
  await typeSetting('Incline', inclineText);
  await pressButton('Start');
}

export async function startOutdoorRun() {
  await openFreeRunSetup();
  await selectOption('Outdoor');
  await pressButton('Start');
}

export async function holdFinishButton() {
  const button = screen.getByRole('button', { name: 'Hold to finish' });
  await userEvent.longPress(button, { duration: HOLD_DURATION_MS });
  await flushUpdates();
}
