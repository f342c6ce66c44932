import fc from 'fast-check';

import { flushPromises } from '../../../test-utils/FakeClock';
import { replaceSentences } from '../../../test-utils/replaceSentences';
import { createEditorFixture, CUES, SENTENCES } from './createEditorFixture';

const listStarts = (sentences) => sentences.map((sentence) => sentence.startMs);

describe('an edit', () => {
  test('is stored at once', async () => {
    const { addBoundaryAt, readStoredSentences } = await createEditorFixture();

    await addBoundaryAt(1000);

    expect(listStarts(await readStoredSentences())).toEqual([0, 1000, 2000, 4000]);
  });

  test('sets segSource to manual', async () => {
    const { addBoundaryAt, getItem } = await createEditorFixture();

    await addBoundaryAt(1000);

    expect(getItem().segSource).toBe('manual');
  });

  test('reaches the open Player', async () => {
    const { editor, stores } = await createEditorFixture();
    editor.seekWithSnap(2000);

    await editor.deleteSelectedBoundary();

    expect(listStarts(stores.playback.getState().sentences)).toEqual([0, 4000]);
  });

  test('of a 2-hour item with 2,000 sentences is one transaction', async () => {
    const sentences = Array.from({ length: 2000 }, (_, index) => ({
      startMs: index * 3600,
      endMs: (index + 1) * 3600,
      text: `Sentence ${index}`,
    }));
    const { editor, services } = await createEditorFixture({ sentences });
    editor.seekWithSnap(3_600_000);
    await flushPromises();
    services.database.statements.length = 0;

    await editor.deleteSelectedBoundary();
    await flushPromises();

    const { statements } = services.database;
    expect(statements.filter((sql) => sql === 'COMMIT')).toHaveLength(1);
    expect([statements[0], statements.at(-1)]).toEqual(['BEGIN IMMEDIATE', 'COMMIT']);
  });

  test('that cannot be saved is reported and leaves nothing to undo', async () => {
    const { editor, services, stores } = await createEditorFixture();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    editor.seekWithSnap(2000);
    await flushPromises();
    jest.spyOn(services.database, 'runStatement').mockRejectedValueOnce(new Error('disk full'));

    await editor.deleteSelectedBoundary();

    expect(stores.toast.getState().lastToast.kind).toBe('error');
    expect(stores.revisions.getState().history.undoStack).toEqual([]);
  });
});

test('a moved boundary stays selected under the cursor', async () => {
  const { editor, getCursorMs, getSelectedBoundaryMs } = await createEditorFixture();
  editor.seekWithSnap(2000);

  await editor.moveSelectedBoundary(2400);

  expect([getSelectedBoundaryMs(), getCursorMs()]).toEqual([2400, 2400]);
});

describe('sentence text', () => {
  test('is stored as typed', async () => {
    const { editor, readStoredSentences } = await createEditorFixture();
    const text = `"L'été"; DROP TABLE sentences; -- <i>\n2`;

    await editor.saveSentenceText(SENTENCES[1], text);

    expect((await readStoredSentences())[1].text).toBe(text);
  });

  test('is refused when the sentence was replaced during typing', async () => {
    const { editor, stores, itemId } = await createEditorFixture();
    await replaceSentences(stores, itemId, CUES, { segSource: 'subtitle' });

    expect(await editor.saveSentenceText(SENTENCES[1], 'Salut')).toBe(false);
  });
});

describe('a shift', () => {
  const subtitleItem = { sentences: CUES, durationMs: 6000, segSource: 'subtitle' };

  test('that keeps every sentence is saved without a question', async () => {
    const { editor, readStoredSentences } = await createEditorFixture(subtitleItem);

    await editor.shiftTimings(-400);

    expect(listStarts(await readStoredSentences())).toEqual([100, 2600]);
  });

  test('that would remove a sentence asks first', async () => {
    const { editor, answerDialog, readStoredSentences } = await createEditorFixture(subtitleItem);

    const request = await answerDialog(editor.shiftTimings(-2000), false);

    expect(request.title).toBe('Remove 1 sentence?');
    expect(await readStoredSentences()).toEqual(CUES);
  });

  test('is undone together with the sentences that it removed', async () => {
    const fixture = await createEditorFixture(subtitleItem);
    await fixture.answerDialog(fixture.editor.shiftTimings(-2000), true);

    await fixture.revisions.undoRevision();

    expect(await fixture.readStoredSentences()).toEqual(CUES);
  });

  test('is applied once on a double tap', async () => {
    const { editor, readStoredSentences } = await createEditorFixture(subtitleItem);

    await Promise.all([editor.shiftTimings(100), editor.shiftTimings(100)]);

    expect(listStarts(await readStoredSentences())).toEqual([600, 3100]);
  });

  test('that would remove every sentence is refused', async () => {
    const { editor } = await createEditorFixture(subtitleItem);

    expect(await editor.shiftTimings(10_000)).toBe(false);
  });
});

describe('quick repeated edits', () => {
  test('each build on the one before', async () => {
    const { addBoundaryAt, readStoredSentences } = await createEditorFixture();

    await Promise.all([addBoundaryAt(500), addBoundaryAt(1000), addBoundaryAt(3000)]);

    expect(listStarts(await readStoredSentences())).toEqual([0, 500, 1000, 2000, 3000, 4000]);
  });

  test('delete one boundary on a double tap', async () => {
    const { editor, getItem } = await createEditorFixture();
    editor.seekWithSnap(2000);

    await Promise.all([editor.deleteSelectedBoundary(), editor.deleteSelectedBoundary()]);

    expect(getItem().sentenceCount).toBe(2);
  });

  test('are undone one for each tap, before they have been saved too', async () => {
    const { addBoundaryAt, revisions, readStoredSentences } = await createEditorFixture();

    await Promise.all([
      ...[500, 1000, 3000].map(addBoundaryAt),
      revisions.undoRevision(),
      revisions.undoRevision(),
    ]);

    expect(listStarts(await readStoredSentences())).toEqual([0, 500, 2000, 4000]);
  });
});

describe('undo', () => {
  test('selects the boundary that it brings back', async () => {
    const { editor, revisions, getSelectedBoundaryMs } = await createEditorFixture();
    editor.seekWithSnap(2000);
    await editor.deleteSelectedBoundary();
    editor.seekWithSnap(5000);

    await revisions.undoRevision();

    expect(getSelectedBoundaryMs()).toBe(2000);
  });

  test('is reversed by redo', async () => {
    const { addBoundaryAt, revisions, getItem } = await createEditorFixture();
    await addBoundaryAt(1000);
    await revisions.undoRevision();

    await revisions.redoRevision();

    expect(getItem()).toMatchObject({ sentenceCount: 4, segSource: 'manual' });
  });

  test('of any sequence of edits restores the stored sentences and segSource', async () => {
    const { editor, revisions, stores, getItem, readStoredSentences } = await createEditorFixture();
    const actions = {
      add: () => editor.addBoundary(),
      delete: () => editor.deleteSelectedBoundary(),
      move: ({ targetMs }) => editor.moveSelectedBoundary(targetMs),
      text: ({ text }) => editor.saveSentenceText(stores.playback.getState().sentences[0], text),
      undo: () => revisions.undoRevision(),
      redo: () => revisions.redoRevision(),
    };
    const editArbitrary = fc.record({
      kind: fc.constantFrom(...Object.keys(actions)),
      cursorMs: fc.nat(6000),
      targetMs: fc.nat(6000),
      text: fc.string(),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(editArbitrary), async (edits) => {
        for (const edit of edits) {
          editor.seekWithSnap(edit.cursorMs);
          if (edit.kind !== 'add') editor.selectNextBoundary(1);
          await actions[edit.kind](edit);
        }
        while (await revisions.undoRevision());

        expect([await readStoredSentences(), getItem().segSource]).toEqual([SENTENCES, 'auto']);
      }),
      { numRuns: 40 },
    );
  });
});
