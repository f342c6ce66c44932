import {
  createConstantFrames,
  createVariableFrames,
  readMovieFrames,
} from '../../../domain/mp3/__tests__/mp3Fixtures';
import { FileError } from '../../../services/fileStorage/FileStorage';
import { createFakeServices } from '../../../test-utils/createFakeServices';
import { createLibraryFixture } from '../../../test-utils/createLibraryFixture';

const VARIABLE_FRAMES = createVariableFrames(200);
const VARIABLE_FILE = { bytes: Buffer.concat(VARIABLE_FRAMES), durationMs: 5200 };
const CONSTANT_FILE = { bytes: Buffer.concat(createConstantFrames(200)), durationMs: 5200 };

/** The fake analyzer opens a file that was written with `appendBytes` only if `isPlayable`. */
async function createSeekFixture({ isPlayable = true } = {}) {
  const services = createFakeServices();
  const { fileStorage, fileSystem } = services;
  const { appendBytes } = fileStorage;
  jest.spyOn(fileStorage, 'appendBytes').mockImplementation(async (relativePath, bytes) => {
    await appendBytes(relativePath, bytes);
    const file = fileSystem.getFile(await fileStorage.resolveUri(relativePath));
    if (isPlayable) file.media = { mediaType: 'audio', durationMs: 5200 };
  });
  return createLibraryFixture(services);
}

async function importLesson(app, file) {
  await app.importFiles({ 'lesson.mp3': file });
  return app.openItem(app.getItem('lesson').id);
}

async function openLinkedLesson(app, file) {
  await app.linkDirectory('Course', { 'lesson.mp3': file });
  await app.stores.playback.getState().openItem(app.getItem('lesson').id);
  await app.services.clock.advanceTime(100);
}

function fillDisk({ services }) {
  services.fileStorage.appendBytes.mockRejectedValueOnce(new FileError('outOfSpace', 'disk full'));
}

describe('an imported MP3', () => {
  test('with a variable bitrate opens as a movie with the same frames', async () => {
    const app = await createSeekFixture();

    const { uri } = await importLesson(app, VARIABLE_FILE);

    const movie = Buffer.from(app.services.fileSystem.getFile(uri).bytes);
    expect(readMovieFrames(movie)).toEqual(VARIABLE_FRAMES);
  });

  test('is stored only once after the rewrite', async () => {
    const app = await createSeekFixture();

    await importLesson(app, VARIABLE_FILE);

    expect(app.services.fileSystem.listStoredPaths()).toEqual([app.getItem('lesson').fileUri]);
  });

  test('with a constant bitrate is left alone', async () => {
    const app = await createSeekFixture();

    const { uri } = await importLesson(app, CONSTANT_FILE);

    expect(app.services.fileSystem.getFile(uri).bytes).toBe(CONSTANT_FILE.bytes);
  });

  test('is not scanned again at the next launch', async () => {
    const firstApp = await createSeekFixture();
    await importLesson(firstApp, CONSTANT_FILE);
    const app = await createLibraryFixture(firstApp.services);
    const readSpy = jest.spyOn(app.services.fileStorage, 'readBytes');

    await app.openItem(app.getItem('lesson').id);

    expect(readSpy.mock.calls.map(([, , byteCount]) => byteCount)).toEqual([1]);
  });

  test('is still a duplicate of its source after the rewrite', async () => {
    const app = await createSeekFixture();
    await importLesson(app, VARIABLE_FILE);

    await app.importFiles({ 'lesson.mp3': VARIABLE_FILE });

    expect(app.getItems()).toHaveLength(1);
  });

  test('stays an MP3 when the phone cannot open the rewritten file', async () => {
    const app = await createSeekFixture({ isPlayable: false });

    await importLesson(app, VARIABLE_FILE);

    expect(app.services.fileSystem.listStoredPaths()).toEqual([expect.stringMatching(/\.mp3$/)]);
  });

  test('stays playable when the disk fills during the rewrite', async () => {
    const app = await createSeekFixture();
    fillDisk(app);

    const source = await importLesson(app, VARIABLE_FILE);

    expect(source).toEqual({ status: 'ready', uri: expect.stringMatching(/\.mp3$/) });
  });

  test('from an earlier launch is rewritten when it opens, and keeps its progress', async () => {
    const firstApp = await createSeekFixture();
    fillDisk(firstApp);
    await importLesson(firstApp, VARIABLE_FILE);
    const { id } = firstApp.getItem('lesson');
    await firstApp.stores.library.getState().updateItem(id, { lastPositionMs: 2500 });
    const app = await createLibraryFixture(firstApp.services);

    await app.openItem(id);

    expect(app.getItem('lesson')).toMatchObject({
      fileUri: expect.stringMatching(/\.mov$/),
      lastPositionMs: 2500,
    });
  });

  test('that is deleted during the rewrite leaves no file', async () => {
    const app = await createSeekFixture();
    app.services.fileStorage.appendBytes.mockImplementationOnce(async (relativePath) => {
      app.services.fileSystem.addStoredFile(relativePath);
      const itemIds = [app.getItem('lesson').id];
      await app.stores.organizer.getState().deleteSelection({ folderIds: [], itemIds });
    });

    await importLesson(app, VARIABLE_FILE);

    expect(app.services.fileSystem.listStoredPaths()).toEqual([]);
  });
});

describe('a linked variable-bitrate MP3', () => {
  test('is marked inexact and is not copied', async () => {
    const app = await createSeekFixture();

    await openLinkedLesson(app, VARIABLE_FILE);

    expect(app.getItem('lesson').seekAccuracy).toBe('inexact');
    expect(app.services.fileSystem.listStoredPaths()).toEqual([]);
  });

  test('becomes exact when a copy is imported', async () => {
    const app = await createSeekFixture();
    await openLinkedLesson(app, VARIABLE_FILE);

    await app.stores.linkedCopy.getState().importLinkedCopy(app.getItem('lesson').id);
    await app.services.clock.advanceTime(100);

    expect(app.getItem('lesson')).toMatchObject({ linked: false, seekAccuracy: 'exact' });
  });

  test('plays on from the imported copy at the same position', async () => {
    const app = await createSeekFixture();
    await openLinkedLesson(app, VARIABLE_FILE);
    const playback = app.stores.playback.getState();
    playback.updatePracticeSettings({ mode: 'continuous' });
    playback.seekToPosition(2500);
    await app.services.clock.advanceTime(100);
    const createSpy = jest.spyOn(app.services.mediaPlayerProvider, 'createPlayer');

    await app.stores.linkedCopy.getState().importLinkedCopy(app.getItem('lesson').id);
    await app.services.clock.advanceTime(100);

    const player = createSpy.mock.results[0].value;
    expect([player.uri, player.getPositionMs()]).toEqual([expect.stringMatching(/\.mov$/), 2500]);
  });
});
