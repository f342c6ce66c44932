import {
  createEvenSentences,
  createPlaybackFixture,
  createPlayingFixture,
  createSentences,
  freezeJavaScriptTimers,
} from '../../../test-utils/createPlaybackFixture';

freezeJavaScriptTimers();

describe('previous and next', () => {
  test.each(['continuous', 'pauseAtEnd'])(
    'next plays the next cue from its start in %s mode',
    async (mode) => {
      const { actions, clock, getPlayer } = await createPlaybackFixture({
        mode,
        item: {
          sentences: createSentences([
            [0, 1000],
            [5000, 6000],
          ]),
        },
      });

      actions.skipToNext();
      await clock.advanceTime(500);

      expect(getPlayer().heardSpans).toEqual([{ startMs: 5000, endMs: 5500, rate: 1 }]);
    },
  );

  test('previous on the first sentence repeats it', async () => {
    const { actions, clock, getPlayer } = await createPlayingFixture();
    await clock.advanceTime(1500);

    actions.skipToPrevious();
    await clock.advanceTime(100);

    expect(getPlayer().positionMs).toBe(100);
  });

  test('next on the last sentence changes nothing', async () => {
    const { actions, clock, getPlayer } = await createPlaybackFixture();
    actions.playSentence(2);
    await clock.advanceTime(500);

    actions.skipToNext();
    await clock.advanceTime(500);

    expect(getPlayer().heardSpans).toEqual([{ startMs: 4000, endMs: 5000, rate: 1 }]);
  });

  test('they move 10 s on an unsegmented item', async () => {
    const { actions, clock, getPlayer } = await createPlaybackFixture({
      item: { sentences: null, durationMs: 60_000 },
    });

    actions.skipToNext();
    actions.skipToNext();
    actions.skipToPrevious();
    await clock.advanceTime(100);

    expect(getPlayer().seekTargetsMs).toEqual([10_000, 20_000, 10_000]);
  });
});

describe('seeking', () => {
  test('arms the stop of the sentence reached', async () => {
    const { actions, clock, getPlayer } = await createPlayingFixture({ mode: 'pauseAtEnd' });

    actions.seekToPosition(3000);
    await clock.advanceTime(5000);

    expect(getPlayer().heardSpans).toEqual([{ startMs: 3000, endMs: 4000, rate: 1 }]);
  });

  test('to the end during playback finishes the item', async () => {
    const { actions, getState } = await createPlayingFixture({ mode: 'continuous' });

    actions.seekToPosition(99_000);

    expect(getState().phase.kind).toBe('finished');
  });

  test('ignores a position that is not a number', async () => {
    const { actions, getPlayer } = await createPlayingFixture();

    actions.seekToPosition(NaN);

    expect(getPlayer().seekTargetsMs).toEqual([]);
  });
});

describe('the long press', () => {
  const item = { sentences: createEvenSentences(6) };

  test('plays at 2x through sentence stops, even from pause', async () => {
    const { actions, clock, getPlayer } = await createPlaybackFixture({ item });

    actions.startFastForward();
    await clock.advanceTime(2500);

    expect(getPlayer().heardSpans).toEqual([{ startMs: 0, endMs: 5000, rate: 2 }]);
  });

  test('release restores the rate and arms the stop of the sentence reached', async () => {
    const { actions, clock, getPlayer } = await createPlayingFixture({
      item,
      mode: 'pauseAtEnd',
      speed: 0.8,
    });
    actions.startFastForward();
    await clock.advanceTime(2500);

    actions.stopFastForward();
    await clock.advanceTime(5000);

    expect(getPlayer().heardSpans.at(-1)).toEqual({ startMs: 5000, endMs: 6000, rate: 0.8 });
  });

  test('release pauses again when the press began in a pause', async () => {
    const { actions, clock, getPlayer } = await createPlaybackFixture({ item });
    actions.startFastForward();
    await clock.advanceTime(500);

    actions.stopFastForward();

    expect(getPlayer().isPlaying).toBe(false);
  });

  test('release after a call does not resume', async () => {
    const { actions, getPlayer, services } = await createPlayingFixture({ item });
    actions.startFastForward();
    services.audioFocus.reportLoss('interrupted');

    actions.stopFastForward();

    expect(getPlayer().isPlaying).toBe(false);
  });
});

describe('playback for Edit', () => {
  test('free playback ignores the chosen mode', async () => {
    const { actions, clock, getPlayer } = await createPlaybackFixture({ mode: 'loop' });

    actions.setFreePlayback(true);
    actions.startPlayback();
    await clock.advanceTime(5000);

    expect(getPlayer().heardSpans).toEqual([{ startMs: 0, endMs: 5000, rate: 1 }]);
  });

  test('the chosen mode applies again afterwards', async () => {
    const { actions, clock, getPlayer } = await createPlaybackFixture({ mode: 'pauseAtEnd' });
    actions.setFreePlayback(true);
    actions.startPlayback();
    await clock.advanceTime(2500);

    actions.setFreePlayback(false);
    actions.startPlayback();
    await clock.advanceTime(5000);

    expect(getPlayer().positionMs).toBe(4000);
  });

  test.each(['continuous', 'interval', 'loop'])(
    'an audition plays once in %s mode',
    async (mode) => {
      const { actions, clock, getPlayer } = await createPlaybackFixture({ mode });

      actions.auditionRange({ startMs: 2000, endMs: 4000 });
      await clock.advanceTime(10_000);

      expect(getPlayer().heardSpans).toEqual([{ startMs: 2000, endMs: 4000, rate: 1 }]);
    },
  );
});

describe('settings', () => {
  test('a change in the Player leaves the defaults alone', async () => {
    const { actions, stores } = await createPlaybackFixture();

    actions.updatePracticeSettings({ speed: 0.6 });

    expect(stores.settings.getState().settings.practiceDefaults.speed).toBe(1);
  });

  test('a changed default takes effect without resetting the other choices', async () => {
    const { getState, stores } = await createPlaybackFixture({ speed: 0.6 });

    stores.settings.getState().updatePracticeDefaults({ mode: 'loop' });

    expect(getState().practiceSettings).toMatchObject({ mode: 'loop', speed: 0.6 });
  });

  test('the volume reaches the player', async () => {
    const { actions, getPlayer } = await createPlaybackFixture();

    actions.setVolume(0.4);

    expect(getPlayer().volume).toBe(0.4);
  });
});

describe('the position', () => {
  test('reaches its listeners every 50 ms', async () => {
    const { actions, clock } = await createPlayingFixture();
    const positionsMs = [];
    actions.addPositionListener((sample) => positionsMs.push(sample.positionMs));

    await clock.advanceTime(150);

    expect(positionsMs).toEqual([50, 100, 150]);
  });

  test('changes no store state within a sentence', async () => {
    const { clock, stores } = await createPlayingFixture();
    const listener = jest.fn();
    [stores.playback, stores.stars, stores.recording].forEach((store) => store.subscribe(listener));

    await clock.advanceTime(1900);

    expect(listener).not.toHaveBeenCalled();
  });
});
