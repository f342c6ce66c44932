import { createLibraryFixture } from '../../../test-utils/createLibraryFixture';
import { createLinkedFixture } from '../../../test-utils/createLinkedFixture';
import { flushPromises } from '../../../test-utils/FakeClock';
import { createTestWaveform } from '../../../test-utils/FakeFileSystem';
import { replaceSentences } from '../../../test-utils/replaceSentences';
import { getAnalysisStatus } from '../analysisStore';

const CUES = [{ startMs: 500, endMs: 900, text: 'Hola.' }];

async function importPaused(files) {
  const app = await createLibraryFixture();
  app.services.audioAnalyzer.decodeGate.pause();
  await app.importFiles(files);
  return {
    ...app,
    getStatus: (title) => getAnalysisStatus(app.stores.analysis.getState(), app.getItem(title).id),
    replaceSentences: (title, segSource) =>
      replaceSentences(app.stores, app.getItem(title).id, CUES, { segSource }),
    async finishAnalysis() {
      app.services.audioAnalyzer.decodeGate.resume();
      await flushPromises();
    },
  };
}

test('segStatus moves from none through analyzing to ready', async () => {
  const app = await createLibraryFixture();
  const statuses = new Set();
  app.stores.library.subscribe(() => statuses.add(app.getItem('a').segStatus));

  await app.importFiles({ 'a.mp3': {} });

  expect([...statuses]).toEqual(['none', 'analyzing', 'ready']);
});

test('the result reaches the open item', async () => {
  const app = await importPaused({ 'a.mp3': {} });
  await app.openItem(app.getItem('a').id);

  await app.finishAnalysis();

  const { sentences, waveform } = app.stores.segmentation.getState();
  expect(sentences.map((sentence) => sentence.endMs)).toEqual([2000, 4000, 6000]);
  expect(waveform.peaks).toHaveLength(300);
});

test('one job runs at a time and reports its progress', async () => {
  const app = await importPaused({ 'a.mp3': {}, 'b.mp3': {} });

  expect([app.getStatus('a'), app.getStatus('b')]).toEqual(['running', 'queued']);
  expect(app.stores.analysis.getState().progress).toBe(0.5);
});

test('opening a queued item runs it first', async () => {
  const app = await importPaused({ 'a.mp3': {}, 'b.mp3': {}, 'c.mp3': {} });

  await app.openItem(app.getItem('c').id);

  expect(['a', 'b', 'c'].map(app.getStatus)).toEqual(['queued', 'queued', 'running']);
});

test('an interrupted job finishes later', async () => {
  const app = await importPaused({ 'a.mp3': {}, 'b.mp3': {} });
  await app.openItem(app.getItem('b').id);

  await app.finishAnalysis();

  expect(app.getItem('a')).toMatchObject({ segStatus: 'ready', sentenceCount: 3 });
});

test('opening the running item does not restart its decode', async () => {
  const app = await importPaused({ 'a.mp3': {} });

  await app.openItem(app.getItem('a').id);
  await app.finishAnalysis();

  expect(app.services.audioAnalyzer.decodedUris).toHaveLength(1);
});

test('silence is ready with no sentences', async () => {
  const app = await createLibraryFixture();

  await app.importFiles({ 'a.mp3': { waveform: { bucketMs: 20, peaks: new Uint8Array(300) } } });

  expect(app.getItem('a')).toMatchObject({ segStatus: 'ready', sentenceCount: 0 });
});

test('a truncated file takes its decoded duration', async () => {
  const app = await createLibraryFixture();

  await app.importFiles({ 'a.mp3': { durationMs: 60_000, waveform: createTestWaveform(8000) } });

  expect(app.getItem('a').durationMs).toBe(8000);
});

describe('an item with subtitles and a misstated duration', () => {
  async function analyzeWithCues(decodedMs) {
    const waveform = createTestWaveform(decodedMs);
    const app = await importPaused({ 'a.mp3': { durationMs: 6000, waveform } });
    await app.openItem(app.getItem('a').id);
    await app.replaceSentences('a', 'subtitle');
    await app.finishAnalysis();
    return app;
  }

  test('takes its decoded duration', async () => {
    const app = await analyzeWithCues(9000);

    expect(app.getItem('a').durationMs).toBe(9000);
  });

  test('loses no cue to a decode that ends early', async () => {
    const app = await analyzeWithCues(400);

    expect(app.stores.segmentation.getState().sentences).toEqual(CUES);
  });
});

test('a linked item whose drive is gone is analyzed when it opens again', async () => {
  const app = await createLinkedFixture();
  const { id } = app.getItem('1');
  await app.stores.library.getState().updateItem(id, { segStatus: 'analyzing' });
  app.breakLink();
  const nextLaunch = await createLibraryFixture(app.services);
  app.services.directoryAccess.grants.set(app.directory.bookmark, app.directory);

  await nextLaunch.openItem(id);

  expect(nextLaunch.getItem('1').segStatus).toBe('ready');
});

test('a file that is replaced during its analysis gets the sentences of the new file', async () => {
  const app = await createLinkedFixture({ '1.mp4': { sizeBytes: 100 } });
  app.services.audioAnalyzer.decodeGate.pause();
  await app.openItem(app.getItem('1').id);
  app.addFile('1.mp4', { sizeBytes: 150, durationMs: 9000 });
  await app.rescanFolder();
  app.services.audioAnalyzer.decodeGate.resume();
  await flushPromises();

  await app.openItem(app.getItem('1').id);

  expect(app.stores.segmentation.getState().sentences).toMatchObject([{ endMs: 9000 }]);
});

test('a failure marks the item and does not stop the queue', async () => {
  const app = await createLibraryFixture();

  await app.importFiles({ 'a.mp3': { decodeError: 'decodeFailed' }, 'b.mp3': {} });

  expect(app.getItems().map((item) => item.segStatus)).toEqual(['failed', 'ready']);
});

test('a failed item is not analyzed again at launch', async () => {
  const app = await createLibraryFixture();
  await app.importFiles({ 'a.mp3': { decodeError: 'decodeFailed' } });

  await createLibraryFixture(app.services);

  expect(app.services.audioAnalyzer.decodedUris).toHaveLength(1);
});

test('Retry analyzes a failed item', async () => {
  const app = await createLibraryFixture();
  jest
    .spyOn(app.services.audioAnalyzer, 'computeWaveform')
    .mockRejectedValueOnce(new Error('busy'));
  await app.importFiles({ 'a.mp3': {} });

  app.stores.analysis.getState().retryAnalysis(app.getItem('a').id);
  await flushPromises();

  expect(app.getItem('a').segStatus).toBe('ready');
  expect(getAnalysisStatus(app.stores.analysis.getState(), app.getItem('a').id)).toBe('idle');
});

test.each(['subtitle', 'manual'])(
  'a result keeps %s sentences that arrived meanwhile',
  async (segSource) => {
    const app = await importPaused({ 'a.mp3': {} });
    await app.openItem(app.getItem('a').id);
    await app.replaceSentences('a', segSource);

    await app.finishAnalysis();

    expect(app.stores.segmentation.getState().sentences).toEqual(CUES);
    expect(app.getItem('a')).toMatchObject({ segSource, hasWaveform: true });
  },
);

test('an item with subtitles stays ready when its decode fails', async () => {
  const app = await importPaused({ 'a.mp3': { decodeError: 'decodeFailed' } });
  await app.replaceSentences('a', 'subtitle');

  await app.finishAnalysis();

  expect([app.getItem('a').segStatus, app.getStatus('a')]).toEqual(['ready', 'failed']);
});

test('a result does not recreate a deleted item', async () => {
  const app = await importPaused({ 'a.mp3': {} });

  await app.stores.organizer.getState().deleteSelection({ itemIds: [app.getItem('a').id] });
  await app.finishAnalysis();

  expect(await app.services.database.queryRows('SELECT id FROM mediaItems')).toEqual([]);
});

test('the jobs of a killed process run at the next launch', async () => {
  const app = await importPaused({ 'running.mp3': {}, 'subtitled.mp3': {}, 'waiting.mp3': {} });
  await app.replaceSentences('subtitled', 'subtitle');
  // A new gate leaves the first launch's job suspended.
  app.services.audioAnalyzer.decodeGate.pause();
  app.services.audioAnalyzer.decodeGate.resume();

  const nextLaunch = await createLibraryFixture(app.services);

  expect(nextLaunch.getItems()).toMatchObject([
    { hasWaveform: true, sentenceCount: 3 },
    { hasWaveform: true, sentenceCount: 1 },
    { hasWaveform: true, sentenceCount: 3 },
  ]);
});

test('detection on a long track yields through the clock', async () => {
  const app = await importPaused({ 'a.mp3': { durationMs: 20 * 60_000 } });
  const startTimer = jest.spyOn(app.services.clock, 'startTimer');

  await app.finishAnalysis();

  expect(startTimer).toHaveBeenCalledWith(0, expect.any(Function));
});
