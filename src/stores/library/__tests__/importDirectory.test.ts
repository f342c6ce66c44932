import { createLibraryFixture } from '../../../test-utils/createLibraryFixture';
import { flushPromises } from '../../../test-utils/FakeClock';

const createNumberedFiles = (fileCount) =>
  Object.fromEntries(
    Array.from({ length: fileCount }, (_, index) => [`${index}.mp3`, { sizeBytes: 2 }]),
  );

test('subdirectories become folders in natural order', async () => {
  const app = await createLibraryFixture();

  await app.importDirectory('Course', {
    'Unit 10/a.mp3': {},
    'Unit 2/CD/b.mp3': {},
    'intro.mp3': {},
  });

  expect(app.describeTree()).toEqual([
    'Course/',
    '  Unit 2/',
    '    CD/',
    '      b',
    '  Unit 10/',
    '    a',
    '  intro',
  ]);
});

test('hidden and system files are skipped silently', async () => {
  const app = await createLibraryFixture();

  await app.importDirectory('Course', {
    '.DS_Store': {},
    '._x.mp3': {},
    'Thumbs.db': {},
    '__MACOSX/x.mp3': {},
    'x.mp3': {},
  });

  expect(app.getEntries().map((entry) => entry.file.name)).toEqual(['x.mp3']);
});

test('equal names in two directories are both imported', async () => {
  const app = await createLibraryFixture();

  await app.importDirectory('Course', { 'CD1/01.mp3': {}, 'CD2/01.mp3': {} });

  expect(new Set(app.getItems().map((item) => item.fileUri)).size).toBe(2);
});

test('importing a directory again adds only its new files', async () => {
  const app = await createLibraryFixture();
  await app.importDirectory('Course', { 'CD1/01.mp3': {} });

  await app.importDirectory('Course', { 'CD1/01.mp3': {}, 'CD1/02.mp3': {} });

  expect(app.describeTree()).toEqual(['Course/', '  CD1/', '    01', '    02']);
});

test('a long directory name is cut to the folder name limit', async () => {
  const app = await createLibraryFixture();

  await app.importDirectory('🎧'.repeat(100), { 'a.mp3': {} });

  expect(app.getFolders()[0].name).toBe('🎧'.repeat(80));
});

test('a cloud file is downloaded and then copied', async () => {
  const app = await createLibraryFixture();

  await app.importDirectory('Cloud', { 'a.mp3': { isDownloaded: false } });

  expect(app.getItem('a').linked).toBe(false);
});

test('an empty directory says so and opens no sheet', async () => {
  const app = await createLibraryFixture();

  await app.importDirectory('Course', { '.DS_Store': {} });

  expect(app.getToastMessage()).toBe('This folder has no files to import.');
  expect(app.stores.fileImport.getState().isSheetOpen).toBe(false);
});

describe.each(['importDirectory', 'linkDirectory'])('%s', (action) => {
  test('accepts 16 levels', async () => {
    const app = await createLibraryFixture();

    await app[action]('Course', { [`${'level/'.repeat(15)}a.mp3`]: {} });

    expect(app.getFolders()).toHaveLength(16);
  });

  test.each([
    ['16 levels', { [`${'level/'.repeat(16)}a.mp3`]: {} }],
    ['10,000 files', createNumberedFiles(10_001)],
  ])('refuses more than %s, names the limit and keeps no grant', async (limit, files) => {
    const app = await createLibraryFixture();

    await app[action]('Course', files);

    expect(app.getToastMessage()).toContain(limit);
    expect(app.getFolders()).toEqual([]);
    expect(app.services.directoryAccess.grants.size).toBe(0);
  });
});

test('a large import changes the library a bounded number of times', async () => {
  const app = await createLibraryFixture();
  app.services.audioAnalyzer.decodeGate.pause();
  const listener = jest.fn();
  app.stores.library.subscribe(listener);

  await app.importDirectory('Course', createNumberedFiles(500));

  expect(app.getItems()).toHaveLength(500);
  // 100 batches, and the start and the seek check of the first analysis.
  expect(listener).toHaveBeenCalledTimes(102);
}, 60_000);

test('the grant of an imported directory is released when the sheet closes', async () => {
  const app = await createLibraryFixture();
  await app.importDirectory('Course', { 'a.mp3': {} });

  app.stores.fileImport.getState().closeSheet();
  await flushPromises();

  expect(app.services.directoryAccess.grants.size).toBe(0);
});

test('importing a directory that is also linked keeps the link working', async () => {
  const app = await createLibraryFixture();
  app.services.directoryAccess.nextDirectory = await app.linkDirectory('Course', { 'a.mp3': {} });
  const linkedItem = app.getItem('a');

  await app.stores.fileImport.getState().importPickedDirectory();
  app.stores.fileImport.getState().closeSheet();
  await flushPromises();

  expect((await app.openItem(linkedItem.id)).status).toBe('ready');
});
