import { screen } from '@testing-library/react-native';

import { renderApp, renderOnboardedApp } from '@test/helpers/renderApp';
import { createTestPlatform } from '@test/helpers/testServices';
import { openTab, pressButton } from '@test/helpers/userActions';

function failStatement() {
  throw new Error('disk I/O error');
}

async function createPlatformWithNewerSchema() {
  const platform = await createTestPlatform();
  platform.database.queryRows('PRAGMA user_version = 999');
  return platform;
}

describe('launch', () => {
  it('selects the Home tab for an onboarded user', async () => {
    await renderOnboardedApp();

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('selects the pressed tab', async () => {
    await renderOnboardedApp();

    await openTab('Tools');

    expect(screen.getByRole('tab', { name: 'Tools' })).toBeSelected();
  });

  it('asks for an update when the schema version is newer than the app', async () => {
    const platform = await createPlatformWithNewerSchema();

    await renderApp(platform);

    expect(screen.getByRole('heading', { name: 'Update Treadline' })).toBeOnTheScreen();
  });

  it('shows an error screen when the file is not a database', async () => {
    const platform = await createTestPlatform({ databaseBytes: new Uint8Array(4096).fill(7) });

    await renderApp(platform);

    expect(screen.getByRole('heading', { name: "Couldn't open your data" })).toBeOnTheScreen();
  });

  it('opens the stored data when Retry follows a transient failure', async () => {
    const app = await renderOnboardedApp();
    app.platform.database.setStatementListener(failStatement);
    await app.restart();
    app.platform.database.setStatementListener(null);

    await pressButton('Retry');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
