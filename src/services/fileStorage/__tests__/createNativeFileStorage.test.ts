import { Directory, File, Paths } from 'expo-file-system';

import { FileAccess } from '../../../../modules/file-access';
import { createNativeFileStorage } from '../createNativeFileStorage';

// jest-expo replaces the native part of expo-file-system with an in-memory file system.
jest.mock('../../../../modules/file-access', () => {
  const { EventEmitter } = jest.requireActual('expo');
  return {
    FileAccess: Object.assign(new EventEmitter(), {
      copyFile: jest.fn(),
      cancelCopy: jest.fn(),
      listDirectory: jest.fn(),
      readBytes: jest.fn(),
      appendBytes: jest.fn(),
      excludeFromBackup: jest.fn(),
    }),
  };
});

const STORAGE_URI = `${Paths.document.uri}storage`;
const ORIGINAL = { uri: 'content://a/1', name: '1.mp3', sizeBytes: 10, isTemporaryCopy: false };

let storage;

function createFile(uri) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write('abc');
  return uri;
}

function createTemporaryCopy() {
  const uri = createFile(`${Paths.cache.uri}100%25%20%231%3F.mp3`);
  return { uri, name: '100% #1?.mp3', sizeBytes: 3, isTemporaryCopy: true };
}

function createNativeError(code) {
  return Object.assign(new Error('Native failure'), { code });
}

beforeEach(() => {
  Object.values(FileAccess)
    .filter(jest.isMockFunction)
    .forEach((nativeFunction) => nativeFunction.mockReset());
  FileAccess.excludeFromBackup.mockResolvedValue();
  storage = createNativeFileStorage();
});

afterEach(() => {
  const storageDirectory = new Directory(STORAGE_URI);
  if (storageDirectory.exists) {
    storageDirectory.delete();
  }
});

test('the storage and database directories are excluded from backups at launch', () => {
  expect(FileAccess.excludeFromBackup.mock.calls).toEqual([
    [STORAGE_URI],
    [`${Paths.document.uri}SQLite`],
  ]);
});

describe('paths', () => {
  test.each([
    ['100% #1?.mp3', '100%25%20%231%3F.mp3'],
    ['%41.mp3', '%2541.mp3'],
    ['[a|b].mp3', '%5Ba%7Cb%5D.mp3'],
    ['課.mp3', '%E8%AA%B2.mp3'],
  ])('%s is encoded once', async (name, encodedName) => {
    expect(await storage.resolveUri(`media/${name}`)).toBe(`${STORAGE_URI}/media/${encodedName}`);
  });

  test.each(['../SQLite/app.db', 'media/../../x', '/x', 'file:///x', ''])(
    '"%s" is refused because it is not inside app storage',
    async (relativePath) => {
      await expect(storage.deleteFile(relativePath)).rejects.toMatchObject({ code: 'ioFailed' });
    },
  );
});

describe('copying an original', () => {
  test('the native module copies it into an existing directory', async () => {
    FileAccess.copyFile.mockResolvedValue(10);

    expect(await storage.copyFile(ORIGINAL, 'media/1.mp3')).toBe(10);
    expect(FileAccess.copyFile).toHaveBeenCalledWith(
      expect.any(Number),
      ORIGINAL.uri,
      `${STORAGE_URI}/media/1.mp3`,
    );
    expect(new Directory(STORAGE_URI, 'media').exists).toBe(true);
  });

  test('progress has only the bytes of this job and ends at the total', async () => {
    const onProgress = jest.fn();
    FileAccess.copyFile.mockImplementation(async (jobId) => {
      FileAccess.emit('onCopyProgress', { jobId: jobId + 1, copiedBytes: 7 });
      FileAccess.emit('onCopyProgress', { jobId, copiedBytes: 4 });
      return 10;
    });

    await storage.copyFile(ORIGINAL, 'media/1.mp3', { onProgress });

    expect(onProgress.mock.calls).toEqual([[4], [10]]);
  });

  test('a stream that ends before the reported size is rejected', async () => {
    FileAccess.copyFile.mockResolvedValue(9);

    await expect(storage.copyFile(ORIGINAL, 'media/1.mp3')).rejects.toMatchObject({
      code: 'sourceUnavailable',
    });
  });

  test.each([null, 0])('a provider that reports the size %s is accepted', async (sizeBytes) => {
    FileAccess.copyFile.mockResolvedValue(10);

    expect(await storage.copyFile({ ...ORIGINAL, sizeBytes }, 'media/1.mp3')).toBe(10);
  });

  test('a full disk is reported as outOfSpace', async () => {
    FileAccess.copyFile.mockRejectedValue(createNativeError('outOfSpace'));

    await expect(storage.copyFile(ORIGINAL, 'media/1.mp3')).rejects.toMatchObject({
      name: 'FileError',
      code: 'outOfSpace',
    });
  });

  test('an abort cancels the native job', async () => {
    const controller = new AbortController();
    FileAccess.copyFile.mockImplementation(
      () =>
        new Promise((_resolve, reject) => {
          FileAccess.cancelCopy.mockImplementation(() => reject(createNativeError('cancelled')));
        }),
    );
    const result = storage.copyFile(ORIGINAL, 'media/1.mp3', { signal: controller.signal });

    controller.abort();

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(FileAccess.cancelCopy).toHaveBeenCalledWith(FileAccess.copyFile.mock.calls[0][0]);
  });

  test('a signal that is already aborted starts no native job', async () => {
    const controller = new AbortController();
    controller.abort();

    const result = storage.copyFile(ORIGINAL, 'media/1.mp3', { signal: controller.signal });

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(FileAccess.copyFile).not.toHaveBeenCalled();
  });
});

describe('a temporary copy', () => {
  test('is moved instead of copied', async () => {
    const source = createTemporaryCopy();

    expect(await storage.copyFile(source, 'media/1.mp3')).toBe(3);
    expect(await new File(STORAGE_URI, 'media/1.mp3').text()).toBe('abc');
    expect(new File(source.uri).exists).toBe(false);
  });

  test('that the system has purged is unavailable', async () => {
    const source = createTemporaryCopy();
    new File(source.uri).delete();

    await expect(storage.copyFile(source, 'media/1.mp3')).rejects.toMatchObject({
      code: 'sourceUnavailable',
    });
  });

  test('is deleted when discarded', async () => {
    const source = createTemporaryCopy();

    await storage.discardTemporaryCopy(source);

    expect(new File(source.uri).exists).toBe(false);
  });
});

test('discarding an original leaves it in place', async () => {
  const original = { ...createTemporaryCopy(), isTemporaryCopy: false };

  await storage.discardTemporaryCopy(original);

  expect(new File(original.uri).exists).toBe(true);
});

test('moving a file creates the destination directory', async () => {
  createFile(`${STORAGE_URI}/staging/1.mp3`);

  await storage.moveFile('staging/1.mp3', 'media/1.mp3');

  expect(await new File(STORAGE_URI, 'media/1.mp3').text()).toBe('abc');
});

test('deleting a stored file removes it', async () => {
  const uri = createFile(`${STORAGE_URI}/media/1.mp3`);

  await storage.deleteFile('media/1.mp3');

  expect(new File(uri).exists).toBe(false);
});

test('deleting a file that does not exist succeeds', async () => {
  await expect(storage.deleteFile('media/1.mp3')).resolves.toBeUndefined();
});

test('a directory that does not exist has no files', async () => {
  expect(await storage.listFiles('media')).toEqual([]);
});

test('a listing has the relative path and size of each file, and no directory', async () => {
  createFile(`${STORAGE_URI}/media/1.mp3`);
  FileAccess.listDirectory.mockResolvedValue([
    { name: '1.mp3', isDirectory: false, sizeBytes: 3 },
    { name: 'nested', isDirectory: true, sizeBytes: null },
  ]);

  expect(await storage.listFiles('media')).toEqual([{ relativePath: 'media/1.mp3', sizeBytes: 3 }]);
});

test('a content URI is read by the native module', async () => {
  FileAccess.readBytes.mockResolvedValue(Uint8Array.of(1, 2));

  expect(await storage.readBytes(ORIGINAL.uri, 8, 4)).toEqual(Uint8Array.of(1, 2));
  expect(FileAccess.readBytes).toHaveBeenCalledWith(ORIGINAL.uri, 8, 4);
});

test('bytes are appended in an existing directory', async () => {
  await storage.appendBytes('media/1.mp3', Uint8Array.of(1));

  expect(FileAccess.appendBytes).toHaveBeenCalledWith(
    `${STORAGE_URI}/media/1.mp3`,
    Uint8Array.of(1),
  );
  expect(new Directory(STORAGE_URI, 'media').exists).toBe(true);
});
