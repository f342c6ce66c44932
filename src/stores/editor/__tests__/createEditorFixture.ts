import { readSentences } from '../../../database/sentenceRepository';
import { addTestItem } from '../../../test-utils/addTestItem';
import { createAppFixture, TRIAL_DURATION_MS } from '../../../test-utils/createAppFixture';
import { flushPromises } from '../../../test-utils/FakeClock';

/** `addTestItem` leaves a 400 ms pause around each boundary. */
export const SENTENCES = [
  { startMs: 0, endMs: 2000, text: null },
  { startMs: 2000, endMs: 4000, text: null },
  { startMs: 4000, endMs: 6000, text: null },
];

export const VTT_TEXT = `WEBVTT

00:00.500 --> 00:01.500
Bonjour.

00:03.000 --> 00:05.000
Ça va ?
`;

export const CUES = [
  { startMs: 500, endMs: 1500, text: 'Bonjour.' },
  { startMs: 3000, endMs: 5000, text: 'Ça va ?' },
];

/** Opens Edit on a new item. With `sentences: null` its analysis waits for `decodeGate.resume`. */
export async function createEditorFixture(itemOptions = {}) {
  const app = await createAppFixture();
  const { services, stores } = app;
  services.audioAnalyzer.decodeGate.pause();
  const { id: itemId } = await addTestItem(app, { sentences: SENTENCES, ...itemOptions });

  async function openItem(id) {
    await stores.playback.getState().openItem(id, { shouldPlay: false });
    await flushPromises();
  }

  await openItem(itemId);
  stores.editor.getState().openEditor();

  return {
    ...app,
    itemId,
    openItem,
    editor: stores.editor.getState(),
    revisions: stores.revisions.getState(),
    detection: stores.detection.getState(),
    addItem: (options?) => addTestItem(app, { sentences: SENTENCES, ...options }),
    getItem: (id = itemId) => stores.library.getState().items[id],
    getCursorMs: () => stores.playback.getState().getPosition().positionMs,
    getSelectedBoundaryMs: () => stores.revisions.getState().selectedBoundaryMs,
    readStoredSentences: (id = itemId) => readSentences(services.database, id),
    endTrial: () => services.clock.shiftWallTime(TRIAL_DURATION_MS),
    pickFile(name, text, options?) {
      services.filePicker.nextFiles = [
        services.fileSystem.addExternalFile(name, { text, ...options }),
      ];
    },
    addBoundaryAt(timeMs) {
      stores.editor.getState().seekWithSnap(timeMs);
      return stores.editor.getState().addBoundary();
    },
    /** Waits for the dialog that `action` opens, answers it, and returns what it asked. */
    async answerDialog(action, isConfirmed) {
      await flushPromises();
      const { request, closeDialog } = stores.dialog.getState();
      closeDialog(isConfirmed);
      await action;
      return request;
    },
  };
}
