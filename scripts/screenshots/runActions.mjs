/** Opens Run Setup for today's workout, on a treadmill whatever the last run's mode. */
export async function openWorkoutSetup({ pressControl, waitForText }) {
  await pressControl('Start');
  await waitForText('Ready to run?');
  await pressControl('Treadmill');
}

export async function openFreeRunSetup({ pressControl, waitForText }) {
  await pressControl('New run');
  await pressControl('Free run');
  await waitForText('Ready to run?');
  await pressControl('Treadmill');
}

export async function startRun({ pressControl, waitForText }) {
  await pressControl('Start');
  await waitForText('Hold to finish');
}

/** Adds a run that started an hour ago, from Home, and returns to Home. */
export async function addPastRun({ enterText, pressControl, waitForText }, { minutes, distance }) {
  await pressControl('New run');
  await pressControl('Add a past run');
  await enterText('Duration, minutes', minutes);
  await enterText('Distance', distance);
  await pressControl('Save run');
  await waitForText('You added this run');
  await pressControl('Done');
}
