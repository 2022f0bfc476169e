import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'treadline.db';

export const database = {
  // Without useNewConnection, opens share a native handle, and on Android the garbage collection of
  // one wrapper closes it for the others.
  openConnection: () => openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }),
};
