import { t } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  clampBoundaryMove,
  findNextBoundary,
  findSnapBoundary,
} from '../../domain/editor/boundaries';
import * as edits from '../../domain/editor/sentenceEdits';
import { shiftSentences } from '../../domain/editor/shiftSentences';
import type { Sentence, TimeRange } from '../../domain/segmentation/types';
import { clamp } from '../../utils/clamp';
import type { EditorDependencies } from './editorDependencies';
import { importSubtitles } from './importSubtitles';
import type { RevisionStore } from './revisionStore';

/** The cursor is the playback position. A boundary is selected only while the cursor rests on it. */
interface EditorState {
  isImportingSubtitles: boolean;
  /** Starts free playback and, after the trial, opens the Paywall. */
  openEditor(): void;
  closeEditor(): void;
  /** Seeks to `timeMs`, or selects a boundary within the snapping distance of it. */
  seekWithSnap(timeMs: number): void;
  /** Moves the cursor without snapping. */
  moveCursor(offsetMs: number): void;
  selectNextBoundary(direction: 1 | -1): void;
  addBoundary(): Promise<void>;
  deleteSelectedBoundary(): Promise<void>;
  moveSelectedBoundary(targetMs: number): Promise<void>;
  /** Resolves to whether the sentence that spans `range` now has `text`. */
  saveSentenceText(range: TimeRange, text: string): Promise<boolean>;
  /** Asks before it removes a sentence. Resolves to whether the shift was saved. */
  shiftTimings(offsetMs: number): Promise<boolean>;
  importSubtitles(): Promise<void>;
}

export type EditorStore = StoreApi<EditorState>;

export function createEditorStore(
  dependencies: EditorDependencies & { revisions: RevisionStore },
): EditorStore {
  const { services, library, segmentation, playback, paywall, dialog, toast, revisions } =
    dependencies;
  const { selectBoundary, saveRevision } = revisions.getState();

  const getSentences = (): Sentence[] => segmentation.getState().sentences;
  const getCursorMs = (): number => Math.round(playback.getState().getPosition().positionMs);

  function getDurationMs(): number {
    return library.getState().items[segmentation.getState().itemId ?? '']?.durationMs ?? 0;
  }

  function seekFreely(timeMs: number): void {
    selectBoundary(null);
    playback.getState().seekToPosition(clamp(timeMs, 0, getDurationMs()));
  }

  function snapToBoundary(boundaryMs: number): void {
    services.haptics.playHaptic('selection');
    selectBoundary(boundaryMs);
  }

  function saveManualEdit(
    editSentences: (sentences: Sentence[]) => Sentence[],
    selectedBoundaryMs: number | null = null,
  ): Promise<boolean> {
    return saveRevision(segmentation.getState().itemId, (current) => {
      const sentences = editSentences(current.sentences);
      if (sentences === current.sentences) return null;
      return { sentences, segSource: 'manual', selectedBoundaryMs };
    });
  }

  function confirmRemoval(removedCount: number): Promise<boolean> {
    return dialog.getState().requestConfirmation({
      kind: 'destructive',
      title: t('editor.shift.removeTitle', { count: removedCount }),
      message: t('editor.shift.removeMessage', { count: removedCount }),
      confirmLabel: t('editor.shift.removeConfirm'),
    });
  }

  revisions.subscribe(({ selectedBoundaryMs }, previous) => {
    if (selectedBoundaryMs === null || selectedBoundaryMs === previous.selectedBoundaryMs) return;
    playback.getState().pausePlayback();
    playback.getState().seekToPosition(selectedBoundaryMs);
  });
  playback.subscribe(({ isRunning }, previous) => {
    if (isRunning && !previous.isRunning) selectBoundary(null);
  });

  return createStore<EditorState>((set, get) => ({
    isImportingSubtitles: false,
    openEditor() {
      playback.getState().setFreePlayback(true);
      void paywall.getState().requestFullAccess('editing');
    },
    closeEditor() {
      selectBoundary(null);
      playback.getState().setFreePlayback(false);
    },
    seekWithSnap(timeMs) {
      const boundaryMs = findSnapBoundary(getSentences(), clamp(timeMs, 0, getDurationMs()));
      if (boundaryMs === null) seekFreely(timeMs);
      else snapToBoundary(boundaryMs);
    },
    moveCursor: (offsetMs) => seekFreely(getCursorMs() + offsetMs),
    selectNextBoundary(direction) {
      const originMs = revisions.getState().selectedBoundaryMs ?? getCursorMs();
      const boundaryMs = findNextBoundary(getSentences(), originMs, direction);
      if (boundaryMs !== null) snapToBoundary(boundaryMs);
    },
    async addBoundary() {
      const cursorMs = getCursorMs();
      const durationMs = getDurationMs();
      // Selecting pauses, which would interrupt a learner who splits by ear.
      const selectedBoundaryMs = playback.getState().isRunning ? null : cursorMs;
      await saveManualEdit(
        (sentences) => edits.addBoundary(sentences, cursorMs, durationMs),
        selectedBoundaryMs,
      );
    },
    async deleteSelectedBoundary() {
      const boundaryMs = revisions.getState().selectedBoundaryMs;
      if (boundaryMs === null) return;
      await saveManualEdit((sentences) => edits.deleteBoundary(sentences, boundaryMs));
    },
    async moveSelectedBoundary(targetMs) {
      const durationMs = getDurationMs();
      await saveRevision(segmentation.getState().itemId, (current) => {
        const boundaryMs = current.selectedBoundaryMs;
        if (boundaryMs === null) return null;
        const movedMs = clampBoundaryMove(current.sentences, boundaryMs, targetMs, durationMs);
        if (movedMs === boundaryMs) return null;
        const sentences = edits.moveBoundary(current.sentences, boundaryMs, movedMs, durationMs);
        return { sentences, segSource: 'manual', selectedBoundaryMs: movedMs };
      });
    },
    async saveSentenceText({ startMs, endMs }, text) {
      const findIndex = (sentences: Sentence[]): number =>
        sentences.findIndex((sentence) => sentence.startMs === startMs && sentence.endMs === endMs);
      await saveManualEdit((sentences) =>
        edits.setSentenceText(sentences, findIndex(sentences), text),
      );
      const sentence: Sentence | undefined = getSentences()[findIndex(getSentences())];
      if (!sentence) {
        toast.getState().showToast({ kind: 'error', message: t('editor.text.sentenceChanged') });
      }
      return sentence !== undefined && (sentence.text ?? '') === text.trim();
    },
    async shiftTimings(offsetMs) {
      const { itemId, sentences: originalSentences } = segmentation.getState();
      const shift = shiftSentences(originalSentences, offsetMs, getDurationMs());
      if (offsetMs === 0 || shift.sentences.length === 0) return false;
      if (!(await paywall.getState().requestFullAccess('editing'))) return false;
      if (shift.removedCount > 0 && !(await confirmRemoval(shift.removedCount))) return false;
      // The confirmation was for `originalSentences`, and a second tap must not shift again.
      return saveRevision(itemId, (current) =>
        current.sentences === originalSentences
          ? { sentences: shift.sentences, segSource: 'manual' }
          : null,
      );
    },
    async importSubtitles() {
      if (get().isImportingSubtitles) return;
      set({ isImportingSubtitles: true });
      await importSubtitles(dependencies).finally(() => set({ isImportingSubtitles: false }));
    },
  }));
}
