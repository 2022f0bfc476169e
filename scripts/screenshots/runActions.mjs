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
