import { readLibrary } from '../../../database/libraryRepository';
import { createLibraryFixture } from '../../../test-utils/createLibraryFixture';
import { createTestLibrary } from '../../../test-utils/createTestLibrary';
import { SMALL_LIBRARY_ROW_COUNT } from '../folderExpansionStore';

async function listLaunchStatements(itemCount, folderCount) {
  const { services, stores } = await createLibraryFixture();
  const { folders, items } = createTestLibrary({
    folders: Array.from({ length: folderCount }, (_, index) => ({ id: `folder-${index}` })),
    items: Array.from({ length: itemCount }, (_, index) => ({
      id: `item-${index}`,
      folderId: `folder-${index % folderCount}`,
      segStatus: 'ready',
      hasWaveform: true,
    })),
  });
  await stores.library
    .getState()
    .commitChange(() => ({ folders: Object.values(folders), items: Object.values(items) }));
  services.database.statements.length = 0;

  const nextLaunch = await createLibraryFixture(services);
  expect(nextLaunch.getItems()).toHaveLength(itemCount);
  return services.database.statements;
}

test('5,000 items in 200 folders open with the same queries as one item', async () => {
  expect(await listLaunchStatements(5000, 200)).toEqual(await listLaunchStatements(1, 1));
}, 60_000);

test('the launch reads no waveform and no sentence list', async () => {
  expect((await listLaunchStatements(10, 2)).join('\n')).not.toMatch(/\b(waveforms|sentences)\b/);
});

test('overlapping updates of one item are both saved', async () => {
  const app = await createLibraryFixture();
  await app.importFiles({ 'a.mp3': {} });
  const { id } = app.getItem('a');
  const { updateItem } = app.stores.library.getState();

  await Promise.all([updateItem(id, { lastPositionMs: 1500 }), updateItem(id, { title: '007' })]);

  expect((await readLibrary(app.services.database)).items[id]).toMatchObject({
    lastPositionMs: 1500,
    title: '007',
  });
});

test('the launch expands every folder of a small library', async () => {
  const app = await createLibraryFixture();
  await app.importDirectory('French', { 'a.mp3': {} });
  await app.importDirectory('German', { 'Unit/b.mp3': {} });

  const { stores } = await createLibraryFixture(app.services);

  expect(stores.folderExpansion.getState().expandedFolderIds.size).toBe(3);
});

test('in a large library the launch expands the folders around the lesson played last', async () => {
  const app = await createLibraryFixture();
  const files = Array.from({ length: SMALL_LIBRARY_ROW_COUNT }, (_, index) => [`${index}.mp3`, {}]);
  await app.importDirectory('French', Object.fromEntries(files));
  await app.importDirectory('German', { 'Unit/b.mp3': {} });
  await app.stores.library
    .getState()
    .updateItem(app.getItem('b').id, { lastPlayedAt: '2027-01-02T00:00:00.000Z' });

  const { stores } = await createLibraryFixture(app.services);

  expect([...stores.folderExpansion.getState().expandedFolderIds]).toEqual([
    app.getFolder('German').id,
    app.getFolder('Unit').id,
  ]);
});
