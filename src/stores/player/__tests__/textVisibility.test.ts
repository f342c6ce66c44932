import {
  createEvenSentences,
  createPlaybackFixture,
  createPlayingFixture,
  freezeJavaScriptTimers,
} from '../../../test-utils/createPlaybackFixture';

freezeJavaScriptTimers();

describe('text after listening in continuous mode', () => {
  const settings = { mode: 'continuous', textVisibility: 'afterListening' };

  test.each([
    ['for the last 1.5 s of a long sentence', 6000, 4500],
    ['for the second half of a short sentence', 2000, 1000],
  ])('appears %s', async (_name, durationMs, expectedMs) => {
    const item = { sentences: createEvenSentences(2, durationMs) };
    const { clock, getState } = await createPlayingFixture({ ...settings, item });

    await clock.advanceTime(expectedMs - 50);
    expect(getState().hasHeardSentence).toBe(false);
    await clock.advanceTime(50);
    expect(getState().hasHeardSentence).toBe(true);
  });

  test('is hidden again for the next sentence', async () => {
    const { clock, getState } = await createPlayingFixture(settings);

    await clock.advanceTime(2100);

    expect(getState()).toMatchObject({ sentenceIndex: 1, hasHeardSentence: false });
  });

  test('appears during a passage too', async () => {
    const { actions, clock, getState } = await createPlaybackFixture(settings);

    actions.startPassagePractice(0, 1);
    await clock.advanceTime(1500);

    expect(getState().hasHeardSentence).toBe(true);
  });
});
