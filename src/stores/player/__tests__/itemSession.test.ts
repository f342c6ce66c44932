import { addTestItem } from '../../../test-utils/addTestItem';
import { createLinkedFixture } from '../../../test-utils/createLinkedFixture';
import {
  createEvenSentences,
  createPlaybackFixture,
  createPlayingFixture,
  createSentences,
  freezeJavaScriptTimers,
} from '../../../test-utils/createPlaybackFixture';
import { flushPromises } from '../../../test-utils/FakeClock';
import { createTestWaveform } from '../../../test-utils/FakeFileSystem';

freezeJavaScriptTimers();

function addNextItem(fixture, fields?) {
  return addTestItem(fixture, { sentences: createEvenSentences(3), ...fields });
}

function deleteItem({ stores }, itemId) {
  return stores.library.getState().commitChange(() => ({ deletedItemIds: [itemId] }));
}

function listLivePlayers({ services }) {
  return services.mediaPlayerProvider.players.filter((player) => !player.isReleased);
}

describe('opening', () => {
  test('a double tap loads the item once', async () => {
    const fixture = await createPlaybackFixture();
    const { id } = await addNextItem(fixture);

    await Promise.all([fixture.actions.openItem(id), fixture.actions.openItem(id)]);

    expect(fixture.services.mediaPlayerProvider.players).toHaveLength(2);
  });

  test('the open item keeps playing when it is opened again', async () => {
    const { actions, clock, getPlayer, itemId } = await createPlayingFixture();
    await clock.advanceTime(500);

    await actions.openItem(itemId);

    expect(getPlayer()).toMatchObject({ isPlaying: true, positionMs: 500 });
  });

  test('of two items opened in quick succession, only the second plays', async () => {
    const fixture = await createPlaybackFixture();
    const [first, second] = [await addNextItem(fixture), await addNextItem(fixture)];
    fixture.services.mediaPlayerProvider.faults.loadDelayMs = 300;

    void fixture.actions.openItem(first.id, { shouldPlay: true });
    await fixture.clock.advanceTime(100);
    void fixture.actions.openItem(second.id, { shouldPlay: true });
    await fixture.clock.advanceTime(1000);

    expect(listLivePlayers(fixture)).toMatchObject([
      { uri: expect.stringContaining(second.fileUri), isPlaying: true },
    ]);
  });

  test('a pause during the load cancels the start', async () => {
    const fixture = await createPlaybackFixture();
    const { id } = await addNextItem(fixture);

    const load = fixture.actions.openItem(id, { shouldPlay: true });
    fixture.actions.togglePlayback();
    await load;
    await fixture.clock.advanceTime(500);

    expect(fixture.getPlayer().heardSpans).toEqual([]);
  });

  test('a countdown does not start the item that is opened during it', async () => {
    const fixture = await createPlayingFixture();
    const { id } = await addNextItem(fixture);
    await fixture.clock.advanceTime(2500);

    await fixture.actions.openItem(id);
    await fixture.clock.advanceTime(10_000);

    expect(fixture.getPlayer().heardSpans).toEqual([]);
  });

  test('a video replaces the audio player', async () => {
    const fixture = await createPlayingFixture();
    const { id } = await addNextItem(fixture, { mediaType: 'video' });

    await fixture.actions.openItem(id);

    expect(listLivePlayers(fixture)).toMatchObject([{ mediaType: 'video' }]);
  });

  test('a linked item without its directory is missing', async () => {
    const { getState } = await createPlaybackFixture({ item: { linked: true } });

    expect(getState().loadStatus).toBe('missing');
  });

  test('a source that the player rejects is unplayable', async () => {
    const { getState } = await createPlayingFixture({ faults: { rejectsSource: true } });

    expect(getState()).toMatchObject({ loadStatus: 'unplayable', isRunning: false });
  });

  test('Play after a player failure continues from the saved position', async () => {
    const { actions, clock, getPlayer } = await createPlayingFixture({ mode: 'continuous' });
    await clock.advanceTime(3000);
    await getPlayer().reportEvent({ type: 'failed', message: 'Decoder lost' });
    await flushPromises();

    actions.startPlayback();
    await clock.advanceTime(500);

    expect(getPlayer().heardSpans).toEqual([{ startMs: 3000, endMs: 3500, rate: 1 }]);
  });
});

describe('deleting the open item', () => {
  test.each([1000, 2500])('closes it %s ms into playback', async (elapsedMs) => {
    const fixture = await createPlayingFixture();
    await fixture.clock.advanceTime(elapsedMs);

    await deleteItem(fixture, fixture.itemId);
    await fixture.clock.advanceTime(10_000);

    expect(fixture.getState()).toMatchObject({
      itemId: null,
      loadStatus: 'closed',
      isRunning: false,
    });
    expect(listLivePlayers(fixture)).toEqual([]);
  });

  test('cancels its load', async () => {
    const fixture = await createPlaybackFixture();
    const { id } = await addNextItem(fixture);
    fixture.services.mediaPlayerProvider.faults.loadDelayMs = 300;
    void fixture.actions.openItem(id, { shouldPlay: true });
    await fixture.clock.advanceTime(100);

    await deleteItem(fixture, id);
    await fixture.clock.advanceTime(1000);

    expect(fixture.getState().loadStatus).toBe('closed');
  });

  test('removes the lock screen controls and gives up the audio', async () => {
    const fixture = await createPlayingFixture();

    await deleteItem(fixture, fixture.itemId);

    expect(fixture.services.remoteControls.nowPlaying).toBeNull();
    expect(fixture.services.audioFocus.isHeld).toBe(false);
  });
});

describe('the end of an item', () => {
  test('Play restarts a finished item', async () => {
    const { actions, clock, getPlayer } = await createPlayingFixture({ mode: 'continuous' });
    await clock.advanceTime(7000);

    actions.startPlayback();
    await clock.advanceTime(500);

    expect(getPlayer().heardSpans.at(-1)).toEqual({ startMs: 0, endMs: 500, rate: 1 });
  });

  test.each([
    ['continuous', 6500],
    ['interval', 15_500],
  ])('the next available item follows in %s mode', async (mode, elapsedMs) => {
    const fixture = await createPlayingFixture({ mode });
    await addNextItem(fixture, { available: false });
    const { id } = await addNextItem(fixture);

    await fixture.clock.advanceTime(elapsedMs);

    expect(fixture.getState().itemId).toBe(id);
    expect(fixture.getPlayer().heardSpans).toEqual([{ startMs: 0, endMs: 500, rate: 1 }]);
  });

  test.each([
    [
      'in pause-at-end mode',
      ({ actions }) => actions.updatePracticeSettings({ mode: 'pauseAtEnd' }),
    ],
    ['in loop mode', ({ actions }) => actions.updatePracticeSettings({ mode: 'loop' })],
    ['in Edit', ({ actions }) => actions.setFreePlayback(true)],
    [
      'with "Play next lesson" off',
      ({ stores }) => stores.settings.getState().updateSettings({ playNextLesson: false }),
    ],
  ])('no item follows %s', async (_name, arrange) => {
    const fixture = await createPlaybackFixture({ mode: 'continuous' });
    await addNextItem(fixture);
    arrange(fixture);

    fixture.actions.playSentence(2);
    await fixture.clock.advanceTime(10_000);

    expect(fixture.getState()).toMatchObject({
      itemId: fixture.itemId,
      phase: { kind: 'finished' },
    });
  });
});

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

    expect(listLivePlayers(app)).toMatchObject([{ isPlaying: true, positionMs: 1500 }]);
  });
});

test('an item that is opened again before its position is written resumes there', async () => {
  const fixture = await createPlayingFixture({ mode: 'continuous' });
  const { id } = await addNextItem(fixture);
  await fixture.clock.advanceTime(3000);
  void fixture.stores.library
    .getState()
    .commitChange(
      () => new Promise((resolve) => fixture.clock.startTimer(500, () => resolve(null))),
    );

  void fixture.actions.openItem(id);
  void fixture.actions.openItem(fixture.itemId);
  await fixture.clock.advanceTime(1000);

  expect(fixture.getPlayer().positionMs).toBe(3000);
});

describe('edits to the playing item', () => {
  function replaceSentences({ stores, itemId }, rangesMs) {
    return stores.segmentation
      .getState()
      .replaceSentences(itemId, createSentences(rangesMs), { segSource: 'manual' });
  }

  test('a new boundary ahead becomes the stop', async () => {
    const fixture = await createPlayingFixture({ mode: 'pauseAtEnd' });
    await fixture.clock.advanceTime(500);

    await replaceSentences(fixture, [
      [0, 1200],
      [1200, 2000],
      [2000, 6000],
    ]);
    await fixture.clock.advanceTime(5000);

    expect(fixture.getPlayer().positionMs).toBe(1200);
  });

  test('a deleted boundary no longer stops playback', async () => {
    const fixture = await createPlayingFixture({ mode: 'pauseAtEnd' });

    await replaceSentences(fixture, [
      [0, 4000],
      [4000, 6000],
    ]);
    await fixture.clock.advanceTime(5000);

    expect(fixture.getPlayer().positionMs).toBe(4000);
  });

  test('an edit elsewhere keeps the countdown', async () => {
    const fixture = await createPlayingFixture();
    await fixture.clock.advanceTime(2500);

    await replaceSentences(fixture, [
      [0, 2000],
      [2000, 6000],
    ]);

    expect(fixture.getState()).toMatchObject({ phase: { kind: 'countdown' }, sentenceIndex: 0 });
  });

  test('after the boundary at a stop is deleted, Play finishes the merged sentence', async () => {
    const fixture = await createPlayingFixture({ mode: 'pauseAtEnd' });
    await fixture.clock.advanceTime(2500);

    await replaceSentences(fixture, [
      [0, 4000],
      [4000, 6000],
    ]);
    fixture.actions.startPlayback();
    await fixture.clock.advanceTime(5000);

    expect(fixture.getPlayer().heardSpans[1]).toEqual({ startMs: 2000, endMs: 4000, rate: 1 });
  });
});
