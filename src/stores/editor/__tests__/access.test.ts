import { flushPromises } from '../../../test-utils/FakeClock';
import { createEditorFixture, SENTENCES, VTT_TEXT } from './createEditorFixture';

/** Leaves one step to undo and one to redo, a selected boundary, and the cursor beside it. */
async function createExpiredFixture() {
  const fixture = await createEditorFixture();
  await fixture.addBoundaryAt(1000);
  await fixture.addBoundaryAt(5000);
  await fixture.revisions.undoRevision();
  fixture.editor.seekWithSnap(2000);
  fixture.pickFile('lesson.vtt', VTT_TEXT);
  fixture.endTrial();
  return fixture;
}

test('opening Edit during the trial shows no Paywall', async () => {
  const { stores } = await createEditorFixture();

  expect(stores.paywall.getState().reason).toBeNull();
});

test('opening Edit after the trial shows the Paywall', async () => {
  const { editor, stores } = await createExpiredFixture();

  editor.openEditor();

  expect(stores.paywall.getState().reason).toBe('editing');
});

test.each([
  ['adding a boundary', ({ addBoundaryAt }) => addBoundaryAt(3000)],
  ['deleting a boundary', ({ editor }) => editor.deleteSelectedBoundary()],
  ['moving a boundary', ({ editor }) => editor.moveSelectedBoundary(2400)],
  ['editing text', ({ editor }) => editor.saveSentenceText(SENTENCES[1], 'Salut')],
  ['shifting', ({ editor }) => editor.shiftTimings(100)],
  ['importing subtitles', ({ editor }) => editor.importSubtitles()],
  ['re-detecting', ({ detection }) => detection.redetectItem()],
  ['applying to the folder', ({ detection }) => detection.redetectFolder()],
  ['undoing', ({ revisions }) => revisions.undoRevision()],
  ['redoing', ({ revisions }) => revisions.redoRevision()],
])('after the trial, %s opens the Paywall and changes nothing', async (_name, startAction) => {
  const fixture = await createExpiredFixture();
  const expectedSentences = await fixture.readStoredSentences();

  const action = startAction(fixture);
  await flushPromises();
  const { reason, closePaywall } = fixture.stores.paywall.getState();
  closePaywall();
  await action;

  expect([reason, await fixture.readStoredSentences()]).toEqual(['editing', expectedSentences]);
});

test('a gated edit continues after a purchase', async () => {
  const { editor, stores, getItem } = await createExpiredFixture();
  const deletion = editor.deleteSelectedBoundary();

  stores.entitlement.getState().recordStoreAnswer(true);
  stores.paywall.getState().closePaywall();
  await deletion;

  expect(getItem().sentenceCount).toBe(3);
});

test('after the trial the waveform still seeks', async () => {
  const { editor, stores, getCursorMs } = await createExpiredFixture();

  editor.seekWithSnap(3000);

  expect([getCursorMs(), stores.paywall.getState().reason]).toEqual([3000, null]);
});
