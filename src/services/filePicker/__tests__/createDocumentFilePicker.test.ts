import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { createDocumentFilePicker } from '../createDocumentFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const ASSET = { uri: 'content://documents/1', name: 'Lesson 1.mp3', size: 2048 };

function pickAssets(assets) {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return createDocumentFilePicker().pickFiles({ multiple: true });
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('the picker has no type filter and neither copies nor encodes the files', async () => {
  await pickAssets([ASSET]);

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: '*/*',
    multiple: true,
    copyToCacheDirectory: false,
    base64: false,
  });
});

test('a file picked on Android is an original', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await pickAssets([ASSET])).toEqual([
    { uri: ASSET.uri, name: 'Lesson 1.mp3', sizeBytes: 2048, isTemporaryCopy: false },
  ]);
});

test('a file picked on iOS is a temporary copy', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(await pickAssets([ASSET])).toMatchObject([{ isTemporaryCopy: true }]);
});

test('a size that the provider does not report is null', async () => {
  expect(await pickAssets([{ ...ASSET, size: undefined }])).toMatchObject([{ sizeBytes: null }]);
});

test('cancelling the picker yields no files', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createDocumentFilePicker().pickFiles({ multiple: false })).toEqual([]);
});
