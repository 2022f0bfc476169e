import { Mutex } from 'async-mutex';

import { migrateDatabase } from './migrations/migrateDatabase';
import { runInTransaction } from './runInTransaction';

/**
 * Serialises all access to one SQLite connection, because a transaction would otherwise absorb
 * unrelated statements that overlap it. The connection opens and migrates on first use, so the
 * screens, the location task and the widget need no start-up order. A failed open or migration is
 * retried by the next call.
 *
 * `work` receives the connection. It must not call a function of this object: that would deadlock.
 *
 * @param {() => Promise<object>} openConnection Resolves to an object with expo-sqlite's execAsync,
 *   runAsync, getFirstAsync and getAllAsync.
 */
export function createDatabase(openConnection) {
  const mutex = new Mutex();
  let connection = null;
  let isPrepared = false;

  async function prepareConnection() {
    connection ??= await openConnection();
    await migrateDatabase(connection);
    // After the version check, because switching to WAL modifies the file.
    await connection.execAsync(
      'PRAGMA main.journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA busy_timeout = 5000;',
    );
    isPrepared = true;
  }

  function read(work) {
    return mutex.runExclusive(async () => {
      if (!isPrepared) await prepareConnection();
      return work(connection);
    });
  }

  function write(work) {
    return read(() => runInTransaction(connection, work));
  }

  /**
   * For replacing whole tables. With foreign keys on, DELETE visits every row and keeps a statement
   * journal as large as the table, which expo-sqlite's build of SQLite holds in memory.
   */
  function writeWithoutForeignKeys(work) {
    return read(async () => {
      // The next call prepares the connection again, which turns foreign keys back on.
      isPrepared = false;
      await connection.execAsync('PRAGMA foreign_keys = OFF');
      return runInTransaction(connection, work);
    });
  }

  return { read, write, writeWithoutForeignKeys };
}
