import { selectRows } from './sqlJsConnection';

/**
 * A cache directory, a share sheet and a document picker. sql.js exposes its in-memory file system
 * only through Database objects, so each cached file is one.
 */
export function createFakeFiles(sqlJs) {
  const sharedFiles = [];
  let cachedFiles = [];
  let pickerResult = null;

  function createCacheFile(name, initialBytes) {
    const sqlDatabase = new sqlJs.Database(initialBytes);
    const [{ file: path }] = selectRows(sqlDatabase, 'PRAGMA database_list');
    // export() rejects a file that is not a valid database.
    const file = { name, path, sqlDatabase, getBytes: () => initialBytes ?? sqlDatabase.export() };
    cachedFiles.push(file);
    return file;
  }

  async function clearCache() {
    cachedFiles.forEach(({ sqlDatabase }) => sqlDatabase.close());
    cachedFiles = [];
  }

  return {
    createCacheFile,
    clearCache,
    pickFile: async () => pickerResult,
    async copyToCache({ name, loadBytes }) {
      await clearCache();
      return createCacheFile(name, await loadBytes());
    },
    readFirstBytes: (file, byteCount) => file.getBytes().subarray(0, byteCount),
    getSizeBytes: (file) => file.getBytes().length,
    async shareFile(file) {
      sharedFiles.push({ name: file.name, bytes: file.getBytes() });
    },

    sharedFiles,
    getCachedFileNames: () => cachedFiles.map(({ name }) => name),
    /** Sets the file that the user picks. Until then, the user cancels the picker. */
    setPickedFile({ name = 'backup.sqlite', bytes, sizeBytes = bytes.length }) {
      pickerResult = { name, sizeBytes, loadBytes: async () => bytes };
    },
  };
}
