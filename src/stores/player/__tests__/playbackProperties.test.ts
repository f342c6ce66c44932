import fc from 'fast-check';

import { PLAYBACK_MODES } from '../../../domain/playback/practiceSettings';
import {
  createPlaybackFixture,
  createSentences,
  freezeJavaScriptTimers,
} from '../../../test-utils/createPlaybackFixture';

freezeJavaScriptTimers();

const SENTENCES = createSentences([
  [0, 430],
  [430, 1317],
  [1900, 2600],
  [2600, 2750],
  [3400, 4000],
]);
const SENTENCE_MODES = PLAYBACK_MODES.filter((mode) => mode !== 'continuous');
const STOP_TOLERANCE_MS = 3;
const RUN_COUNT = 80;

const faultsArbitrary = fc.record({
  seekDelayMs: fc.constantFrom(0, 40, 400),
  stalePositionMs: fc.constantFrom(0, 120, 600),
  eventDelayMs: fc.constantFrom(0, 30, 500),
  earlyEndMs: fc.constantFrom(0, 200),
});

function createStepsArbitrary(...actionArbitraries) {
  const step = fc.record({ action: fc.oneof(...actionArbitraries), waitMs: fc.nat(1500) });
  return fc.array(step, { maxLength: 20, size: 'max' });
}

function createSettingsAction(modes) {
  const changes = fc.record(
    {
      mode: fc.constantFrom(...modes),
      speed: fc.constantFrom(0.5, 1, 1.3),
      handsFreeLoop: fc.boolean(),
      skipSilence: fc.boolean(),
      intervalSec: fc.constant(1),
    },
    { requiredKeys: [] },
  );
  return fc.tuple(fc.constant('updatePracticeSettings'), changes);
}

const seekAction = fc.tuple(fc.constant('seekToPosition'), fc.nat(4000));
const transportAction = fc.oneof(
  fc.tuple(
    fc.constantFrom(
      'togglePlayback',
      'startPlayback',
      'skipToNext',
      'skipToPrevious',
      'replaySentence',
    ),
  ),
  fc.tuple(fc.constant('playSentence'), fc.nat(4)),
  fc.tuple(fc.constant('startPassagePractice'), fc.nat(4), fc.nat(4)),
);

async function runSteps({ actions, clock }, steps) {
  for (const { action, waitMs } of steps) {
    const [name, ...parameters] = action;
    actions[name](...parameters);
    await clock.advanceTime(waitMs);
  }
}

test('in a sentence mode, playback never passes an armed stop', async () => {
  const stepsArbitrary = createStepsArbitrary(
    transportAction,
    seekAction,
    createSettingsAction(SENTENCE_MODES),
  );

  await fc.assert(
    fc.asyncProperty(faultsArbitrary, stepsArbitrary, async (faults, steps) => {
      const fixture = await createPlaybackFixture({ faults, item: { sentences: SENTENCES } });

      await runSteps(fixture, steps);

      const passedStops = fixture
        .getPlayer()
        .heardSpans.filter((span) =>
          SENTENCES.some(
            ({ endMs }) =>
              span.startMs < endMs - STOP_TOLERANCE_MS && span.endMs > endMs + STOP_TOLERANCE_MS,
          ),
        );
      expect(passedStops).toEqual([]);
    }),
    { numRuns: RUN_COUNT },
  );
});

test('playback never starts by itself after the learner paused it', async () => {
  const settingsAction = createSettingsAction(PLAYBACK_MODES);
  const holdAction = fc.tuple(fc.constantFrom('startFastForward', 'stopFastForward'));
  const stepsBeforePause = createStepsArbitrary(
    transportAction,
    seekAction,
    settingsAction,
    holdAction,
  );
  const stepsAfterPause = createStepsArbitrary(
    seekAction,
    settingsAction,
    fc.tuple(fc.constantFrom('stopFastForward', 'clearSelection')),
  );

  await fc.assert(
    fc.asyncProperty(
      faultsArbitrary,
      stepsBeforePause,
      stepsAfterPause,
      async (faults, earlierSteps, laterSteps) => {
        const fixture = await createPlaybackFixture({ faults, item: { sentences: SENTENCES } });
        await runSteps(fixture, earlierSteps);
        fixture.actions.pausePlayback();
        const spansAtPause = fixture.getPlayer().heardSpans;

        await runSteps(fixture, laterSteps);
        await fixture.clock.advanceTime(30_000);

        expect(fixture.getPlayer().heardSpans).toEqual(spansAtPause);
      },
    ),
    { numRuns: RUN_COUNT },
  );
});
