import { addTestItem } from './addTestItem';
import { createAppFixture } from './createAppFixture';
import { flushPromises } from './FakeClock';

export function createSentences(rangesMs) {
  return rangesMs.map(([startMs, endMs]) => ({ startMs, endMs, text: null }));
}

/** Sentences of equal length that partition the track, as detection produces them. */
export function createEvenSentences(sentenceCount, durationMs = 2000) {
  const indices = [...Array(sentenceCount).keys()];
  return createSentences(indices.map((index) => [index * durationMs, (index + 1) * durationMs]));
}

function wrapApp(app, itemId) {
  const { services, stores } = app;
  const { players } = services.mediaPlayerProvider;
  return {
    ...app,
    itemId,
    clock: services.clock,
    /** The store's actions. Its fields are a snapshot; read them with `getState`. */
    actions: stores.playback.getState(),
    getState: stores.playback.getState,
    getItem: () => stores.library.getState().items[itemId],
    /** The most recently created player. */
    getPlayer: () => players.at(-1),
    /** Starts the app again on the same storage, and opens the item. */
    async relaunchApp() {
      const relaunched = wrapApp(await createAppFixture(services), itemId);
      await relaunched.actions.openItem(itemId);
      await flushPromises();
      return relaunched;
    },
  };
}

/**
 * Launches the app and opens an item of three 2 s sentences, unless `item` says otherwise (see
 * `addTestItem`). `faults` are those of `FakeMediaPlayer`; other options are practice settings.
 */
export async function createPlaybackFixture({ item = {}, faults = {}, ...settings } = {}) {
  const app = await createAppFixture();
  if (item.sentences === null) app.services.audioAnalyzer.decodeGate.pause();
  Object.assign(app.services.mediaPlayerProvider.faults, faults);
  const { id } = await addTestItem(app, { sentences: createEvenSentences(3), ...item });
  const fixture = wrapApp(app, id);
  fixture.actions.updatePracticeSettings(settings);
  await fixture.actions.openItem(id);
  await flushPromises();
  return fixture;
}

/** The same, with playback started. */
export async function createPlayingFixture(options?) {
  const fixture = await createPlaybackFixture(options);
  fixture.actions.startPlayback();
  await flushPromises();
  return fixture;
}

/** Fails a test whose code relies on `setTimeout`, as it would fail on a locked Android phone. */
export function freezeJavaScriptTimers() {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
  afterEach(() => jest.useRealTimers());
}
