import { screen } from '@testing-library/react-native';

import { addPastRun } from '@test/helpers/addPastRun';
import { dumpTables } from '@test/helpers/databaseInspection';
import { deleteAllData } from '@test/helpers/deleteAllData';
import { startTreadmillRun } from '@test/helpers/recordRun';
import { renderOnboardedApp } from '@test/helpers/renderApp';
import { openTab, pressButton } from '@test/helpers/userActions';

let app;

beforeEach(async () => {
  app = await renderOnboardedApp({ arrange: addPastRun });
  await openTab('Settings');
});

describe('delete flow', () => {
  it('ignores a second confirmation within the double-tap interval', async () => {
    await pressButton('Delete all data');

    await pressButton('Continue');
    await app.advanceClock(0.5);
    await pressButton('Delete everything');

    expect(dumpTables(app.platform).Run).toHaveLength(1);
  });

  it('keeps the data when the second confirmation is cancelled', async () => {
    await pressButton('Delete all data');
    await pressButton('Continue');

    await pressButton('Cancel');

    expect(dumpTables(app.platform).Run).toHaveLength(1);
  });

  it('starts at the first confirmation again after a cancellation', async () => {
    await pressButton('Delete all data');
    await pressButton('Continue');
    await pressButton('Cancel');

    await pressButton('Delete all data');

    expect(screen.getByRole('heading', { name: 'Delete all data?' })).toBeOnTheScreen();
  });

  it('offers a backup first', async () => {
    await pressButton('Delete all data');
    await pressButton('Continue');

    await pressButton('Back up first');

    expect(screen.getByRole('heading', { name: 'Back up your data' })).toBeOnTheScreen();
  });

  it('warns about an unfinished run', async () => {
    await app.act(() => startTreadmillRun(app));

    await pressButton('Delete all data');

    expect(screen.getByText('Your run in progress will be deleted too.')).toBeOnTheScreen();
  });

  it('opens when the summary cannot be loaded', async () => {
    app.platform.database.setFailurePattern(/^SELECT/);

    await pressButton('Delete all data');

    expect(screen.getByRole('heading', { name: 'Delete all data?' })).toBeOnTheScreen();
  });

  it('says that nothing was deleted after a failure', async () => {
    app.platform.database.setWriteFailure(true);

    await deleteAllData(app);

    expect(screen.getByText(/^Nothing was deleted/)).toBeOnTheScreen();
  });

  it('logs no error when every tab is mounted and a run is unfinished', async () => {
    for (const tabName of ['Plan', 'Progress', 'Tools']) await openTab(tabName);
    await app.act(() => startTreadmillRun(app));

    await deleteAllData(app);

    expect(app.platform.logger.loggedErrors).toEqual([]);
  });
});
