import { addTestItem } from '../../../test-utils/addTestItem';
import {
  createEvenSentences,
  createPlaybackFixture,
  createSentences,
} from '../../../test-utils/createPlaybackFixture';
import { flushPromises } from '../../../test-utils/FakeClock';
import { replaceSentences } from '../../../test-utils/replaceSentences';

/** The second of three sentences, from 2 s to 4 s, is starred. */
async function createStarFixture() {
  const fixture = await createPlaybackFixture();
  const { stars } = fixture.stores;
  stars.getState().toggleStar(1);
  await flushPromises();
  return {
    ...fixture,
    getStars: stars.getState,
    saveRanges: (rangesMs) =>
      replaceSentences(fixture.stores, fixture.itemId, createSentences(rangesMs), {
        segSource: 'manual',
      }),
  };
}

test('a star survives a relaunch', async () => {
  const { relaunchApp } = await createStarFixture();

  const { stores } = await relaunchApp();

  expect(stores.stars.getState().starredIndices).toEqual([1]);
});

test('a removed star stays removed', async () => {
  const { getStars, relaunchApp } = await createStarFixture();
  getStars().toggleStar(1);
  await flushPromises();

  const { stores } = await relaunchApp();

  expect(stores.stars.getState().starredIndices).toEqual([]);
});

test('another item has its own stars', async () => {
  const fixture = await createStarFixture();

  await fixture.actions.openItem(
    (await addTestItem(fixture, { sentences: createEvenSentences(3) })).id,
  );

  expect(fixture.getStars().starredIndices).toEqual([]);
});

test.each([
  [
    'an earlier split',
    [
      [0, 1000],
      [1000, 2000],
      [2000, 4000],
      [4000, 6000],
    ],
    [2],
  ],
  [
    'a merge',
    [
      [0, 4000],
      [4000, 6000],
    ],
    [0],
  ],
  [
    'cues with a gap at its time',
    [
      [0, 2800],
      [5000, 6000],
    ],
    [0],
  ],
  [
    'cues that end before it',
    [
      [0, 500],
      [500, 1000],
    ],
    [1],
  ],
])('a star follows its time through %s', async (_name, rangesMs, expectedIndices) => {
  const { getStars, saveRanges } = await createStarFixture();

  await saveRanges(rangesMs);

  expect(getStars().starredIndices).toEqual(expectedIndices);
});

test('undoing a merge restores both stars', async () => {
  const { getStars, saveRanges } = await createStarFixture();
  getStars().toggleStar(2);
  await saveRanges([[0, 6000]]);

  await saveRanges([
    [0, 2000],
    [2000, 4000],
    [4000, 6000],
  ]);

  expect(getStars().starredIndices).toEqual([1, 2]);
});

test('one tap removes all stars of a merged sentence', async () => {
  const { getStars, saveRanges } = await createStarFixture();
  getStars().toggleStar(2);
  await saveRanges([[0, 6000]]);

  getStars().toggleStar(0);

  expect(getStars().starredIndices).toEqual([]);
});

test('a star that cannot be saved is taken back with an error', async () => {
  const { getStars, services, stores } = await createStarFixture();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(services.database, 'runStatement').mockRejectedValueOnce(new Error('Disk full'));

  getStars().toggleStar(0);
  await flushPromises();

  expect(getStars().starredIndices).toEqual([1]);
  expect(stores.toast.getState().lastToast.kind).toBe('error');
});
