import { createLibraryFixture, SUBTITLE_TEXT } from '../../../test-utils/createLibraryFixture';
import { createLinkedFixture } from '../../../test-utils/createLinkedFixture';
import { flushPromises } from '../../../test-utils/FakeClock';

describe('linking', () => {
  test('mirrors the media files and copies nothing', async () => {
    const app = await createLinkedFixture({
      '10.MP4': {},
      '2.mp3': {},
      '._2.mp3': {},
      'a.pdf': { text: '%PDF' },
      'Extra/1.mp3': {},
    });

    expect(app.describeTree()).toEqual(['Films/', '  Extra/', '    1', '  2', '  10']);
    expect(app.services.fileSystem.listStoredPaths()).toEqual([]);
  });

  test('probes only the files that are on the device', async () => {
    const app = await createLinkedFixture({ 'here.mp4': {}, 'cloud.mp4': { isDownloaded: false } });

    expect(app.getItem('here').durationMs).toBe(6000);
    expect(app.getItem('cloud')).toMatchObject({ durationMs: null, downloaded: false });
  });

  test('a directory is linked only once', async () => {
    const app = await createLinkedFixture();
    app.services.directoryAccess.nextDirectory = app.directory;

    await app.stores.links.getState().linkDirectory();

    expect(app.getItems()).toMatchObject([{ available: true }, { available: true }]);
    expect(app.getToastMessage()).toBe('This folder is already linked as “Films”.');
  });

  test('deleting the root releases its grant', async () => {
    const app = await createLinkedFixture();

    await app.deleteSelection({ folderIds: [app.rootId] });

    expect(app.services.directoryAccess.grants.size).toBe(0);
  });

  test('a renewed bookmark is stored', async () => {
    const app = await createLinkedFixture();
    app.services.directoryAccess.grants.set(app.directory.bookmark, {
      ...app.directory,
      bookmark: 'renewed',
    });

    await app.rescanFolder();

    expect(app.getFolder('Films').bookmark).toBe('renewed');
  });
});

describe('rescanning', () => {
  test('expanding the folder adds new files and marks missing ones unavailable', async () => {
    const app = await createLinkedFixture();
    app.stores.folderExpansion.getState().toggleFolder(app.rootId);
    app.addFile('Season 1/3.mp4');
    app.removeFile('Season 1/1.mp4');

    app.stores.folderExpansion.getState().toggleFolder(app.rootId);
    await flushPromises();

    expect(app.getItems().map((item) => [item.title, item.available])).toEqual([
      ['1', false],
      ['2', true],
      ['3', true],
    ]);
  });

  test('a deleted item stays deleted', async () => {
    const app = await createLinkedFixture();
    await app.deleteSelection({ itemIds: [app.getItem('1').id] });

    await app.rescanFolder();

    expect(app.getItem('1')).toBeUndefined();
  });

  test('an item deleted during the scan stays deleted', async () => {
    const app = await createLinkedFixture();

    await Promise.all([
      app.rescanFolder(),
      app.deleteSelection({ itemIds: [app.getItem('1').id] }),
    ]);

    expect(app.getItem('1')).toBeUndefined();
  });

  test('a deleted subfolder stays deleted when it gains a file', async () => {
    const app = await createLinkedFixture();
    await app.deleteSelection({ folderIds: [app.getFolder('Season 1').id] });
    app.addFile('Season 1/3.mp4');

    await app.rescanFolder();

    expect(app.describeTree()).toEqual(['Films/']);
  });

  test('a replaced file is segmented again when it opens', async () => {
    const app = await createLinkedFixture();
    await app.openItem(app.getItem('1').id);
    app.addFile('Season 1/1.mp4', { sizeBytes: 150, durationMs: 9000 });
    await app.rescanFolder();

    await app.openItem(app.getItem('1').id);

    expect(app.stores.segmentation.getState().sentences).toEqual([
      { startMs: 0, endMs: 9000, text: null },
    ]);
  });

  test('a replaced file is probed again', async () => {
    const app = await createLinkedFixture();
    app.addFile('Season 1/1.mp4', { sizeBytes: 150, durationMs: 9000 });

    await app.rescanFolder();

    expect(app.getItem('1').durationMs).toBe(9000);
  });
});

describe('a broken link', () => {
  test('is unavailable at the next launch and keeps its records', async () => {
    const app = await createLinkedFixture();
    app.breakLink();

    const nextLaunch = await createLibraryFixture(app.services);

    expect(nextLaunch.getFolder('Films').available).toBe(false);
    expect(nextLaunch.getItems().map((item) => item.available)).toEqual([false, false]);
  });

  test('recovers when its bookmark resolves again', async () => {
    const app = await createLinkedFixture();
    app.breakLink();
    await app.rescanFolder();
    app.services.directoryAccess.grants.set(app.directory.bookmark, app.directory);

    const nextLaunch = await createLibraryFixture(app.services);

    expect(
      [...nextLaunch.getFolders(), ...nextLaunch.getItems()].every((entity) => entity.available),
    ).toBe(true);
  });

  test.each([
    ['relative path', 'Season 1/1.mp4', 101],
    ['name and size', 'Archive/S01/1.mp4', 100],
  ])('relinks by %s and keeps sentences and progress', async (_title, path, sizeBytes) => {
    const app = await createLinkedFixture();
    const { id } = app.getItem('1');
    await app.openItem(id);
    await app.stores.library.getState().updateItem(id, { lastPositionMs: 2500 });
    app.breakLink();
    await app.rescanFolder();

    await app.relinkFolder({ [path]: { sizeBytes } });

    expect(app.getItem('1')).toMatchObject({
      id,
      fileUri: path,
      available: true,
      lastPositionMs: 2500,
      sentenceCount: 3,
    });
  });

  test('a relink to renamed directories leaves no old folder and no deleted item', async () => {
    const app = await createLinkedFixture();
    await app.deleteSelection({ itemIds: [app.getItem('1').id] });

    await app.relinkFolder({ 'S01/1.mp4': { sizeBytes: 100 }, 'S01/2.mp4': { sizeBytes: 200 } });

    expect(app.describeTree()).toEqual(['Films/', '  S01/', '    2']);
    expect(app.services.directoryAccess.grants.size).toBe(1);
  });

  test('declining a relink that matches nothing changes nothing', async () => {
    const app = await createLinkedFixture();
    const previousItems = app.getItems();

    const relink = app.relinkFolder({ 'other.mp3': {} });
    await flushPromises();
    app.stores.dialog.getState().closeDialog(false);
    await relink;

    expect(app.getItems()).toEqual(previousItems);
    expect([...app.services.directoryAccess.grants.keys()]).toEqual([app.directory.bookmark]);
  });
});

test('no operation writes to or deletes a linked original', async () => {
  const app = await createLinkedFixture({
    '1.mp3': {},
    '1.srt': { text: SUBTITLE_TEXT },
    'media/2.mp3': {},
  });
  const originals = new Map(app.services.fileSystem.files);
  const deleteFile = jest.spyOn(app.services.fileStorage, 'deleteFile');

  await app.stores.fileImport.getState().attachAllSubtitles();
  app.stores.fileImport.getState().closeSheet();
  await app.openItem(app.getItem('1').id);
  await app.stores.linkedCopy.getState().importLinkedCopy(app.getItem('1').id);
  const copyPath = app.getItem('1').fileUri;
  await app.deleteSelection({ itemIds: [app.getItem('2').id] });
  await app.deleteSelection({ folderIds: [app.rootId] });
  await createLibraryFixture(app.services);

  expect(app.services.fileSystem.files).toEqual(originals);
  expect(deleteFile.mock.calls).toEqual([[copyPath]]);
});
