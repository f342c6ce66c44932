import { flushPromises } from '../../../test-utils/FakeClock';
import { createTestWaveform } from '../../../test-utils/FakeFileSystem';
import { replaceSentences } from '../../../test-utils/replaceSentences';
import { selectPreviewSentences } from '../detectionStore';
import { createEditorFixture, CUES, SENTENCES } from './createEditorFixture';

/** Longer than the pauses of `SENTENCES`, so that detection finds one sentence. */
const LONG_PAUSE = { minPauseMs: 1000 };

describe('moving a slider', () => {
  test('previews the new sentences and saves nothing', async () => {
    const { detection, stores, getItem } = await createEditorFixture();

    detection.previewSettings(LONG_PAUSE);
    await flushPromises();

    expect(selectPreviewSentences(stores.detection.getState())).toHaveLength(1);
    expect(getItem()).toMatchObject({ sentenceCount: 3, minPauseMs: 300 });
  });

  test('quickly previews its last value', async () => {
    const { detection, stores } = await createEditorFixture();

    [1000, 900, 200].forEach((minPauseMs) => detection.previewSettings({ minPauseMs }));
    await flushPromises();

    expect(selectPreviewSentences(stores.detection.getState())).toHaveLength(3);
  });

  test('to a higher sensitivity hears quieter speech and cuts less', async () => {
    const waveform = createTestWaveform(6000, [{ startMs: 1000, endMs: 6000 }]);
    waveform.peaks.fill(130, 150, 180);
    const { detection, stores } = await createEditorFixture({ waveform });
    await detection.refreshDetection();
    const defaultCount = stores.detection.getState().detectedSentences.length;

    detection.previewSettings({ sensitivity: 90 });
    await flushPromises();

    expect([defaultCount, stores.detection.getState().detectedSentences.length]).toEqual([2, 1]);
  });
});

describe('Re-detect', () => {
  test('replaces automatic sentences and saves the settings without a question', async () => {
    const { detection, getItem } = await createEditorFixture();
    detection.previewSettings(LONG_PAUSE);

    await detection.redetectItem();

    expect(getItem()).toMatchObject({ sentenceCount: 1, segSource: 'auto', ...LONG_PAUSE });
  });

  test('ends the preview', async () => {
    const { detection, stores } = await createEditorFixture();
    detection.previewSettings(LONG_PAUSE);

    await detection.redetectItem();

    expect(selectPreviewSentences(stores.detection.getState())).toBeNull();
  });

  test('does not decode again', async () => {
    const { detection, services } = await createEditorFixture();

    await detection.redetectItem();

    expect(services.audioAnalyzer.decodedUris).toEqual([]);
  });

  test.each([
    ['manual', 'Replace your edits?'],
    ['subtitle', 'Replace the subtitles?'],
  ])('asks before it replaces %s sentences', async (segSource, expectedTitle) => {
    const { detection, answerDialog, readStoredSentences } = await createEditorFixture({
      sentences: CUES,
      segSource,
    });

    const request = await answerDialog(detection.redetectItem(), false);

    expect([request.title, await readStoredSentences()]).toEqual([expectedTitle, CUES]);
  });

  test('is undone together with its settings', async () => {
    const { detection, revisions, answerDialog, getItem, readStoredSentences } =
      await createEditorFixture({ sentences: CUES, segSource: 'subtitle' });
    detection.previewSettings(LONG_PAUSE);
    await answerDialog(detection.redetectItem(), true);

    await revisions.undoRevision();

    expect(await readStoredSentences()).toEqual(CUES);
    expect(getItem()).toMatchObject({ segSource: 'subtitle', minPauseMs: 300 });
  });
});

describe('Apply to folder', () => {
  async function applyToFolder(otherItemOptions) {
    const fixture = await createEditorFixture();
    const { id } = await fixture.addItem(otherItemOptions);
    fixture.detection.previewSettings(LONG_PAUSE);
    await fixture.answerDialog(fixture.detection.redetectFolder(), true);
    return { ...fixture, otherItem: fixture.getItem(id) };
  }

  test('re-detects the automatic items', async () => {
    const { getItem, otherItem } = await applyToFolder({});

    expect([getItem().sentenceCount, otherItem.sentenceCount]).toEqual([1, 1]);
  });

  test.each([{ segSource: 'subtitle' }, { segSource: 'manual' }, { folderId: 'other-folder' }])(
    'skips an item with %o',
    async (options) => {
      const { otherItem } = await applyToFolder(options);

      expect(otherItem).toMatchObject({ sentenceCount: 3, minPauseMs: 300 });
    },
  );

  test('gives an unanalyzed item the settings for its first analysis', async () => {
    const { otherItem } = await applyToFolder({ sentences: null });

    expect(otherItem).toMatchObject({ segStatus: 'none', ...LONG_PAUSE });
  });

  test('skips an item that gains subtitles while the question is open', async () => {
    const { detection, stores, addItem, answerDialog, readStoredSentences } =
      await createEditorFixture();
    const { id } = await addItem();
    const application = detection.redetectFolder();
    await flushPromises();
    await replaceSentences(stores, id, CUES, { segSource: 'subtitle' });

    await answerDialog(application, true);

    expect(await readStoredSentences(id)).toEqual(CUES);
  });

  test('can be undone for the open item', async () => {
    const { revisions, readStoredSentences } = await applyToFolder({});

    await revisions.undoRevision();

    expect(await readStoredSentences()).toEqual(SENTENCES);
  });
});
