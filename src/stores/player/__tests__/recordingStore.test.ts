import { addTestItem } from '../../../test-utils/addTestItem';
import {
  createPlaybackFixture,
  createSentences,
  freezeJavaScriptTimers,
} from '../../../test-utils/createPlaybackFixture';
import { flushPromises } from '../../../test-utils/FakeClock';
import { replaceSentences } from '../../../test-utils/replaceSentences';

freezeJavaScriptTimers();

async function createRecordingFixture() {
  const fixture = await createPlaybackFixture({ mode: 'pauseAtEnd' });
  const getRecordingState = fixture.stores.recording.getState;
  const recorder = getRecordingState();
  return {
    ...fixture,
    recorder,
    getRecordingState,
    lessonPlayer: fixture.getPlayer(),
    listRecordingFiles: () => fixture.services.fileStorage.listFiles('recordings'),
    async recordSentence(durationMs = 1000) {
      await recorder.startRecording();
      await fixture.clock.advanceTime(durationMs);
      await recorder.stopRecording();
    },
  };
}

describe('recording', () => {
  test('pauses playback', async () => {
    const { actions, lessonPlayer, recorder } = await createRecordingFixture();
    actions.startPlayback();
    await flushPromises();

    await recorder.startRecording();

    expect(lessonPlayer.isPlaying).toBe(false);
  });

  test('is kept with its waveform across a relaunch', async () => {
    const { recordSentence, relaunchApp } = await createRecordingFixture();
    await recordSentence(1000);

    const { stores } = await relaunchApp();

    const { currentRecording } = stores.recording.getState();
    expect(currentRecording.durationMs).toBe(1000);
    expect(currentRecording.waveform.peaks).toHaveLength(50);
  });

  test('belongs to its sentence', async () => {
    const { actions, getRecordingState, recordSentence } = await createRecordingFixture();
    await recordSentence();

    actions.skipToNext();

    expect(getRecordingState()).toMatchObject({ currentRecording: null, recordedIndices: [0] });
  });

  test('replaces the previous recording and its file', async () => {
    const { getRecordingState, listRecordingFiles, recordSentence } =
      await createRecordingFixture();
    await recordSentence(1000);

    await recordSentence(2000);

    expect(getRecordingState().currentRecording.durationMs).toBe(2000);
    expect(await listRecordingFiles()).toHaveLength(1);
  });

  test('keeps the previous recording after a double tap', async () => {
    const { getRecordingState, recordSentence } = await createRecordingFixture();
    await recordSentence(1000);

    await recordSentence(100);

    expect(getRecordingState().currentRecording.durationMs).toBe(1000);
  });

  test('keeps the previous recording and no other file when saving fails', async () => {
    const { getRecordingState, listRecordingFiles, recordSentence, services, stores } =
      await createRecordingFixture();
    await recordSentence(1000);
    jest
      .spyOn(services.audioAnalyzer, 'computeWaveform')
      .mockRejectedValue(new Error('Decode failed'));

    await recordSentence(2000);

    expect(getRecordingState().currentRecording.durationMs).toBe(1000);
    expect(await listRecordingFiles()).toHaveLength(1);
    expect(stores.toast.getState().lastToast.message).toMatch(/could not be saved/);
  });

  test.each([
    ['Play', ({ actions }) => actions.startPlayback()],
    ['a sentence change', ({ actions }) => actions.seekToPosition(5000)],
    ['a call', ({ services }) => services.audioFocus.reportLoss('interrupted')],
    ['leaving the app', ({ services }) => services.appLifecycle.emitEvent('background')],
    ['two minutes', ({ clock }) => clock.advanceTime(120_000)],
  ])('is stopped and saved by %s', async (_name, act) => {
    const fixture = await createRecordingFixture();
    await fixture.recorder.startRecording();
    await fixture.clock.advanceTime(1000);

    await act(fixture);
    await flushPromises();

    expect(fixture.services.audioRecorder.isRecording).toBe(false);
    expect(fixture.getRecordingState().recordedIndices).toEqual([0]);
  });

  test('is saved with its own item when another is opened', async () => {
    const fixture = await createRecordingFixture();
    await fixture.recorder.startRecording();
    await fixture.clock.advanceTime(1000);

    await fixture.actions.openItem((await addTestItem(fixture)).id);
    await fixture.actions.openItem(fixture.itemId);
    await flushPromises();

    expect(fixture.getRecordingState().recordedIndices).toEqual([0]);
  });

  test('leaves the microphone off when it is stopped during the permission prompt', async () => {
    const { getRecordingState, recorder, services } = await createRecordingFixture();

    await Promise.all([recorder.startRecording(), recorder.stopRecording()]);

    expect(services.audioRecorder.isRecording).toBe(false);
    expect(getRecordingState().activity.kind).toBe('idle');
  });

  test.each([1, 2, 3, 4])(
    'leaves the microphone off when it is stopped %s microtasks into its start',
    async (microtaskCount) => {
      const { recorder, services } = await createRecordingFixture();

      void recorder.startRecording();
      for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
      await recorder.stopRecording();
      await flushPromises();

      expect(services.audioRecorder.isRecording).toBe(false);
    },
  );

  test('reports a refused microphone', async () => {
    const { getRecordingState, recorder, services } = await createRecordingFixture();
    services.audioRecorder.requestPermission.mockResolvedValue(false);

    await recorder.startRecording();

    expect(getRecordingState()).toMatchObject({
      isMicrophoneRefused: true,
      activity: { kind: 'idle' },
    });
  });

  test('survives subtitles that leave its time in a gap', async () => {
    const { getRecordingState, itemId, recordSentence, stores } = await createRecordingFixture();
    await recordSentence();

    const cues = createSentences([
      [0, 200],
      [1200, 3000],
    ]);
    await replaceSentences(stores, itemId, cues, { segSource: 'subtitle' });

    expect(getRecordingState().recordedIndices).toEqual([1]);
  });
});

describe('comparing', () => {
  test('"Play both" plays the original and then the recording', async () => {
    const { clock, getPlayer, getRecordingState, lessonPlayer, recorder, recordSentence } =
      await createRecordingFixture();
    await recordSentence(1000);

    recorder.playBoth();
    await clock.advanceTime(2500);

    expect(lessonPlayer.heardSpans).toEqual([{ startMs: 0, endMs: 2000, rate: 1 }]);
    expect(getPlayer().heardSpans).toEqual([{ startMs: 0, endMs: 500, rate: 1 }]);
    expect(getRecordingState().activity).toEqual({ kind: 'playingRecording', isPlayingBoth: true });
  });

  test('the player of a recording is released at its end', async () => {
    const { clock, getPlayer, getRecordingState, recorder, recordSentence } =
      await createRecordingFixture();
    await recordSentence(1000);

    recorder.playRecording();
    await clock.advanceTime(1500);

    expect(getPlayer().isReleased).toBe(true);
    expect(getRecordingState().activity.kind).toBe('idle');
  });

  test('a pause during the original cancels the recording that would follow', async () => {
    const { actions, clock, getPlayer, lessonPlayer, recorder, recordSentence } =
      await createRecordingFixture();
    await recordSentence();
    recorder.playBoth();
    await clock.advanceTime(500);

    actions.pausePlayback();
    await clock.advanceTime(5000);

    expect(getPlayer()).toBe(lessonPlayer);
  });

  test('Play stops the recording', async () => {
    const { actions, clock, getPlayer, recorder, recordSentence } = await createRecordingFixture();
    await recordSentence();
    recorder.playRecording();
    await clock.advanceTime(500);

    actions.startPlayback();

    expect(getPlayer().isReleased).toBe(true);
  });
});

describe('files', () => {
  test('deleting a recording deletes its file', async () => {
    const { getRecordingState, listRecordingFiles, recorder, recordSentence } =
      await createRecordingFixture();
    await recordSentence();

    await recorder.deleteRecording();

    expect(getRecordingState().currentRecording).toBeNull();
    expect(await listRecordingFiles()).toEqual([]);
  });

  test('deleting an item deletes the files of its recordings', async () => {
    const { itemId, listRecordingFiles, recordSentence, stores } = await createRecordingFixture();
    await recordSentence();

    await stores.library.getState().commitChange(() => ({ deletedItemIds: [itemId] }));
    await flushPromises();

    expect(await listRecordingFiles()).toEqual([]);
  });

  test('a launch deletes only the files without a row', async () => {
    const { getRecordingState, listRecordingFiles, recordSentence, relaunchApp, services } =
      await createRecordingFixture();
    await recordSentence();
    services.fileSystem.addStoredFile('recordings/orphan.m4a');

    await relaunchApp();

    expect(await listRecordingFiles()).toMatchObject([
      { relativePath: getRecordingState().currentRecording.fileUri },
    ]);
  });
});
