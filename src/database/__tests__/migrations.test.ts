import { createTestDatabase } from '../../test-utils/createTestDatabase';
import { readLibrary } from '../libraryRepository';
import { readExclusions } from '../linkRepository';
import { MIGRATIONS } from '../migrations';
import { prepareDatabase } from '../prepareDatabase';
import { readSentences } from '../sentenceRepository';
import { readWaveform } from '../waveformRepository';

/** Literal rows, so that a later change to the repositories cannot alter what version 1 stored. */
const VERSION_1_ROWS = `
  INSERT INTO folders VALUES
    ('films', 'Films', NULL, 'linked', 'bookmark', '', 1, 0, '2027-01-01T12:00:00.000Z');
  INSERT INTO mediaItems VALUES
    ('film', 'films', 'Amélie', 'amelie.mp4', 'French/amelie.mp4', 'video', 4000, 900, 1, 1, 0, 3,
     2500, 1, 2, 1, 'ready', 'subtitle', 60, 400,
     '2027-01-01T12:00:00.000Z', '2027-01-02T12:00:00.000Z', NULL);
  INSERT INTO sentences VALUES ('film', 0, 0, 2000, 'Bonjour.'), ('film', 1, 2000, 4000, NULL);
  INSERT INTO waveforms VALUES ('film', 20, x'00ff');
  INSERT INTO linkExclusions VALUES ('films', 'trailer.mp4', 'trailer.mp4', 50);
`;

async function openVersion1Database() {
  const database = createTestDatabase();
  await prepareDatabase(database, MIGRATIONS.slice(0, 1));
  await database.executeScript(VERSION_1_ROWS);
  await prepareDatabase(database);
  return database;
}

test('a version 1 library opens whole in the current version', async () => {
  const { folders, items } = await readLibrary(await openVersion1Database());

  expect(folders.films).toMatchObject({
    name: 'Films',
    kind: 'linked',
    bookmark: 'bookmark',
    relativePath: '',
    available: true,
  });
  expect(items.film).toMatchObject({
    folderId: 'films',
    title: 'Amélie',
    fileName: 'amelie.mp4',
    fileUri: 'French/amelie.mp4',
    mediaType: 'video',
    durationMs: 4000,
    sizeBytes: 900,
    linked: true,
    available: true,
    downloaded: false,
    sortIndex: 3,
    lastPositionMs: 2500,
    lastSentenceIndex: 1,
    sentenceCount: 2,
    hasWaveform: true,
    segStatus: 'ready',
    segSource: 'subtitle',
    sensitivity: 60,
    minPauseMs: 400,
    lastPlayedAt: '2027-01-02T12:00:00.000Z',
    finishedAt: null,
  });
});

test('version 1 sentences, waveforms and exclusions open in the current version', async () => {
  const database = await openVersion1Database();

  expect(await readSentences(database, 'film')).toEqual([
    { startMs: 0, endMs: 2000, text: 'Bonjour.' },
    { startMs: 2000, endMs: 4000, text: null },
  ]);
  expect([...(await readWaveform(database, 'film')).peaks]).toEqual([0, 255]);
  expect(await readExclusions(database, 'films')).toMatchObject([
    { relativePath: 'trailer.mp4', sizeBytes: 50 },
  ]);
});

test('version 2 stars and recordings open in the current version', async () => {
  const database = createTestDatabase();
  await prepareDatabase(database, MIGRATIONS.slice(0, 2));
  await database.executeScript(`${VERSION_1_ROWS}
    INSERT INTO stars VALUES ('film', 1000);
    INSERT INTO recordings VALUES
      ('take', 'film', 3000, 'recordings/take.m4a', 900, 20, x'7f', '2027-01-03T12:00:00.000Z');`);

  await prepareDatabase(database);

  expect(await database.queryRows('SELECT timeMs FROM stars')).toEqual([{ timeMs: 1000 }]);
  expect(await database.queryRows('SELECT timeMs, fileUri FROM recordings')).toEqual([
    { timeMs: 3000, fileUri: 'recordings/take.m4a' },
  ]);
});

test('an item from before version 3 is due for the seek check', async () => {
  const { items } = await readLibrary(await openVersion1Database());

  expect(items.film.seekAccuracy).toBe('unchecked');
});
