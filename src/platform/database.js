import { Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'treadline.db';

// Without useNewConnection, opens share a native handle, and on Android the garbage collection of
// one wrapper closes it for the others.
const OPEN_OPTIONS = { useNewConnection: true };

export const database = {
  openConnection: () => openDatabaseAsync(DATABASE_NAME, OPEN_OPTIONS),
  /** Opens a CacheFile of the files adapter. The caller closes the connection. */
  openFile: ({ uri }) => openDatabaseAsync(Paths.basename(uri), OPEN_OPTIONS, Paths.dirname(uri)),
};
