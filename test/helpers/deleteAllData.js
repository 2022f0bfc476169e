import { openTab, pressButton } from './userActions';

/** Deletes all data through Settings. `app` is a result of renderApp. */
export async function deleteAllData(app) {
  await openTab('Settings');
  await pressButton('Delete all data');
  await pressButton('Continue');
  // The second confirmation ignores a press that follows the first at once.
  await app.advanceClock(1);
  await pressButton('Delete everything');
}
