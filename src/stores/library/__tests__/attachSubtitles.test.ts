import { TRIAL_DURATION_MS } from '../../../test-utils/createAppFixture';
import { createLibraryFixture, SUBTITLE_TEXT } from '../../../test-utils/createLibraryFixture';
import { flushPromises } from '../../../test-utils/FakeClock';
import { replaceSentences } from '../../../test-utils/replaceSentences';
import { describeSubtitleError } from '../describeSubtitleError';

const SUBTITLES = { text: SUBTITLE_TEXT };
const MANUAL_SENTENCES = [{ startMs: 0, endMs: 6000, text: 'Mine.' }];

async function createFixture(files) {
  const app = await createLibraryFixture();
  await app.importFiles(files);
  return {
    ...app,
    attachAll: app.stores.fileImport.getState().attachAllSubtitles,
    getEntry: (name) => app.getEntries().find((entry) => entry.file.name === name),
    editItem: (title, segSource = 'manual') =>
      replaceSentences(app.stores, app.getItem(title).id, MANUAL_SENTENCES, { segSource }),
  };
}

test('a subtitle file is offered, not attached, for media in the same import', async () => {
  const app = await createFixture({ 'a.en.srt': SUBTITLES, 'a.mp3': {} });

  expect(app.getEntry('a.en.srt')).toMatchObject({
    status: 'subtitleOffered',
    itemId: app.getItem('a').id,
  });
  expect(app.getItem('a').segSource).toBe('auto');
});

test.each([
  ['earlier', { 'a.mp3': {} }, { 'a.srt': SUBTITLES }],
  ['later', { 'a.srt': SUBTITLES }, { 'a.mp3': {} }],
])('a subtitle file is offered for media imported %s', async (_title, firstFiles, secondFiles) => {
  const app = await createFixture(firstFiles);

  await app.importFiles(secondFiles);

  expect(app.getEntry('a.srt').itemId).toBe(app.getItem('a').id);
});

test('attached cues reach the open item, clamped to its duration', async () => {
  const app = await createFixture({ 'a.mp3': {}, 'a.srt': SUBTITLES });
  await app.openItem(app.getItem('a').id);

  await app.attachAll();

  expect(app.stores.segmentation.getState().sentences).toEqual([
    { startMs: 1000, endMs: 2000, text: 'Bonjour.' },
    { startMs: 3000, endMs: 6000, text: 'Au revoir.' },
  ]);
});

test('an unmatched file attaches to the item that the learner picks', async () => {
  const app = await createFixture({ 'a.mp3': {}, 'other.srt': SUBTITLES });
  expect(app.getEntry('other.srt').status).toBe('subtitleUnmatched');

  await app.stores.fileImport
    .getState()
    .attachSubtitle(app.getEntry('other.srt').id, app.getItem('a').id);

  expect(app.getItem('a')).toMatchObject({ segSource: 'subtitle', sentenceCount: 2 });
});

test('attaching many files changes the library a bounded number of times', async () => {
  const names = Array.from({ length: 200 }, (_, index) => String(index));
  const app = await createFixture({});
  await app.linkDirectory(
    'Course',
    Object.fromEntries(
      names.flatMap((name) => [
        [`${name}.mp3`, {}],
        [`${name}.srt`, SUBTITLES],
      ]),
    ),
  );
  const listener = jest.fn();
  app.stores.library.subscribe(listener);

  await app.attachAll();

  expect(app.stores.fileImport.getState().statusCounts.subtitleAttached).toBe(200);
  expect(listener).toHaveBeenCalledTimes(100);
});

test('attaching all takes one file per item', async () => {
  const app = await createFixture({ 'a.mp3': {}, 'a.en.srt': SUBTITLES, 'a.fr.srt': SUBTITLES });

  await app.attachAll();

  expect(app.getEntry('a.en.srt').status).toBe('subtitleAttached');
  expect(app.getEntry('a.fr.srt').status).toBe('subtitleOffered');
});

test.each([
  [
    'malformed',
    { text: '1\n00:00:05,000 --> 00:00:02,000\nHi\n' },
    'Line 2: the subtitle ends before it starts.',
  ],
  [
    'oversized',
    { bytes: new Uint8Array(10 * 1024 * 1024 + 1) },
    'This subtitle file is larger than the limit of 10 MB.',
  ],
])('a %s file is explained and changes nothing', async (_title, options, message) => {
  const app = await createFixture({ 'a.mp3': {}, 'a.srt': options });
  const previousItem = app.getItem('a');

  await app.attachAll();

  expect(describeSubtitleError(app.getEntry('a.srt').error)).toBe(message);
  expect(app.getItem('a')).toBe(previousItem);
});

test.each([
  ['manual', true, 2],
  ['manual', false, 1],
  ['subtitle', false, 1],
])(
  'replacing %s sentences follows the answer %s',
  async (segSource, isConfirmed, sentenceCount) => {
    const app = await createFixture({ 'a.mp3': {}, 'a.srt': SUBTITLES });
    await app.editItem('a', segSource);

    const attachment = app.attachAll();
    await flushPromises();
    app.stores.dialog.getState().closeDialog(isConfirmed);
    await attachment;

    expect(app.getItem('a').sentenceCount).toBe(sentenceCount);
  },
);

test('an edit made while the file is read is not replaced', async () => {
  const app = await createFixture({ 'a.mp3': {}, 'a.srt': SUBTITLES });
  const { readBytes } = app.services.fileStorage;
  app.services.fileStorage.readBytes = async (...parameters) => {
    await app.editItem('a');
    return readBytes(...parameters);
  };

  await app.attachAll();

  expect(app.getItem('a').segSource).toBe('manual');
});

test('after the trial, importing is free and attaching opens the Paywall', async () => {
  const app = await createFixture({});
  app.services.clock.shiftWallTime(TRIAL_DURATION_MS);
  await app.importFiles({ 'a.mp3': {}, 'a.srt': SUBTITLES });

  void app.attachAll();
  await flushPromises();

  expect(app.stores.paywall.getState().reason).toBe('editing');
  expect(app.getItem('a')).toMatchObject({ segStatus: 'ready', segSource: 'auto' });
});

test('deleting the offered item lets the learner pick another', async () => {
  const app = await createFixture({ 'a.mp3': {}, 'a.srt': SUBTITLES });

  await app.stores.organizer.getState().deleteSelection({ itemIds: [app.getItem('a').id] });

  expect(app.getEntry('a.srt').status).toBe('subtitleUnmatched');
});

test("closing the sheet discards the system's copy of a subtitle file", async () => {
  const app = await createFixture({ 'a.srt': { ...SUBTITLES, isTemporaryCopy: true } });

  app.stores.fileImport.getState().closeSheet();

  expect(app.services.fileSystem.files.size).toBe(0);
});

describe('beside linked media', () => {
  test('a subtitle file is offered for the item in its own directory', async () => {
    const app = await createFixture({});

    await app.linkDirectory('Films', { 'A/1.mp4': {}, 'B/1.mp4': {}, 'B/1.srt': SUBTITLES });

    expect(app.getEntry('1.srt').itemId).toBe(
      app.getItems().find((item) => item.fileUri === 'B/1.mp4').id,
    );
  });

  test('a declined offer does not return when the folder is opened again', async () => {
    const app = await createFixture({});
    await app.linkDirectory('Films', { '1.mp4': {}, '1.srt': SUBTITLES });
    const nextLaunch = await createLibraryFixture(app.services);

    nextLaunch.stores.folderExpansion.getState().toggleFolder(app.getFolder('Films').id);
    await flushPromises();

    expect(nextLaunch.getEntries()).toEqual([]);
  });

  test('a requested rescan repeats a declined offer', async () => {
    const app = await createFixture({});
    await app.linkDirectory('Films', { '1.mp4': {}, '1.srt': SUBTITLES });
    app.stores.fileImport.getState().closeSheet();

    await app.stores.links.getState().rescanFolder(app.getFolder('Films').id);

    expect(app.getEntry('1.srt').status).toBe('subtitleOffered');
  });

  test('attaching does not download the media, and its first open clamps the cues', async () => {
    const app = await createFixture({});
    await app.linkDirectory('Films', {
      '1.mp4': { isDownloaded: false },
      '1.srt': { ...SUBTITLES, isDownloaded: false },
    });

    await app.attachAll();
    expect(app.getItem('1').downloaded).toBe(false);
    await app.openItem(app.getItem('1').id);

    expect(app.stores.segmentation.getState().sentences.map((sentence) => sentence.endMs)).toEqual([
      2000, 6000,
    ]);
  });
});
