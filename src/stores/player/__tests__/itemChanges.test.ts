import { createLinkedFixture } from '../../../test-utils/createLinkedFixture';
import {
  createPlaybackFixture,
  createPlayingFixture,
  createSentences,
  freezeJavaScriptTimers,
} from '../../../test-utils/createPlaybackFixture';
import { createTestWaveform } from '../../../test-utils/FakeFileSystem';
import { replaceSentences } from '../../../test-utils/replaceSentences';

freezeJavaScriptTimers();

test('a duration that the analysis corrects lets playback reach every sentence', async () => {
  const speechRanges = createSentences([
    [0, 3600],
    [4400, 7600],
    [8400, 12_000],
  ]);
  const { actions, clock, getState, services } = await createPlaybackFixture({
    item: { sentences: null, durationMs: 6000, waveform: createTestWaveform(12_000, speechRanges) },
  });
  services.audioAnalyzer.decodeGate.resume();
  await clock.advanceTime(0);

  actions.skipToNext();
  actions.skipToNext();

  expect(getState().sentenceIndex).toBe(2);
});

describe('a playing linked item', () => {
  async function createPlayingLinkedFixture() {
    const app = await createLinkedFixture({ '1.mp4': { sizeBytes: 100 } });
    const { openItem, updatePracticeSettings } = app.stores.playback.getState();
    updatePracticeSettings({ mode: 'continuous' });
    await openItem(app.getItem('1').id, { shouldPlay: true });
    await app.services.clock.advanceTime(1000);
    return app;
  }

  test('keeps its player through a rescan', async () => {
    const app = await createPlayingLinkedFixture();

    await app.rescanFolder();

    expect(app.services.mediaPlayerProvider.players).toMatchObject([{ isPlaying: true }]);
  });

  test('is loaded again when a rescan finds its file replaced', async () => {
    const app = await createPlayingLinkedFixture();
    app.addFile('1.mp4', { sizeBytes: 150, durationMs: 9000 });

    await app.rescanFolder();
    await app.services.clock.advanceTime(100);

    expect(app.stores.playback.getState()).toMatchObject({ durationMs: 9000, isRunning: true });
  });

  test('keeps playing through a relink', async () => {
    const app = await createPlayingLinkedFixture();

    await app.relinkFolder({ '1.mp4': { sizeBytes: 100 } });
    await app.services.clock.advanceTime(500);

    expect(app.services.mediaPlayerProvider.players).toMatchObject([
      { isPlaying: true, positionMs: 1500 },
    ]);
  });
});

describe('edits to the playing item', () => {
  function saveRanges({ stores, itemId }, rangesMs) {
    return replaceSentences(stores, itemId, createSentences(rangesMs), { segSource: 'manual' });
  }

  test('a new boundary ahead becomes the stop', async () => {
    const fixture = await createPlayingFixture({ mode: 'pauseAtEnd' });
    await fixture.clock.advanceTime(500);

    await saveRanges(fixture, [
      [0, 1200],
      [1200, 2000],
      [2000, 6000],
    ]);
    await fixture.clock.advanceTime(5000);

    expect(fixture.getPlayer().positionMs).toBe(1200);
  });

  test('a deleted boundary no longer stops playback', async () => {
    const fixture = await createPlayingFixture({ mode: 'pauseAtEnd' });

    await saveRanges(fixture, [
      [0, 4000],
      [4000, 6000],
    ]);
    await fixture.clock.advanceTime(5000);

    expect(fixture.getPlayer().positionMs).toBe(4000);
  });

  test('an edit elsewhere keeps the countdown', async () => {
    const fixture = await createPlayingFixture();
    await fixture.clock.advanceTime(2500);

    await saveRanges(fixture, [
      [0, 2000],
      [2000, 6000],
    ]);

    expect(fixture.getState()).toMatchObject({ phase: { kind: 'countdown' }, sentenceIndex: 0 });
  });

  test('after the boundary at a stop is deleted, Play finishes the merged sentence', async () => {
    const fixture = await createPlayingFixture({ mode: 'pauseAtEnd' });
    await fixture.clock.advanceTime(2500);

    await saveRanges(fixture, [
      [0, 4000],
      [4000, 6000],
    ]);
    fixture.actions.startPlayback();
    await fixture.clock.advanceTime(5000);

    expect(fixture.getPlayer().heardSpans[1]).toEqual({ startMs: 2000, endMs: 4000, rate: 1 });
  });
});
