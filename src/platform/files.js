import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

/**
 * @typedef {object} CacheFile
 * @property {string} uri For Expo's modules, which require a file URI.
 * @property {string} path For SQL: expo-sqlite opens its connections with URI file names off.
 *
 * @typedef {{ uri: string, name: string, sizeBytes?: number }} PickedFile
 */

const CACHE_DIRECTORY_NAME = 'backup';
const PRIVATE_COPY_NAME = 'restore.sqlite';

function getCacheDirectory() {
  return new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
}

async function clearCache() {
  const directory = getCacheDirectory();
  if (directory.exists) directory.delete();
}

/** @returns {CacheFile} The location of a file that the caller then writes. */
function createCacheFile(fileName) {
  const directory = getCacheDirectory();
  directory.create({ idempotent: true });
  const { uri } = new File(directory, fileName);
  return { uri, path: decodeURIComponent(new URL(uri).pathname) };
}

/** Clears the cache first, because SQLite would apply an earlier copy's journal to the new one. */
async function createPrivateCopyFile() {
  await clearCache();
  return createCacheFile(PRIVATE_COPY_NAME);
}

/** @returns {Promise<PickedFile|null>} Null when the user cancels. */
async function pickFile() {
  // The picker's own copying blocks Android's main thread, whatever the file's size.
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  if (canceled) return null;
  const [{ uri, name, size }] = assets;
  if (Platform.OS === 'android') return { uri, name, sizeBytes: size };

  // iOS has already made a temporary copy. It moves to the cache, where clearCache removes it.
  const privateCopy = await createPrivateCopyFile();
  await new File(uri).move(new File(privateCopy.uri));
  return { ...privateCopy, name, sizeBytes: size };
}

/** @returns {Promise<CacheFile>} A copy of pickedFile that the app may modify. */
async function copyToCache(pickedFile) {
  if (Platform.OS === 'ios') return pickedFile;
  const privateCopy = await createPrivateCopyFile();
  await new File(pickedFile.uri).copy(new File(privateCopy.uri));
  return privateCopy;
}

function readFirstBytes({ uri }, byteCount) {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

export const files = {
  createCacheFile,
  clearCache,
  pickFile,
  copyToCache,
  readFirstBytes,
  getSizeBytes: ({ uri }) => new File(uri).size ?? 0,
  shareFile: ({ uri }) => shareAsync(uri, { mimeType: 'application/octet-stream' }),
};
