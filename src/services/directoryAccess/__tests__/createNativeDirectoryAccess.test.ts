import { FileAccess } from '../../../../modules/file-access';
import { createNativeDirectoryAccess } from '../createNativeDirectoryAccess';

jest.mock('../../../../modules/file-access', () => ({
  FileAccess: {
    pickDirectory: jest.fn(),
    resolveBookmark: jest.fn(),
    releaseBookmark: jest.fn(),
    listDirectory: jest.fn(),
    downloadFile: jest.fn(),
  },
}));

const directoryAccess = createNativeDirectoryAccess();

test('cancelling the picker resolves to null', async () => {
  FileAccess.pickDirectory.mockResolvedValue(null);

  expect(await directoryAccess.pickDirectory()).toBeNull();
});

test('resolving a stale bookmark yields the renewed one', async () => {
  const directory = { name: 'Films', uri: 'file:///Films/', bookmark: 'renewed' };
  FileAccess.resolveBookmark.mockResolvedValue(directory);

  expect(await directoryAccess.resolveBookmark('stale')).toEqual(directory);
});

test('releasing a bookmark releases its native grant', async () => {
  await directoryAccess.releaseBookmark('bookmark');

  expect(FileAccess.releaseBookmark).toHaveBeenCalledWith('bookmark');
});

test.each(['listDirectory', 'downloadFile'])('%s passes an encoded URI unchanged', async (name) => {
  const uri = 'content://provider/tree/primary%3AA/document/primary%3AA%2F100%25%20%231%3F';

  await directoryAccess[name](uri);

  expect(FileAccess[name]).toHaveBeenCalledWith(uri);
});

test.each(Object.keys(directoryAccess))('%s rejects with a FileError', async (name) => {
  FileAccess[name].mockRejectedValueOnce(Object.assign(new Error(), { code: 'sourceUnavailable' }));

  await expect(directoryAccess[name]('argument')).rejects.toMatchObject({
    name: 'FileError',
    code: 'sourceUnavailable',
  });
});
