import { FileError } from '../../../services/fileStorage/FileStorage';
import { createLibraryFixture } from '../../../test-utils/createLibraryFixture';
import { flushPromises } from '../../../test-utils/FakeClock';

const neverSettle = () => new Promise(() => {});
const getRecordedPaths = (app) =>
  app
    .getItems()
    .map((item) => item.fileUri)
    .sort();
const getStoredPaths = (app) => app.services.fileSystem.listStoredPaths().sort();

/** Lets `callCount` calls of the service methods below pass, then replaces the next one. */
function injectFault({ fileStorage, audioAnalyzer, database }, callCount, fault) {
  const injection = { hasFired: false };
  const methods = [
    ...['copyFile', 'resolveUri', 'moveFile', 'deleteFile', 'discardTemporaryCopy'].map((name) => [
      fileStorage,
      name,
    ]),
    [audioAnalyzer, 'probeMedia'],
    [database, 'runStatement'],
    [database, 'executeScript'],
  ];
  let remainingCount = callCount;
  for (const [service, name] of methods) {
    const original = service[name];
    jest.spyOn(service, name).mockImplementation((...parameters) => {
      if (remainingCount-- !== 0) return original(...parameters);
      injection.hasFired = true;
      return fault();
    });
  }
  return injection;
}

async function relaunchApp({ services }) {
  jest.restoreAllMocks();
  // SQLite discards the open transaction of a process that ended.
  await services.database.executeScript('ROLLBACK').catch(() => undefined);
  return createLibraryFixture(services);
}

const OPERATIONS = {
  import: (app) => app.importDirectory('New', { 'Unit/new.mp3': {} }),
  delete: (app) =>
    app.stores.organizer.getState().deleteSelection({ folderIds: [app.getFolder('Old').id] }),
  'linked copy': (app) => app.stores.linkedCopy.getState().importLinkedCopy(app.getItem('film').id),
};
const FAULTS = {
  'a full disk': () => Promise.reject(new FileError('outOfSpace', 'ENOSPC')),
  'a missing source': () => Promise.reject(new FileError('sourceUnavailable', 'ENOENT')),
  'a killed process': neverSettle,
};

describe.each(Object.keys(OPERATIONS))('%s', (operationName) => {
  test.each(Object.keys(FAULTS))(
    'keeps rows and files consistent after %s at any step',
    async (faultName) => {
      let callCount = 0;
      for (let hasFired = true; hasFired; callCount++) {
        const app = await createLibraryFixture();
        app.services.audioAnalyzer.decodeGate.pause();
        await app.importDirectory('Old', { '1.mp3': {}, '2.mp3': {} });
        await app.linkDirectory('Films', { 'film.mp4': {} });
        jest.spyOn(console, 'warn').mockImplementation(() => {});
        const injection = injectFault(app.services, callCount, FAULTS[faultName]);

        void OPERATIONS[operationName](app);
        await flushPromises();
        hasFired = injection.hasFired;

        const nextLaunch = await relaunchApp(app);
        const localPaths = getRecordedPaths(nextLaunch).filter((path) => path !== 'film.mp4');
        expect(getStoredPaths(nextLaunch)).toEqual(localPaths);
      }
      expect(callCount).toBeGreaterThan(5);
    },
    60_000,
  );
});

test.each(['outOfSpace', 'sourceUnavailable'])(
  'a copy that fails with %s gives that reason',
  async (code) => {
    const app = await createLibraryFixture();
    jest
      .spyOn(app.services.fileStorage, 'copyFile')
      .mockRejectedValueOnce(new FileError(code, 'Copy failed'));

    await app.importFiles({ 'a.mp3': {} });

    expect(app.getEntries()).toMatchObject([{ status: 'rejected', reason: code }]);
  },
);

test('a copy with fewer bytes than its source is rejected', async () => {
  const app = await createLibraryFixture();
  const [file] = app.createFiles({ 'a.mp3': { sizeBytes: 10 } });

  await app.stores.fileImport.getState().importFiles([{ ...file, sizeBytes: 20 }]);

  expect(app.getEntries()).toMatchObject([{ status: 'rejected', reason: 'sourceUnavailable' }]);
  expect(getStoredPaths(app)).toEqual([]);
});

test('a failed insert rejects the file and removes its copy', async () => {
  const app = await createLibraryFixture();
  jest.spyOn(app.services.database, 'runStatement').mockRejectedValueOnce(new Error('disk full'));

  await app.importFiles({ 'a.mp3': {} });

  expect(app.getEntries()).toMatchObject([{ status: 'rejected', reason: 'saveFailed' }]);
  expect(getStoredPaths(app)).toEqual([]);
});

test('a cancellation just after the rename leaves no file and no row', async () => {
  const app = await createLibraryFixture();
  const { moveFile } = app.services.fileStorage;
  app.services.fileStorage.moveFile = async (sourcePath, destinationPath) => {
    await moveFile(sourcePath, destinationPath);
    app.stores.fileImport.getState().cancelAllEntries();
  };

  await app.importFiles({ 'a.mp3': {} });

  expect([...getStoredPaths(app), ...app.describeTree()]).toEqual([]);
});

test('a process killed during the copy leaves a partial file that the next launch removes', async () => {
  const app = await createLibraryFixture();
  app.services.fileStorage.copyGate.pause();
  void app.importFiles({ 'a.mp3': {} });
  await flushPromises();
  expect(getStoredPaths(app)).toHaveLength(1);

  expect(getStoredPaths(await relaunchApp(app))).toEqual([]);
});

test('deleting the destination during an import cancels the rest', async () => {
  const app = await createLibraryFixture();
  const folderId = await app.stores.organizer.getState().createFolder('French', null);
  app.services.fileStorage.copyGate.pause();
  const completion = app.importFiles({ '1.mp3': {}, '2.mp3': {} }, folderId);
  await flushPromises();

  await app.stores.organizer.getState().deleteSelection({ folderIds: [folderId] });
  app.services.fileStorage.copyGate.resume();
  await completion;

  expect(app.getEntries().map((entry) => entry.status)).toEqual(['cancelled', 'cancelled']);
  expect([...getStoredPaths(app), ...app.describeTree()]).toEqual([]);
});

test("an item opens after the app's container path has changed", async () => {
  const app = await createLibraryFixture();
  await app.importFiles({ 'a.mp3': {} });

  app.services.fileSystem.moveContainer('file:///container-2/');

  const nextLaunch = await relaunchApp(app);
  const item = nextLaunch.getItem('a');
  expect(await nextLaunch.openItem(item.id)).toEqual({
    status: 'ready',
    uri: `file:///container-2/${item.fileUri}`,
  });
});

test('a local item whose file is gone opens as unavailable', async () => {
  const app = await createLibraryFixture();
  await app.importFiles({ 'a.mp3': {} });

  await app.services.fileStorage.deleteFile(app.getItem('a').fileUri);

  expect(await app.openItem(app.getItem('a').id)).toEqual({ status: 'unavailable' });
});
