import { addTestItem } from '../../../test-utils/addTestItem';
import {
  createEvenSentences,
  createPlaybackFixture,
  createPlayingFixture,
  freezeJavaScriptTimers,
} from '../../../test-utils/createPlaybackFixture';
import { flushPromises } from '../../../test-utils/FakeClock';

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

  test('the next item follows the last pass of a hands-free loop', async () => {
    const fixture = await createPlaybackFixture({
      mode: 'loop',
      loopCount: 2,
      handsFreeLoop: true,
    });
    const { id } = await addNextItem(fixture);

    fixture.actions.playSentence(2);
    await fixture.clock.advanceTime(10_500);

    expect(fixture.getState()).toMatchObject({ itemId: id, isRunning: true });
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
