import { summarizeDeletion } from '../../../domain/library/planDeletion';
import { createLibraryFixture } from '../../../test-utils/createLibraryFixture';

async function createFixture() {
  const app = await createLibraryFixture();
  await app.importDirectory('French', { 'Unit/1.mp3': {}, 'Unit/2.mp3': {}, 'Unit/3.mp3': {} });
  await app.linkDirectory('Films', { 'Series/a.mp4': {}, 'Series/b.mp4': {} });
  return {
    ...app,
    ...app.stores.organizer.getState(),
    getItemIds: (...titles) => titles.map((title) => app.getItem(title).id),
    getFolderId: (name) => app.getFolder(name).id,
  };
}

test.each([
  ['  A  ', 'A'],
  ['🎧'.repeat(80), '🎧'.repeat(80)],
])('the folder name "%s" is saved trimmed', async (name, expectedName) => {
  const app = await createFixture();

  const folderId = await app.createFolder(name, app.getFolderId('French'));

  expect(app.stores.library.getState().folders[folderId].name).toBe(expectedName);
});

test.each([
  ['   ', 'Enter a name.'],
  ['x'.repeat(81), 'Use 80 characters or fewer.'],
])('the folder name "%s" is refused', async (name, message) => {
  const app = await createFixture();

  expect(await app.renameFolder(app.getFolderId('French'), name)).toBe(false);
  expect(app.getToastMessage()).toBe(message);
});

test('renames, moves and a reorder persist across a launch', async () => {
  const app = await createFixture();

  await app.reorderItems(app.getFolderId('Unit'), app.getItemIds('3', '2', '1'));
  await app.moveItems(app.getItemIds('1', '3'), app.getFolderId('French'));
  await app.moveFolder(app.getFolderId('Films'), app.getFolderId('French'));
  await app.renameItem(app.getItem('2').id, 'Two');
  await app.renameFolder(app.getFolderId('Unit'), 'Unité');

  expect((await createLibraryFixture(app.services)).describeTree()).toEqual([
    'French/',
    '  Unité/',
    '    Two',
    '  Films/',
    '    Series/',
    '      a',
    '      b',
    '  3',
    '  1',
  ]);
});

test.each([
  ['into itself', 'French', 'French'],
  ['into its own descendant', 'French', 'Unit'],
  ['into a linked folder', 'French', 'Films'],
  ['out of its linked root', 'Series', 'French'],
])('a folder cannot move %s', async (_title, name, parentName) => {
  const app = await createFixture();

  expect(await app.moveFolder(app.getFolderId(name), app.getFolderId(parentName))).toBe(false);
});

test('two overlapping moves cannot form a cycle', async () => {
  const app = await createFixture();
  const frenchId = app.getFolderId('French');
  const germanId = await app.createFolder('German', null);

  const results = await Promise.all([
    app.moveFolder(frenchId, germanId),
    app.moveFolder(germanId, frenchId),
  ]);

  expect(results).toEqual([true, false]);
});

test('a linked item does not move out of its folder', async () => {
  const app = await createFixture();

  await app.moveItems(app.getItemIds('a', '1'), app.getFolderId('French'));

  expect(app.getItem('a').folderId).toBe(app.getFolderId('Series'));
});

test('linked items keep a custom order through a rescan', async () => {
  const app = await createFixture();

  await app.reorderItems(app.getFolderId('Series'), app.getItemIds('b', 'a'));
  await app.stores.links.getState().rescanFolder(app.getFolderId('Films'));

  expect(app.describeTree().slice(-2)).toEqual(['    b', '    a']);
});

test('a reorder keeps the items that it does not list', async () => {
  const app = await createFixture();

  await app.reorderItems(app.getFolderId('Unit'), [...app.getItemIds('3'), 'deleted-item']);

  expect(app.describeTree().slice(2, 5)).toEqual(['    3', '    1', '    2']);
});

test('the deletion summary counts the whole subtree', async () => {
  const app = await createFixture();
  await app.moveFolder(app.getFolderId('Films'), app.getFolderId('French'));

  const summary = summarizeDeletion(app.stores.library.getState(), {
    folderIds: [app.getFolderId('French')],
  });

  expect(summary).toEqual({
    subfolderCount: 3,
    localItemCount: 3,
    linkedItemCount: 2,
    freedBytes: 3000,
  });
});

test('deleting a folder removes its subfolders, files, sentences and waveforms', async () => {
  const app = await createFixture();

  await app.deleteSelection({ folderIds: [app.getFolderId('French')] });

  expect(app.describeTree()).toEqual(['Films/', '  Series/', '    a', '    b']);
  expect(app.services.fileSystem.listStoredPaths()).toEqual([]);
  expect(
    await app.services.database.queryRows(
      'SELECT itemId FROM sentences UNION SELECT itemId FROM waveforms',
    ),
  ).toEqual([]);
});

test('deleting several items removes only their files', async () => {
  const app = await createFixture();

  await app.deleteSelection({ itemIds: app.getItemIds('1', '3') });

  expect(app.services.fileSystem.listStoredPaths()).toEqual([app.getItem('2').fileUri]);
});

test('deleting the open item clears the open content', async () => {
  const app = await createFixture();
  await app.openItem(app.getItem('1').id);

  await app.deleteSelection({ itemIds: app.getItemIds('1') });

  expect(app.stores.segmentation.getState()).toMatchObject({ itemId: null, sentences: [] });
});

test('an update that follows a deletion does not recreate the item', async () => {
  const app = await createFixture();
  const [itemId] = app.getItemIds('1');

  await Promise.all([
    app.deleteSelection({ itemIds: [itemId] }),
    app.stores.library.getState().updateItem(itemId, { lastPositionMs: 1000 }),
  ]);

  expect((await createLibraryFixture(app.services)).getItem('1')).toBeUndefined();
});

test('a failed write is reported and changes nothing', async () => {
  const app = await createFixture();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(app.services.database, 'runStatement').mockRejectedValueOnce(new Error('disk full'));

  await app.renameItem(app.getItem('1').id, 'One');

  expect(app.getToastMessage()).toContain('Could not save');
  expect(app.getItem('One')).toBeUndefined();
});
