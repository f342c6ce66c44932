import { createEditorFixture, CUES, SENTENCES, VTT_TEXT } from './createEditorFixture';

const BROKEN_SRT =
  '1\n00:00:01,000 --> 00:00:02,000\nUn\n\n2\n00:00:xx,000 --> 00:00:04,000\nDeux\n';

test('a confirmed import replaces the sentences with the cues', async () => {
  const { editor, pickFile, answerDialog, getItem, readStoredSentences } =
    await createEditorFixture();
  pickFile('lesson.vtt', VTT_TEXT);

  await answerDialog(editor.importSubtitles(), true);

  expect([await readStoredSentences(), getItem().segSource]).toEqual([CUES, 'subtitle']);
});

test('a declined import keeps the automatic sentences', async () => {
  const { editor, pickFile, answerDialog, readStoredSentences } = await createEditorFixture();
  pickFile('lesson.vtt', VTT_TEXT);

  await answerDialog(editor.importSubtitles(), false);

  expect(await readStoredSentences()).toEqual(SENTENCES);
});

test('an item without sentences imports without a question', async () => {
  const { editor, pickFile, readStoredSentences } = await createEditorFixture({ sentences: [] });
  pickFile('lesson.vtt', VTT_TEXT);

  await editor.importSubtitles();

  expect(await readStoredSentences()).toEqual(CUES);
});

test('an import can be undone', async () => {
  const { editor, revisions, pickFile, answerDialog, getItem, readStoredSentences } =
    await createEditorFixture();
  pickFile('lesson.vtt', VTT_TEXT);
  await answerDialog(editor.importSubtitles(), true);

  await revisions.undoRevision();

  expect([await readStoredSentences(), getItem().segSource]).toEqual([SENTENCES, 'auto']);
});

test('a malformed file is rejected with its line number', async () => {
  const { editor, pickFile, answerDialog } = await createEditorFixture();
  pickFile('lesson.srt', BROKEN_SRT);

  const request = await answerDialog(editor.importSubtitles(), true);

  expect(request.message).toContain('Line 6');
});

test('a rejected file changes nothing', async () => {
  const { editor, pickFile, answerDialog, readStoredSentences } = await createEditorFixture();
  pickFile('lesson.srt', BROKEN_SRT);

  await answerDialog(editor.importSubtitles(), true);

  expect(await readStoredSentences()).toEqual(SENTENCES);
});

test("the picker's temporary copy is discarded", async () => {
  const { editor, services, pickFile, answerDialog } = await createEditorFixture();
  pickFile('lesson.srt', BROKEN_SRT, { isTemporaryCopy: true });
  const [{ uri }] = services.filePicker.nextFiles;

  await answerDialog(editor.importSubtitles(), true);

  expect(services.fileSystem.files.has(uri)).toBe(false);
});

test('a double tap opens one picker', async () => {
  const { editor, services } = await createEditorFixture();
  const pickFiles = jest.spyOn(services.filePicker, 'pickFiles');

  await Promise.all([editor.importSubtitles(), editor.importSubtitles()]);

  expect(pickFiles).toHaveBeenCalledTimes(1);
});
