import {
  createEvenSentences,
  createPlayingFixture,
  createSentences,
  freezeJavaScriptTimers,
} from '../../../test-utils/createPlaybackFixture';

freezeJavaScriptTimers();

const mode = 'pauseAtEnd';

describe('near a sentence end', () => {
  test('Play 10 ms before the end finishes the sentence and stops once', async () => {
    const { actions, clock, getPlayer } = await createPlayingFixture({ mode });
    await clock.advanceTime(1990);
    actions.pausePlayback();

    actions.startPlayback();
    await clock.advanceTime(1000);
    actions.startPlayback();
    await clock.advanceTime(3000);

    expect(getPlayer().heardSpans.map((span) => span.endMs)).toEqual([1990, 2000, 4000]);
  });

  test('Play does not pause again at once when the pause came to rest past the end', async () => {
    const { actions, clock, getState } = await createPlayingFixture({
      mode,
      faults: { pauseOvershootMs: 30 },
    });
    await clock.advanceTime(1990);
    actions.pausePlayback();

    actions.startPlayback();
    await clock.advanceTime(500);

    expect(getState()).toMatchObject({ phase: { kind: 'playing' }, sentenceIndex: 1 });
  });

  test.each([
    [50, []],
    [51, [2000]],
  ])(
    'resuming after an overshoot of %s ms seeks to %j',
    async (pauseOvershootMs, expectedTargetsMs) => {
      const { actions, clock, getPlayer } = await createPlayingFixture({
        mode,
        faults: { pauseOvershootMs },
      });
      await clock.advanceTime(3000);

      actions.startPlayback();

      expect(getPlayer().seekTargetsMs).toEqual(expectedTargetsMs);
    },
  );
});

describe('late and stale seeks', () => {
  test.each([200, 2000])(
    'a repeat leaks nothing of the next sentence when a seek takes %s ms',
    async (seekDelayMs) => {
      const { clock, getPlayer } = await createPlayingFixture({
        mode: 'loop',
        faults: { seekDelayMs },
      });

      await clock.advanceTime(20_000);

      expect(getPlayer().heardSpans).toEqual(Array(3).fill({ startMs: 0, endMs: 2000, rate: 1 }));
    },
  );

  test.each([400, 2000])(
    'a stale position does not cut short a pass of %s ms',
    async (durationMs) => {
      const { clock, getPlayer } = await createPlayingFixture({
        mode: 'loop',
        faults: { stalePositionMs: 800 },
        item: { sentences: createEvenSentences(3, durationMs) },
      });

      await clock.advanceTime(20_000);

      expect(getPlayer().heardSpans).toEqual(
        Array(3).fill({ startMs: 0, endMs: durationMs, rate: 1 }),
      );
    },
  );

  test('a stale position is not accepted when the expected one approaches it', async () => {
    const { actions, clock, getPlayer } = await createPlayingFixture({
      mode,
      faults: { seekDelayMs: 400, stalePositionMs: 600 },
      item: { sentences: createEvenSentences(3, 430) },
    });
    actions.replaySentence();
    await clock.advanceTime(600);

    actions.replaySentence();
    await clock.advanceTime(2000);

    expect(getPlayer().positionMs).toBe(430);
  });

  test('a position that stays away from the target for 1 s is accepted', async () => {
    const { actions, clock, getPlayer, getState } = await createPlayingFixture({
      item: { sentences: createEvenSentences(6) },
    });
    getPlayer().seekToPosition = () => Promise.reject(new Error('Not seekable'));

    actions.playSentence(4);
    await clock.advanceTime(1100);

    expect(getState().sentenceIndex).toBe(0);
  });

  test('a seek that never resolves does not block playback for good', async () => {
    const { actions, clock, getPlayer } = await createPlayingFixture();
    getPlayer().seekToPosition = () => new Promise(() => {});

    actions.replaySentence();
    await clock.advanceTime(5100);

    expect(getPlayer().isPlaying).toBe(true);
  });

  test.each(['continuous', 'pauseAtEnd'])(
    'twenty quick swipes land on sentence 21 in %s mode',
    async (swipeMode) => {
      const { actions, clock, getPlayer, getState } = await createPlayingFixture({
        mode: swipeMode,
        faults: { seekDelayMs: 60, stalePositionMs: 300, eventDelayMs: 100 },
        item: { sentences: createEvenSentences(30) },
      });

      for (let swipeIndex = 0; swipeIndex < 20; swipeIndex++) {
        actions.skipToNext();
        await clock.advanceTime(swipeIndex % 2 === 0 ? 20 : 90);
      }
      await clock.advanceTime(1000);

      expect(getState()).toMatchObject({ sentenceIndex: 20, phase: { kind: 'playing' } });
      expect(getPlayer().heardSpans.at(-1).startMs).toBe(40_000);
    },
  );
});

describe('late reports of requested changes', () => {
  test.each([100, 600])(
    'a double tap keeps playing when events are %s ms late',
    async (eventDelayMs) => {
      const { actions, clock, getPlayer } = await createPlayingFixture({
        mode: 'continuous',
        faults: { eventDelayMs },
      });
      await clock.advanceTime(1500);

      actions.togglePlayback();
      await clock.advanceTime(300);
      actions.togglePlayback();
      await clock.advanceTime(2000);

      expect(getPlayer().isPlaying).toBe(true);
    },
  );

  test('the report of a start does not undo the pause that followed it', async () => {
    const { actions, clock, getPlayer } = await createPlayingFixture({
      faults: { eventDelayMs: 600 },
    });

    actions.pausePlayback();
    await clock.advanceTime(3000);

    expect(getPlayer().heardSpans).toEqual([]);
  });
});

describe('changes that the controller did not request', () => {
  test('a headset pause pauses', async () => {
    const { clock, getPlayer, getState } = await createPlayingFixture();
    await clock.advanceTime(1200);

    getPlayer().setPlaying(false);
    await clock.advanceTime(250);

    expect(getState().phase.kind).toBe('paused');
  });

  test('a headset play at a stop plays the next sentence up to its stop', async () => {
    const { clock, getPlayer } = await createPlayingFixture({ mode });
    await clock.advanceTime(2100);

    getPlayer().setPlaying(true);
    await clock.advanceTime(5000);

    expect(getPlayer().positionMs).toBe(4000);
  });

  test('a headset press during a countdown pauses', async () => {
    const { clock, getPlayer, getState } = await createPlayingFixture();
    await clock.advanceTime(2500);

    getPlayer().setPlaying(true);
    await clock.advanceTime(5000);

    expect(getState().phase.kind).toBe('stoppedAtEnd');
    expect(getPlayer().positionMs).toBe(2000);
  });

  test('a player that starts by itself after a seek is paused', async () => {
    const { actions, clock, getPlayer } = await createPlayingFixture({
      faults: { startsAfterSeek: true },
    });
    actions.pausePlayback();

    actions.seekToPosition(3000);
    await clock.advanceTime(3000);

    expect(getPlayer().heardSpans).toEqual([]);
  });

  test('a player that resumes by itself after a call is paused', async () => {
    const { clock, getPlayer, services } = await createPlayingFixture();
    services.audioFocus.reportLoss('interrupted');
    await clock.advanceTime(60_000);

    getPlayer().setPlaying(true);
    await clock.advanceTime(1000);

    expect(getPlayer().heardSpans).toEqual([]);
  });

  test('a seek arms the stop of the sentence reached', async () => {
    const { clock, getPlayer } = await createPlayingFixture({
      mode,
      item: { sentences: createEvenSentences(6) },
    });

    getPlayer().jumpToPosition(7000);
    await clock.advanceTime(5000);

    expect(getPlayer().positionMs).toBe(8000);
  });
});

describe('media that ends before the last endMs', () => {
  const faults = { earlyEndMs: 300 };

  test('finishes the item', async () => {
    const { actions, clock, getState } = await createPlayingFixture({ mode, faults });

    actions.playSentence(2);
    await clock.advanceTime(3000);

    expect(getState().phase.kind).toBe('finished');
  });

  test('still plays every loop pass', async () => {
    const { actions, clock, getPlayer } = await createPlayingFixture({ mode: 'loop', faults });

    actions.playSentence(2);
    await clock.advanceTime(10_000);

    expect(getPlayer().heardSpans).toEqual(Array(3).fill({ startMs: 4000, endMs: 5700, rate: 1 }));
  });

  test('plays to its full length after a restart when the early end does not recur', async () => {
    const { actions, clock, getPlayer, getState } = await createPlayingFixture({ mode });
    await clock.advanceTime(1500);
    getPlayer().pausePlayback();
    await getPlayer().reportEvent({ type: 'ended' });

    actions.startPlayback();
    await clock.advanceTime(3000);

    expect(getState().phase.kind).toBe('stoppedAtEnd');
  });

  test('does not wait for sentences past the real end', async () => {
    const { clock, getState } = await createPlayingFixture({
      mode,
      faults: { earlyEndMs: 2500 },
      item: {
        sentences: createSentences([
          [0, 2000],
          [2000, 4000],
        ]),
      },
    });

    await clock.advanceTime(2000);

    expect(getState().phase.kind).toBe('finished');
  });
});
