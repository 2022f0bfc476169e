import { openDatabaseAsync } from 'expo-sqlite';

import { database } from '@/platform/database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

describe('database', () => {
  it("opens the app's database with a native handle of its own", async () => {
    await database.openConnection();

    expect(openDatabaseAsync).toHaveBeenLastCalledWith('treadline.db', { useNewConnection: true });
  });

  it('opens a cached file by its name and the URI of its directory', async () => {
    await database.openFile({ uri: 'file:///app%20cache/backup/restore.sqlite' });

    expect(openDatabaseAsync).toHaveBeenLastCalledWith(
      'restore.sqlite',
      { useNewConnection: true },
      'file:///app%20cache/backup',
    );
  });
});
