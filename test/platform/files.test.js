import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { files } from '@/platform/files';

// jest-expo backs expo-file-system with an in-memory file system under file:///mock/.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createPickerFile(text) {
  const file = new File(Paths.document, 'picked.sqlite');
  file.write(text);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: 'My backup.sqlite', size: text.length }],
  });
  return file;
}

async function pickAndCopyFile() {
  return files.copyToCache(await files.pickFile());
}

describe('cache', () => {
  it('gives a file an encoded URI and a decoded path', () => {
    expect(files.createCacheFile('my runs.sqlite')).toEqual({
      uri: 'file:///mock/cache/backup/my%20runs.sqlite',
      path: '/mock/cache/backup/my runs.sqlite',
    });
  });

  it('deletes its files', async () => {
    const file = new File(files.createCacheFile('runs.sqlite').uri);
    file.write('rows');

    await files.clearCache();

    expect(file.exists).toBe(false);
  });

  it('can be cleared when its directory is absent', async () => {
    await files.clearCache();

    await expect(files.clearCache()).resolves.toBeUndefined();
  });

  it('reads only the first bytes of a file', () => {
    const cacheFile = files.createCacheFile('runs.sqlite');
    new File(cacheFile.uri).write(new Uint8Array([1, 2, 3]));

    expect([...files.readFirstBytes(cacheFile, 2)]).toEqual([1, 2]);
  });
});

describe('shareFile', () => {
  it('passes the URI of the file to the share sheet', async () => {
    await files.shareFile(files.createCacheFile('runs.sqlite'));

    expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/backup/runs.sqlite', {
      mimeType: 'application/octet-stream',
    });
  });
});

describe('pickFile', () => {
  it("turns off the picker's copying", async () => {
    createPickerFile('rows');

    await files.pickFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: false });
  });

  it('resolves to the name and size of the file', async () => {
    createPickerFile('rows');

    expect(await files.pickFile()).toMatchObject({ name: 'My backup.sqlite', sizeBytes: 4 });
  });

  it('resolves to null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });
});

describe('copyToCache', () => {
  it('replaces the copy of an earlier file', async () => {
    createPickerFile('old rows');
    await pickAndCopyFile();
    createPickerFile('new rows');

    const { path } = await pickAndCopyFile();

    expect(new File(`file://${path}`).textSync()).toBe('new rows');
  });

  it("keeps the user's file on Android, and removes the picker's temporary copy on iOS", async () => {
    const { uri } = createPickerFile('rows');

    await pickAndCopyFile();

    expect(new File(uri).exists).toBe(Platform.select({ android: true, ios: false }));
  });
});
