import {
  createPlaybackFixture,
  createPlayingFixture,
  createSentences,
  freezeJavaScriptTimers,
} from '../../../test-utils/createPlaybackFixture';
import { createTestWaveform } from '../../../test-utils/FakeFileSystem';

freezeJavaScriptTimers();

const CUES = createSentences([
  [1000, 2000],
  [5000, 6000],
  [8000, 9000],
]);

const THREE_SENTENCE_WAVEFORM = createTestWaveform(
  6000,
  createSentences([
    [0, 1600],
    [2400, 3600],
    [4400, 6000],
  ]),
);

describe('continuous mode', () => {
  test('plays across sentence ends and follows the sentence', async () => {
    const { clock, getPlayer, getState } = await createPlayingFixture({ mode: 'continuous' });

    await clock.advanceTime(4500);

    expect(getPlayer().heardSpans).toEqual([{ startMs: 0, endMs: 4500, rate: 1 }]);
    expect(getState().sentenceIndex).toBe(2);
  });

  test('plays to the end of the media after the last cue', async () => {
    const { clock, getPlayer, getState } = await createPlayingFixture({
      mode: 'continuous',
      item: { sentences: CUES, durationMs: 12_000 },
    });

    await clock.advanceTime(13_000);

    expect(getPlayer().positionMs).toBe(12_000);
    expect(getState().phase.kind).toBe('finished');
  });
});

describe('pause-at-end mode', () => {
  test.each([0.5, 0.85, 1, 1.3])('stops on endMs at %sx', async (speed) => {
    const { clock, getPlayer } = await createPlayingFixture({
      mode: 'pauseAtEnd',
      speed,
      item: {
        sentences: createSentences([
          [0, 1937],
          [1937, 4000],
        ]),
      },
    });

    await clock.advanceTime(10_000);

    expect(Math.abs(getPlayer().positionMs - 1937)).toBeLessThanOrEqual(3);
  });

  test('still shows the sentence just heard', async () => {
    const { clock, getState } = await createPlayingFixture({ mode: 'pauseAtEnd' });

    await clock.advanceTime(3000);

    expect(getState()).toMatchObject({
      phase: { kind: 'stoppedAtEnd' },
      sentenceIndex: 0,
      hasHeardSentence: true,
    });
  });

  test('Play continues with the next sentence, without a seek', async () => {
    const { actions, clock, getPlayer, getState } = await createPlayingFixture({
      mode: 'pauseAtEnd',
    });
    await clock.advanceTime(3000);

    actions.startPlayback();

    expect(getState()).toMatchObject({ sentenceIndex: 1, hasHeardSentence: false });
    expect(getPlayer()).toMatchObject({ isPlaying: true, seekTargetsMs: [] });
  });

  test('Replay repeats the sentence just heard', async () => {
    const { actions, clock, getPlayer } = await createPlayingFixture({ mode: 'pauseAtEnd' });
    await clock.advanceTime(3000);

    actions.replaySentence();
    await clock.advanceTime(3000);

    expect(getPlayer().heardSpans[1]).toEqual({ startMs: 0, endMs: 2000, rate: 1 });
  });

  test('Play runs through the gap between cues', async () => {
    const { actions, clock, getPlayer } = await createPlayingFixture({
      mode: 'pauseAtEnd',
      item: { sentences: CUES },
    });
    await clock.advanceTime(3000);

    actions.startPlayback();
    await clock.advanceTime(5000);

    expect(getPlayer().heardSpans[1]).toEqual({ startMs: 2000, endMs: 6000, rate: 1 });
  });

  test('plays on to the end of the media after a seek past the last cue', async () => {
    const { actions, clock, getPlayer } = await createPlayingFixture({
      mode: 'pauseAtEnd',
      item: { sentences: CUES, durationMs: 12_000 },
    });

    actions.seekToPosition(10_000);
    await clock.advanceTime(3000);

    expect(getPlayer().heardSpans).toEqual([{ startMs: 10_000, endMs: 12_000, rate: 1 }]);
  });
});

describe('interval mode', () => {
  test('is the default', async () => {
    const { getState } = await createPlaybackFixture();

    expect(getState().effectiveMode).toBe('interval');
  });

  test('counts down intervalSec after a sentence', async () => {
    const { clock, getState } = await createPlayingFixture({ intervalSec: 4 });

    await clock.advanceTime(2500);

    expect(getState()).toMatchObject({
      phase: { kind: 'countdown', durationMs: 4000, deadlineMs: 6000 },
      sentenceIndex: 0,
      isRunning: true,
    });
  });

  test('plays the next sentence when the countdown ends', async () => {
    const { clock, getPlayer } = await createPlayingFixture();

    await clock.advanceTime(5500);

    expect(getPlayer().heardSpans[1]).toEqual({ startMs: 2000, endMs: 2500, rate: 1 });
  });

  test('keeps the process awake during the countdown only', async () => {
    const { clock } = await createPlayingFixture();
    const samples = [];

    for (const durationMs of [1000, 2000, 3000]) {
      await clock.advanceTime(durationMs);
      samples.push(clock.isKeepingProcessAwake);
    }

    expect(samples).toEqual([false, true, false]);
  });

  test.each([
    ['play/pause', ({ actions }) => actions.togglePlayback()],
    ['a seek', ({ actions }) => actions.seekToPosition(500)],
    ['a mode change', ({ actions }) => actions.updatePracticeSettings({ mode: 'continuous' })],
    ['a call', ({ services }) => services.audioFocus.reportLoss('interrupted')],
    ['unplugging', ({ services }) => services.audioFocus.reportLoss('outputDisconnected')],
  ])('%s cancels the countdown', async (_name, act) => {
    const fixture = await createPlayingFixture();
    await fixture.clock.advanceTime(2500);

    act(fixture);
    await fixture.clock.advanceTime(10_000);

    expect(fixture.getPlayer().heardSpans).toHaveLength(1);
    expect(fixture.getState().isRunning).toBe(false);
  });

  test('a sentence change cancels the countdown', async () => {
    const { actions, clock, getState } = await createPlayingFixture();
    await clock.advanceTime(4500);

    actions.skipToPrevious();
    await clock.advanceTime(1000);

    expect(getState()).toMatchObject({ phase: { kind: 'playing' }, sentenceIndex: 0 });
  });

  test('Play after a paused countdown starts the next sentence', async () => {
    const { actions, clock, getState } = await createPlayingFixture();
    await clock.advanceTime(2500);

    actions.togglePlayback();
    actions.togglePlayback();

    expect(getState()).toMatchObject({ phase: { kind: 'playing' }, sentenceIndex: 1 });
  });
});

describe('loop mode', () => {
  test('plays the first pass at the chosen speed, the others at 1.0x, and then stops', async () => {
    const { clock, getPlayer } = await createPlayingFixture({ mode: 'loop', speed: 0.7 });

    await clock.advanceTime(20_000);

    expect(getPlayer().heardSpans).toEqual([
      { startMs: 0, endMs: 2000, rate: 0.7 },
      { startMs: 0, endMs: 2000, rate: 1 },
      { startMs: 0, endMs: 2000, rate: 1 },
    ]);
  });

  test('shows the effective rate of the second pass', async () => {
    const { clock, getState } = await createPlayingFixture({ mode: 'loop', speed: 0.5 });

    await clock.advanceTime(4500);

    expect(getState()).toMatchObject({ loopPass: 2, effectiveRate: 1 });
  });

  test('starts the next sentence on its first pass', async () => {
    const { actions, clock, getState } = await createPlayingFixture({ mode: 'loop', speed: 0.7 });
    await clock.advanceTime(20_000);

    actions.startPlayback();

    expect(getState()).toMatchObject({ sentenceIndex: 1, loopPass: 1, effectiveRate: 0.7 });
  });

  test('repeats a cue from its startMs', async () => {
    const { clock, getPlayer } = await createPlayingFixture({
      mode: 'loop',
      item: { sentences: CUES },
    });

    await clock.advanceTime(10_000);

    expect(getPlayer().heardSpans.map((span) => span.startMs)).toEqual([0, 1000, 1000]);
  });

  test.each([0, 30])(
    'repeats the last sentence when events are %s ms late',
    async (eventDelayMs) => {
      const { actions, clock, getPlayer } = await createPlayingFixture({
        mode: 'loop',
        faults: { eventDelayMs },
      });

      actions.playSentence(2);
      await clock.advanceTime(10_000);

      expect(getPlayer().heardSpans.map((span) => span.endMs)).toEqual([6000, 6000, 6000]);
    },
  );
});

describe('an unsegmented item', () => {
  test('plays in continuous mode and keeps the chosen mode', async () => {
    const { getState } = await createPlayingFixture({ mode: 'loop', item: { sentences: null } });

    expect(getState()).toMatchObject({
      effectiveMode: 'continuous',
      practiceSettings: { mode: 'loop' },
    });
  });

  test('takes the chosen mode from the current sentence when its analysis finishes', async () => {
    const { clock, getState, services } = await createPlayingFixture({
      mode: 'pauseAtEnd',
      item: { sentences: null, durationMs: 6000, waveform: THREE_SENTENCE_WAVEFORM },
    });
    await clock.advanceTime(2500);

    services.audioAnalyzer.decodeGate.resume();
    await clock.advanceTime(3000);

    expect(getState()).toMatchObject({ phase: { kind: 'stoppedAtEnd' }, sentenceIndex: 1 });
  });
});
