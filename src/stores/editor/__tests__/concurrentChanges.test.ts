import { flushPromises } from '../../../test-utils/FakeClock';
import { createTestWaveform } from '../../../test-utils/FakeFileSystem';
import { replaceSentences } from '../../../test-utils/replaceSentences';
import { createEditorFixture, CUES, SENTENCES, VTT_TEXT } from './createEditorFixture';

async function createAnalyzingFixture() {
  const waveform = createTestWaveform(6000, [
    { startMs: 0, endMs: 2600 },
    { startMs: 3400, endMs: 6000 },
  ]);
  const fixture = await createEditorFixture({ sentences: null, durationMs: 6000, waveform });
  fixture.pickFile('lesson.vtt', VTT_TEXT);
  await fixture.editor.importSubtitles();

  async function finishAnalysis() {
    fixture.services.audioAnalyzer.decodeGate.resume();
    await flushPromises();
  }
  return { ...fixture, finishAnalysis };
}

describe('an analysis result', () => {
  test('keeps the edits that were made while it ran', async () => {
    const { editor, finishAnalysis, readStoredSentences } = await createAnalyzingFixture();

    await Promise.all([editor.saveSentenceText(CUES[0], 'Salut.'), finishAnalysis()]);

    expect(await readStoredSentences()).toEqual([{ ...CUES[0], text: 'Salut.' }, CUES[1]]);
  });

  test('supplies the sentences when an earlier subtitle import is undone after it', async () => {
    const { revisions, finishAnalysis, getItem } = await createAnalyzingFixture();
    await finishAnalysis();

    await revisions.undoRevision();

    expect(getItem()).toMatchObject({ segStatus: 'ready', segSource: 'auto', sentenceCount: 2 });
  });

  test('supplies the sentences when a subtitle import was undone before it', async () => {
    const { revisions, finishAnalysis, getItem } = await createAnalyzingFixture();
    await revisions.undoRevision();

    await finishAnalysis();

    expect(getItem()).toMatchObject({ segStatus: 'ready', segSource: 'auto', sentenceCount: 2 });
  });
});

describe('opening another item', () => {
  test('leaves nothing to undo', async () => {
    const { addBoundaryAt, addItem, openItem, revisions } = await createEditorFixture();
    await addBoundaryAt(1000);

    await openItem((await addItem()).id);

    expect(await revisions.undoRevision()).toBe(false);
  });

  test('does not give it an edit that was still being saved', async () => {
    const { addBoundaryAt, addItem, openItem, readStoredSentences } = await createEditorFixture();
    const otherItem = await addItem();

    await Promise.all([addBoundaryAt(1000), addBoundaryAt(3000), openItem(otherItem.id)]);

    expect(await readStoredSentences(otherItem.id)).toEqual(SENTENCES);
  });

  test('cancels a subtitle import that awaits confirmation', async () => {
    const { editor, addItem, openItem, pickFile, answerDialog, getItem } =
      await createEditorFixture();
    const otherItem = await addItem();
    pickFile('lesson.vtt', VTT_TEXT);
    const subtitleImport = editor.importSubtitles();
    await flushPromises();

    await openItem(otherItem.id);
    await answerDialog(subtitleImport, true);

    expect([getItem().segSource, getItem(otherItem.id).segSource]).toEqual(['auto', 'auto']);
  });

  test('ends the preview', async () => {
    const { detection, stores, addItem, openItem } = await createEditorFixture();
    const otherItem = await addItem();
    detection.previewSettings({ minPauseMs: 1000 });

    await openItem(otherItem.id);

    expect(stores.detection.getState().draftSettings).toBeNull();
  });
});

test('subtitles attached from the Import sheet cannot be overwritten by an undo', async () => {
  const { addBoundaryAt, revisions, stores, itemId, readStoredSentences } =
    await createEditorFixture();
  await addBoundaryAt(1000);
  await replaceSentences(stores, itemId, CUES, { segSource: 'subtitle' });

  await revisions.undoRevision();

  expect(await readStoredSentences()).toEqual(CUES);
});

test('Re-detect is dropped when the waveform is replaced while it asks', async () => {
  const { stores, itemId, readStoredSentences } = await createEditorFixture();
  await replaceSentences(stores, itemId, CUES, { segSource: 'subtitle' });
  stores.dialog.setState({
    async requestConfirmation() {
      const contents = [{ itemId, waveform: createTestWaveform(6000) }];
      await stores.library.getState().commitChange(() => ({ contents }));
      return true;
    },
  });

  await stores.detection.getState().redetectItem();

  expect(await readStoredSentences()).toEqual(CUES);
});
