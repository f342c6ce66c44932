import { addTestItem } from '../../../test-utils/addTestItem';
import {
  createEvenSentences,
  createPlaybackFixture,
  freezeJavaScriptTimers,
} from '../../../test-utils/createPlaybackFixture';

freezeJavaScriptTimers();

const MINUTE_MS = 60_000;

/** Starts playback when a 15-minute timer has `remainingMs` left. */
async function createSleepFixture(remainingMs, options?) {
  const fixture = await createPlaybackFixture(options);
  fixture.stores.sleepTimer.getState().startSleepTimer(15);
  await fixture.clock.advanceTime(15 * MINUTE_MS - remainingMs);
  fixture.actions.startPlayback();
  return fixture;
}

test('on expiry playback pauses and the timer clears', async () => {
  const { clock, getPlayer, stores } = await createSleepFixture(1000);

  await clock.advanceTime(5000);

  expect(getPlayer()).toMatchObject({ isPlaying: false, positionMs: 1000 });
  expect(stores.sleepTimer.getState().endsAtMs).toBeNull();
});

test('playback does not resume after an expiry during a countdown', async () => {
  const { clock, getPlayer } = await createSleepFixture(3000);

  await clock.advanceTime(20_000);

  expect(getPlayer().heardSpans).toHaveLength(1);
});

test('the wall clock is checked at every poll', async () => {
  const { clock, getPlayer } = await createSleepFixture(10 * MINUTE_MS);

  clock.shiftWallTime(10 * MINUTE_MS);
  await clock.advanceTime(50);

  expect(getPlayer().isPlaying).toBe(false);
});

test('the wall clock is checked before a countdown resumes playback', async () => {
  const { clock, getPlayer } = await createSleepFixture(10 * MINUTE_MS);
  await clock.advanceTime(2500);

  clock.shiftWallTime(10 * MINUTE_MS);
  await clock.advanceTime(5000);

  expect(getPlayer().heardSpans).toHaveLength(1);
});

test('Play works after an expiry that passed while the app was suspended', async () => {
  const { actions, clock, getPlayer, stores } = await createPlaybackFixture();
  stores.sleepTimer.getState().startSleepTimer(15);
  clock.shiftWallTime(60 * MINUTE_MS);

  actions.togglePlayback();
  await clock.advanceTime(500);

  expect(getPlayer().isPlaying).toBe(true);
});

test('the position survives expiry and reopening', async () => {
  const { clock, relaunchApp } = await createSleepFixture(3000, { mode: 'continuous' });
  await clock.advanceTime(60_000);

  const { getItem, getState } = await relaunchApp();

  expect(getItem().lastPositionMs).toBe(3000);
  expect(getState().sentenceIndex).toBe(1);
});

test('the timer survives an item change', async () => {
  const fixture = await createSleepFixture(7000, { mode: 'continuous' });
  const { id } = await addTestItem(fixture, { sentences: createEvenSentences(3) });

  await fixture.clock.advanceTime(20_000);

  expect(fixture.getState()).toMatchObject({ itemId: id, isRunning: false });
  expect(fixture.getPlayer().positionMs).toBe(1000);
});

test('an expiry during the change to the next lesson leaves it paused', async () => {
  const fixture = await createSleepFixture(MINUTE_MS, { mode: 'continuous' });
  const { id } = await addTestItem(fixture, { sentences: createEvenSentences(3) });
  await fixture.clock.advanceTime(100);
  jest
    .spyOn(fixture.getPlayer(), 'release')
    .mockImplementation(() => fixture.clock.shiftWallTime(MINUTE_MS));

  await fixture.clock.advanceTime(7000);

  expect(fixture.getState()).toMatchObject({ itemId: id, isRunning: false });
});

test('a cancelled timer does not pause', async () => {
  const { clock, getPlayer, stores } = await createSleepFixture(1000);

  stores.sleepTimer.getState().cancelSleepTimer();
  await clock.advanceTime(1500);

  expect(getPlayer().isPlaying).toBe(true);
});

test.each([
  [5, 15],
  [500, 120],
])('%s minutes become %s', async (requestedMinutes, expectedMinutes) => {
  const { stores } = await createPlaybackFixture();

  stores.sleepTimer.getState().startSleepTimer(requestedMinutes);

  expect(stores.sleepTimer.getState().durationMinutes).toBe(expectedMinutes);
});
