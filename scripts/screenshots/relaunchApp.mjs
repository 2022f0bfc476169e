const SECONDS_PER_DAY = 86_400;

/** Executes `statements`, then relaunches the app dayCount days later and waits for Home. */
export async function relaunchApp({ callControl, waitForText }, { statements = [], dayCount = 0 }) {
  for (const sql of statements) await callControl('queryDatabase', sql);
  await callControl('restartApp', { downtimeSec: dayCount * SECONDS_PER_DAY });
  await waitForText('Calories burned');
}
