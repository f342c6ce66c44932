import { findContinueItem } from '../../../domain/library/itemQueries';
import { addTestItem } from '../../../test-utils/addTestItem';
import {
  createEvenSentences,
  createPlaybackFixture,
  createPlayingFixture,
  freezeJavaScriptTimers,
} from '../../../test-utils/createPlaybackFixture';
import { flushPromises } from '../../../test-utils/FakeClock';

freezeJavaScriptTimers();

const sentences = createEvenSentences(10);

test('the position is saved every 5 s', async () => {
  const { clock, getItem } = await createPlayingFixture({
    mode: 'continuous',
    item: { sentences },
  });

  await clock.advanceTime(11_000);

  expect(getItem()).toMatchObject({ lastPositionMs: 10_000, lastSentenceIndex: 5 });
});

test.each([
  ['a pause', ({ actions }) => actions.pausePlayback()],
  ['leaving the Player', ({ actions }) => actions.savePosition()],
  ['going to the background', ({ services }) => services.appLifecycle.emitEvent('background')],
  ['an item change', async (fixture) => fixture.actions.openItem((await addTestItem(fixture)).id)],
])('the position is saved on %s', async (_name, act) => {
  const fixture = await createPlayingFixture();
  await fixture.clock.advanceTime(1200);

  await act(fixture);
  await flushPromises();

  expect(fixture.getItem().lastPositionMs).toBe(1200);
});

test('playing makes the item the last one played', async () => {
  const { getItem } = await createPlayingFixture();

  expect(getItem().lastPlayedAt).toBe('2027-01-01T12:00:00.000Z');
});

test('playing makes the item the last one played after the wall clock was set back', async () => {
  const fixture = await createPlayingFixture();
  const { id } = await addTestItem(fixture);
  await fixture.actions.openItem(id);
  fixture.clock.shiftWallTime(-3_600_000);

  fixture.actions.startPlayback();
  await flushPromises();

  expect(findContinueItem(fixture.stores.library.getState().items).id).toBe(id);
});

test('an item keeps its progress when its player ends long before the media does', async () => {
  const { clock, getPlayer, relaunchApp } = await createPlayingFixture({
    mode: 'continuous',
    item: { sentences },
  });
  await clock.advanceTime(5000);
  await getPlayer().reportEvent({ type: 'ended' });
  await flushPromises();

  const { getState } = await relaunchApp();

  expect(getState().sentenceIndex).toBe(2);
});

test('nothing is saved before the restore seek has finished', async () => {
  const { actions, getItem, services } = await createPlayingFixture({
    faults: { seekDelayMs: 500 },
    item: { sentences, lastPositionMs: 9000 },
  });

  actions.pausePlayback();
  services.appLifecycle.emitEvent('background');
  await flushPromises();

  expect(getItem().lastPositionMs).toBe(9000);
});

test.each([
  ['continuous', 9000],
  ['interval', 8000],
])('in %s mode an item saved at 9000 ms resumes at %s ms', async (mode, expectedMs) => {
  const { getPlayer } = await createPlaybackFixture({
    mode,
    item: { sentences, lastPositionMs: 9000 },
  });

  expect(getPlayer().positionMs).toBe(expectedMs);
});

test('an item left at a sentence end resumes with the sentence just heard', async () => {
  const { actions, clock, relaunchApp } = await createPlaybackFixture({ mode: 'pauseAtEnd' });
  actions.playSentence(1);
  await clock.advanceTime(3000);

  const { getState } = await relaunchApp();

  expect(getState().sentenceIndex).toBe(1);
});

describe('a finished item', () => {
  test('is marked in the library', async () => {
    const { clock, getItem } = await createPlayingFixture({ mode: 'continuous' });

    await clock.advanceTime(7000);

    expect(getItem().finishedAt).toBe('2027-01-01T12:00:06.000Z');
  });

  const item = { lastPositionMs: 5999, finishedAt: '2026-12-31T12:00:00.000Z' };

  test('opens at its start', async () => {
    const { getPlayer } = await createPlaybackFixture({ item });

    expect(getPlayer().positionMs).toBe(0);
  });

  test('stays finished when it is only opened', async () => {
    const { actions, getItem } = await createPlaybackFixture({ item });

    actions.savePosition();
    await flushPromises();

    expect(getItem().finishedAt).toBe(item.finishedAt);
  });

  test.each([
    ['Edit', ({ actions }) => actions.setFreePlayback(true)],
    ['passage practice', ({ actions }) => actions.startPassagePractice(0, 1)],
  ])('stays finished during %s', async (_name, act) => {
    const fixture = await createPlayingFixture({ mode: 'continuous' });
    await fixture.clock.advanceTime(7000);

    act(fixture);
    fixture.actions.savePosition();
    await flushPromises();

    expect(fixture.getItem().finishedAt).not.toBeNull();
  });

  test('is in progress again once it plays', async () => {
    const { getItem } = await createPlayingFixture({ item });

    expect(getItem().finishedAt).toBeNull();
  });
});
