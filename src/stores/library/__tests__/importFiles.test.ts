import { createLibraryFixture } from '../../../test-utils/createLibraryFixture';
import { createFakeServices } from '../../../test-utils/createFakeServices';
import { flushPromises } from '../../../test-utils/FakeClock';
import { describeRejection } from '../describeProblems';

const DAY_MS = 24 * 60 * 60 * 1000;

async function startPausedImport(files) {
  const app = await createLibraryFixture();
  app.services.fileStorage.copyGate.pause();
  const completion = app.importFiles(files);
  await flushPromises();
  const finishImport = () => {
    app.services.fileStorage.copyGate.resume();
    return completion;
  };
  return { ...app, finishImport };
}

describe('destination', () => {
  test('an import into an empty library creates "My lessons"', async () => {
    const app = await createLibraryFixture();
    app.services.filePicker.nextFiles = app.createFiles({ 'a.mp3': {} });

    await app.stores.fileImport.getState().importPickedFiles();

    expect(app.describeTree()).toEqual(['My lessons/', '  a']);
    expect(app.stores.fileImport.getState()).toMatchObject({
      isSheetOpen: true,
      destinationName: 'My lessons',
    });
  });

  test('two overlapping imports share one "My lessons"', async () => {
    const app = await createLibraryFixture();

    await Promise.all([app.importFiles({ 'a.mp3': {} }), app.importFiles({ 'b.mp3': {} })]);

    expect(app.describeTree()).toEqual(['My lessons/', '  a', '  b']);
  });

  test('the default is the local folder expanded last', async () => {
    const app = await createLibraryFixture();
    await app.stores.organizer.getState().createFolder('French', null);
    await app.stores.organizer.getState().createFolder('German', null);
    await app.linkDirectory('Films', {});

    await app.importFiles({ 'a.mp3': {} });

    expect(app.getItem('a').folderId).toBe(app.getFolder('German').id);
  });

  test('the default is named before any file is picked', async () => {
    const { stores } = await createLibraryFixture();
    await stores.organizer.getState().createFolder('French', null);

    expect(stores.fileImport.getState().getDefaultDestinationName()).toBe('French');
  });

  test('a cancelled pick opens no sheet', async () => {
    const { stores } = await createLibraryFixture();

    await stores.fileImport.getState().importPickedFiles();

    expect(stores.fileImport.getState().isSheetOpen).toBe(false);
  });
});

describe('file names', () => {
  test('files are sorted naturally', async () => {
    const app = await createLibraryFixture();

    await app.importFiles({ '10.mp3': {}, '2.mp3': {}, '1 extra.mp3': {}, '1.mp3': {} });

    expect(app.describeTree().slice(1)).toEqual(['  1', '  1 extra', '  2', '  10']);
  });

  test.each([
    ['TRACK.MP3', 'TRACK'],
    ['Lec\u0327on.mp3', 'Le\u00e7on'],
    ['第１課 会話.m4a', '第１課 会話'],
    ['الدرس الأول.mp3', 'الدرس الأول'],
    ['🎧 drill.mp3', '🎧 drill'],
    [`it's "100%" #1?.mp3`, `it's "100%" #1?`],
    ['../../escape.mp3', '../../escape'],
    ['__proto__.mp3', '__proto__'],
    [`${'x'.repeat(251)}.mp3`, 'x'.repeat(251)],
  ])('%s keeps its title and is stored under a generated name', async (name, title) => {
    const app = await createLibraryFixture();

    await app.importFiles({ [name]: {} });

    const [item] = (await createLibraryFixture(app.services)).getItems();
    expect(item.title).toBe(title);
    expect(item.fileUri).toMatch(/^media\/id-\d+\.(mp3|m4a)$/);
  });

  test('a decodable file without an extension is accepted', async () => {
    const app = await createLibraryFixture();

    await app.importFiles({ 'Unit 1.10': { mediaType: 'video' } });

    expect(app.getItem('Unit 1.10').mediaType).toBe('video');
  });
});

describe('rejections', () => {
  test.each([
    ['Workbook.pdf', { text: '%PDF' }, 'Not an audio, video or subtitle file'],
    ['empty.mp3', { text: '' }, 'This file is empty'],
    [
      'notes.mp3',
      { text: 'notes' },
      'This phone cannot play this MP3 file, or the file is damaged',
    ],
    [
      'film.mkv',
      { probeError: 'noDecoder' },
      'This phone cannot play this MKV file, or the file is damaged',
    ],
    ['mute.mp4', { probeError: 'noAudioTrack' }, 'This file has no sound'],
    ['long.mp3', { durationMs: DAY_MS + 1 }, 'Longer than the limit of 24 hours'],
    ['film.ass', { text: '[Script Info]' }, 'ASS subtitles are not supported. Use SRT or VTT.'],
  ])('%s is rejected with a reason and leaves nothing', async (name, options, message) => {
    const app = await createLibraryFixture();

    await app.importFiles({ [name]: options });

    expect(describeRejection(app.getEntries()[0].reason, name)).toBe(message);
    expect([...app.describeTree(), ...app.services.fileSystem.listStoredPaths()]).toEqual([]);
  });

  test('exactly 24 hours is accepted', async () => {
    const app = await createLibraryFixture();
    app.services.audioAnalyzer.decodeGate.pause();

    await app.importFiles({ 'long.mp3': { durationMs: DAY_MS } });

    expect(app.getItem('long').durationMs).toBe(DAY_MS);
  });

  test('a file past the duration limit is refused before it is copied', async () => {
    const app = await createLibraryFixture();
    const copyFile = jest.spyOn(app.services.fileStorage, 'copyFile');

    await app.importFiles({ 'long.mp3': { durationMs: DAY_MS + 1 } });

    expect(copyFile).not.toHaveBeenCalled();
  });

  test('one bad file does not stop the rest', async () => {
    const app = await createLibraryFixture();

    await app.importFiles({ '1.mp3': {}, '2.mp3': { text: 'notes' }, '3.mp3': {} });

    expect(app.getEntries().map((entry) => entry.status)).toEqual([
      'imported',
      'rejected',
      'imported',
    ]);
  });

  test("the system's temporary copy of a rejected file is discarded", async () => {
    const app = await createLibraryFixture();

    await app.importFiles({ 'Workbook.pdf': { text: '%PDF', isTemporaryCopy: true } });

    expect(app.services.fileSystem.files.size).toBe(0);
  });
});

describe('duplicates', () => {
  test.each([
    ['the same name and size', 'Le\u00e7on.mp3', 1000, 'duplicate'],
    ['the decomposed name', 'Lec\u0327on.mp3', 1000, 'duplicate'],
    ['another size', 'Le\u00e7on.mp3', 1001, 'imported'],
  ])('a second file with %s has the expected status', async (_title, name, sizeBytes, status) => {
    const app = await createLibraryFixture();
    await app.importFiles({ 'Le\u00e7on.mp3': { sizeBytes: 1000 } });

    await app.importFiles({ [name]: { sizeBytes } });

    expect(app.getEntries()[1].status).toBe(status);
  });

  test('a duplicate of unreported size is found after the copy and leaves no file', async () => {
    const app = await createLibraryFixture();
    await app.importFiles({ 'a.mp3': {} });
    const [file] = app.createFiles({ 'a.mp3': {} });

    await app.stores.fileImport.getState().importFiles([{ ...file, sizeBytes: null }]);

    expect(app.getEntries()[1].status).toBe('duplicate');
    expect(app.services.fileSystem.listStoredPaths()).toHaveLength(1);
  });
});

describe('progress', () => {
  test('the file being copied reports its bytes while the others wait', async () => {
    const app = await startPausedImport({ '1.mp3': { sizeBytes: 800 }, '2.mp3': {} });

    expect(app.getEntries()).toMatchObject([
      { status: 'copying', copiedBytes: 400 },
      { status: 'waiting' },
    ]);
    expect(app.stores.fileImport.getState().statusCounts).toMatchObject({ copying: 1, waiting: 1 });
  });

  test.each([
    ['copying', 0, '2'],
    ['waiting', 1, '1'],
  ])('cancelling a %s file imports only the other', async (_status, index, remainingTitle) => {
    const app = await startPausedImport({ '1.mp3': {}, '2.mp3': {} });

    app.stores.fileImport.getState().cancelEntry(app.getEntries()[index].id);
    await app.finishImport();

    expect(app.getEntries()[index].status).toBe('cancelled');
    expect(app.services.fileSystem.listStoredPaths()).toEqual([
      app.getItem(remainingTitle).fileUri,
    ]);
  });

  test('the import continues after the sheet closes, and reports its end', async () => {
    const app = await startPausedImport({ '1.mp3': {}, '2.mp3': {} });

    app.stores.fileImport.getState().closeSheet();
    await app.finishImport();

    expect(app.getToastMessage()).toBe('2 lessons imported');
    expect(app.getEntries()).toEqual([]);
  });

  test('the report leaves out a lesson that was deleted during the import', async () => {
    const app = await startPausedImport({ '1.mp3': {}, '2.mp3': {} });
    const { copyGate } = app.services.fileStorage;
    app.stores.fileImport.getState().closeSheet();
    copyGate.resume();
    copyGate.pause();
    await flushPromises();

    await app.stores.organizer.getState().deleteSelection({ itemIds: [app.getItem('1').id] });
    await app.finishImport();

    expect(app.getToastMessage()).toBe('1 lesson imported');
  });

  test('a rejection in the background stays listed', async () => {
    const app = await startPausedImport({ '1.mp3': {}, '2.pdf': { text: '%PDF' } });

    app.stores.fileImport.getState().closeSheet();
    await app.finishImport();

    expect(app.getEntries()[1].status).toBe('rejected');
  });
});

describe('incoming files', () => {
  test('a file that launched the app is imported in the sheet', async () => {
    const services = createFakeServices();
    services.incomingFiles.deliverFiles([services.fileSystem.addExternalFile('cold.mp3')]);

    const app = await createLibraryFixture(services);

    expect(app.getEntries()).toMatchObject([
      { status: 'imported', itemId: app.getItem('cold').id },
    ]);
  });

  test('a file shared with the running app opens the sheet', async () => {
    const app = await createLibraryFixture();

    app.services.incomingFiles.deliverFiles(app.createFiles({ 'warm.mp3': {} }));
    await flushPromises();

    expect(app.stores.fileImport.getState().isSheetOpen).toBe(true);
    expect(app.getItem('warm')).toBeDefined();
  });
});
