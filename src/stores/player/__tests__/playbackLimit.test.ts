import { addTestItem } from '../../../test-utils/addTestItem';
import { TRIAL_DURATION_MS } from '../../../test-utils/createAppFixture';
import {
  createEvenSentences,
  createPlayingFixture,
  freezeJavaScriptTimers,
} from '../../../test-utils/createPlaybackFixture';
import { SUCCESS_DISPLAY_MS } from '../../billing/paywallStore';

freezeJavaScriptTimers();

const sentences = createEvenSentences(20, 10_000);

async function createExpiredFixture(options?) {
  const fixture = await createPlayingFixture({
    mode: 'continuous',
    item: { sentences },
    ...options,
  });
  fixture.clock.shiftWallTime(TRIAL_DURATION_MS);
  return fixture;
}

test('playback is unlimited during the trial', async () => {
  const { clock, getPlayer } = await createPlayingFixture({
    mode: 'continuous',
    item: { sentences },
  });

  await clock.advanceTime(70_000);

  expect(getPlayer().isPlaying).toBe(true);
});

test('after the trial, playback pauses at 60 s and the Paywall appears', async () => {
  const { clock, getPlayer, getState, stores } = await createExpiredFixture();

  await clock.advanceTime(70_000);

  expect(getPlayer().positionMs).toBe(60_000);
  expect(getState().isLimitReached).toBe(true);
  expect(stores.paywall.getState().reason).toBe('playbackLimit');
});

test('a trial that expires during playback leaves the 60 s', async () => {
  const { clock, getPlayer } = await createPlayingFixture({
    mode: 'continuous',
    item: { sentences },
  });
  await clock.advanceTime(70_000);

  clock.shiftWallTime(TRIAL_DURATION_MS);
  await clock.advanceTime(70_000);

  expect(getPlayer().positionMs).toBe(130_000);
});

test('countdowns do not count', async () => {
  const { clock, getPlayer } = await createExpiredFixture({ mode: 'interval' });

  await clock.advanceTime(100_000);

  expect(getPlayer().positionMs).toBe(60_000);
});

test('the time adds up across items', async () => {
  const fixture = await createExpiredFixture();
  await fixture.clock.advanceTime(45_000);

  await fixture.actions.openItem((await addTestItem(fixture, { sentences })).id, {
    shouldPlay: true,
  });
  await fixture.clock.advanceTime(45_000);

  expect(fixture.getPlayer().positionMs).toBe(15_000);
});

test.each([
  ['the lock screen', ({ services }) => services.remoteControls.sendCommand('next')],
  ['a headset', ({ getPlayer }) => getPlayer().setPlaying(true)],
  ['a long press', ({ actions }) => actions.startFastForward()],
  ['an audition', ({ actions }) => actions.auditionRange(sentences[0])],
])('%s cannot bypass the limit', async (_name, act) => {
  const fixture = await createExpiredFixture();
  await fixture.clock.advanceTime(61_000);
  fixture.stores.paywall.getState().closePaywall();

  act(fixture);
  await fixture.clock.advanceTime(1000);

  expect(fixture.getPlayer().heardSpans).toHaveLength(1);
  expect(fixture.stores.paywall.getState().reason).toBe('playbackLimit');
});

test('playback continues after a purchase', async () => {
  const { clock, getPlayer, getState, stores } = await createExpiredFixture();
  await clock.advanceTime(61_000);

  stores.entitlement.getState().recordStoreAnswer(true);
  await clock.advanceTime(SUCCESS_DISPLAY_MS + 500);

  expect(getPlayer().positionMs).toBe(60_500);
  expect(getState().isLimitReached).toBe(false);
});

test('an item that was opened at the limit plays after a purchase', async () => {
  const fixture = await createExpiredFixture();
  await fixture.clock.advanceTime(61_000);
  const { id } = await addTestItem(fixture, { sentences });
  await fixture.actions.openItem(id, { shouldPlay: true });

  fixture.stores.entitlement.getState().recordStoreAnswer(true);
  await fixture.clock.advanceTime(SUCCESS_DISPLAY_MS + 500);

  expect(fixture.getPlayer().positionMs).toBe(500);
});

test('the next launch has 60 s again', async () => {
  const { clock, relaunchApp } = await createExpiredFixture();
  await clock.advanceTime(61_000);

  const { actions, getPlayer } = await relaunchApp();
  actions.startPlayback();
  await clock.advanceTime(1000);

  expect(getPlayer().isPlaying).toBe(true);
});
