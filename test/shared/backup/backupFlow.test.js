import { fireEvent, screen } from '@testing-library/react-native';

import { addPastRun } from '@test/helpers/addPastRun';
import { renderOnboardedApp } from '@test/helpers/renderApp';
import { openTab, pressButton } from '@test/helpers/userActions';

let app;

beforeEach(async () => {
  app = await renderOnboardedApp({ units: 'mi', arrange: addPastRun });
  await openTab('Settings');
  await pressButton('Back up to a file');
});

describe('backup flow', () => {
  it("shows the total distance in the user's units", () => {
    expect(screen.getByLabelText('mi: 3')).toBeOnTheScreen();
  });

  it('shows progress while the file is written', async () => {
    app.platform.database.setBreakpoint('VACUUM INTO');

    await pressButton('Save or send the file');

    expect(screen.getByRole('progressbar', { name: 'Making your backup' })).toBeOnTheScreen();
  });

  it('shares one file on a double tap', async () => {
    const button = screen.getByRole('button', { name: 'Save or send the file' });

    await app.act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(app.platform.files.sharedFiles).toHaveLength(1);
  });

  it('returns to Settings after the share sheet', async () => {
    await pressButton('Save or send the file');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('shares the file when Retry follows a failure', async () => {
    app.platform.database.setWriteFailure(true);
    await pressButton('Save or send the file');
    app.platform.database.setWriteFailure(false);

    await pressButton('Retry');

    expect(app.platform.files.sharedFiles).toHaveLength(1);
  });
});
