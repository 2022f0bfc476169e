import { Mutex } from 'async-mutex';

import { migrateDatabase } from './migrations/migrateDatabase';
import { runInTransaction } from './runInTransaction';

/**
 * Serialises all access to one SQLite connection, because a transaction would otherwise absorb
 * unrelated statements that overlap it. The connection opens and migrates on first use, so the
 * screens, the location task and the widget need no start-up order. A failed open is retried by
 * the next call.
 *
 * `work` receives the connection. It must not call `read` or `write`: that would deadlock.
 *
 * @param {() => Promise<object>} openConnection Resolves to an object with expo-sqlite's execAsync,
 *   runAsync, getFirstAsync and getAllAsync.
 */
export function createDatabase(openConnection) {
  const mutex = new Mutex();
  let readyConnection = null;

  async function prepareConnection() {
    const connection = await openConnection();
    await migrateDatabase(connection);
    // After the version check, because switching to WAL modifies the file.
    await connection.execAsync(
      'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA busy_timeout = 5000;',
    );
    return connection;
  }

  function read(work) {
    return mutex.runExclusive(async () => {
      readyConnection ??= await prepareConnection();
      return work(readyConnection);
    });
  }

  function write(work) {
    return read((connection) => runInTransaction(connection, work));
  }

  return { read, write };
}
