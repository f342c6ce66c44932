import { addTestItem } from '../../../test-utils/addTestItem';
import {
  createEvenSentences,
  createPlaybackFixture,
  createPlayingFixture,
  createSentences,
  freezeJavaScriptTimers,
} from '../../../test-utils/createPlaybackFixture';
import { createTestWaveform } from '../../../test-utils/FakeFileSystem';

freezeJavaScriptTimers();

function listHeardRanges(player) {
  return player.heardSpans.map((span) => [span.startMs, span.endMs]);
}

describe('starred practice', () => {
  async function createStarredFixture(settings?) {
    const fixture = await createPlaybackFixture({
      item: { sentences: createEvenSentences(5) },
      ...settings,
    });
    [1, 3].forEach(fixture.stores.stars.getState().toggleStar);
    fixture.actions.startStarredPractice();
    return fixture;
  }

  test.each(['interval', 'continuous'])(
    'plays only the starred sentences in %s mode',
    async (mode) => {
      const { clock, getPlayer } = await createStarredFixture({ mode });

      await clock.advanceTime(30_000);

      expect(listHeardRanges(getPlayer())).toEqual([
        [2000, 4000],
        [6000, 8000],
      ]);
    },
  );

  test('next moves to the next starred sentence', async () => {
    const { actions, getState } = await createStarredFixture();

    actions.skipToNext();

    expect(getState().sentenceIndex).toBe(3);
  });

  test('neither finishes the item nor leads to the next one', async () => {
    const fixture = await createStarredFixture();
    await addTestItem(fixture);

    await fixture.clock.advanceTime(30_000);

    expect(fixture.getState().itemId).toBe(fixture.itemId);
    expect(fixture.getItem().finishedAt).toBeNull();
  });

  test('after leaving it at its end, Play continues with the following sentence', async () => {
    const { actions, clock, getState } = await createStarredFixture();
    await clock.advanceTime(30_000);

    actions.clearSelection();
    actions.startPlayback();

    expect(getState().sentenceIndex).toBe(4);
  });

  test('removing its last star at its end does not finish the item', async () => {
    const { actions, clock, getItem, stores } = await createStarredFixture();
    await clock.advanceTime(30_000);

    [1, 3].forEach(stores.stars.getState().toggleStar);
    actions.savePosition();
    await clock.advanceTime(0);

    expect(getItem().finishedAt).toBeNull();
  });

  test('ends when the last star is removed', async () => {
    const { getState, stores } = await createStarredFixture();

    [1, 3].forEach(stores.stars.getState().toggleStar);

    expect(getState().selection).toBeNull();
  });

  test('does not start without a star', async () => {
    const { actions, getState } = await createPlaybackFixture();

    actions.startStarredPractice();

    expect(getState()).toMatchObject({ selection: null, isRunning: false });
  });
});

describe('passage practice', () => {
  const item = { sentences: createEvenSentences(5) };

  test('repeats the passage with its countdowns', async () => {
    const { actions, clock, getPlayer } = await createPlaybackFixture({ item });

    actions.startPassagePractice(2, 1);
    await clock.advanceTime(14_000);

    expect(listHeardRanges(getPlayer())).toEqual([
      [2000, 4000],
      [4000, 6000],
      [2000, 4000],
    ]);
  });

  test('repeats without inner stops in continuous mode', async () => {
    const { actions, clock, getPlayer } = await createPlaybackFixture({ item, mode: 'continuous' });

    actions.startPassagePractice(3, 4);
    await clock.advanceTime(8000);

    expect(listHeardRanges(getPlayer())).toEqual([
      [6000, 10_000],
      [6000, 10_000],
    ]);
  });

  test('ends with an item change', async () => {
    const fixture = await createPlaybackFixture({ item });
    fixture.actions.startPassagePractice(1, 2);

    await fixture.actions.openItem((await addTestItem(fixture, item)).id);

    expect(fixture.getState().selection).toBeNull();
  });
});

describe('hands-free options', () => {
  const textbookItem = {
    sentences: createSentences([
      [0, 8000],
      [8000, 16_000],
    ]),
    waveform: createTestWaveform(
      16_000,
      createSentences([
        [1000, 5000],
        [11_000, 15_000],
      ]),
    ),
  };

  test.each([
    [1, 5000],
    [0.5, 9000],
  ])('at %sx, 4 s of speech get a matched countdown of %s ms', async (speed, durationMs) => {
    const { clock, getState } = await createPlayingFixture({
      item: textbookItem,
      matchSentenceLength: true,
      speed,
    });

    await clock.advanceTime(8000 / speed + 100);

    expect(getState().phase).toMatchObject({ kind: 'countdown', durationMs });
  });

  test('a matched countdown lasts at most 20 s', async () => {
    const { clock, getState } = await createPlayingFixture({
      item: { sentences: createEvenSentences(2, 25_000), waveform: null, segSource: 'subtitle' },
      matchSentenceLength: true,
    });

    await clock.advanceTime(25_100);

    expect(getState().phase).toMatchObject({ kind: 'countdown', durationMs: 20_000 });
  });

  test('the hands-free loop counts down after each pass and then plays the next sentence', async () => {
    const { clock, getPlayer } = await createPlayingFixture({
      mode: 'loop',
      loopCount: 2,
      handsFreeLoop: true,
    });

    await clock.advanceTime(10_500);

    expect(listHeardRanges(getPlayer())).toEqual([
      [0, 2000],
      [0, 2000],
      [2000, 2500],
    ]);
  });

  test.each(['interval', 'continuous'])(
    'skip silence plays only the padded speech in %s mode',
    async (mode) => {
      const { clock, getPlayer } = await createPlayingFixture({
        item: textbookItem,
        skipSilence: true,
        mode,
      });

      await clock.advanceTime(20_000);

      expect(listHeardRanges(getPlayer())).toEqual([
        [850, 5250],
        [10_850, 15_250],
      ]);
    },
  );

  test('skip silence jumps over the gap between cues', async () => {
    const { clock, getPlayer } = await createPlayingFixture({
      item: {
        sentences: createSentences([
          [1000, 2000],
          [9000, 10_000],
        ]),
        waveform: null,
        segSource: 'subtitle',
      },
      skipSilence: true,
    });

    await clock.advanceTime(10_000);

    expect(listHeardRanges(getPlayer())).toEqual([
      [1000, 2000],
      [9000, 10_000],
    ]);
  });

  test("the padding never reaches a neighbor's speech", async () => {
    const { actions, clock, getPlayer } = await createPlaybackFixture({
      item: {
        waveform: createTestWaveform(
          6000,
          createSentences([
            [1000, 1980],
            [2020, 3980],
            [4020, 5000],
          ]),
        ),
      },
      mode: 'pauseAtEnd',
      skipSilence: true,
    });

    actions.playSentence(1);
    await clock.advanceTime(5000);

    expect(listHeardRanges(getPlayer())).toEqual([[2000, 4000]]);
  });
});
