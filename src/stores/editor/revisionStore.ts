import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  EMPTY_HISTORY,
  recordChange,
  redoChange,
  undoChange,
  type History,
  type HistoryStep,
} from '../../domain/editor/history';
import { planSentenceReplacement } from '../../domain/library/planSentences';
import type { MediaItem } from '../../domain/library/types';
import type { Sentence } from '../../domain/segmentation/types';
import { createTaskQueue } from '../../utils/taskQueue';
import { detectItemSentences } from './detectItemSentences';
import type { EditorDependencies } from './editorDependencies';

/** Everything that one change can alter and one undo restores. */
interface Revision extends Pick<
  MediaItem,
  'segStatus' | 'segSource' | 'sensitivity' | 'minPauseMs'
> {
  sentences: Sentence[];
  selectedBoundaryMs: number | null;
}

type PlanStep = (current: Revision, history: History<Revision>) => HistoryStep<Revision> | null;

interface RevisionState {
  /** Of the open item. It is cleared when another item opens or its sentences change elsewhere. */
  history: History<Revision>;
  selectedBoundaryMs: number | null;
  selectBoundary(boundaryMs: number | null): void;
  /**
   * The only way in which Edit changes the open item. It requires full access and saves in one
   * transaction. `planChanges` runs after all earlier changes are saved; null cancels. Resolves to
   * whether a change was saved, which it is not when `itemId` is no longer open. Never rejects.
   */
  saveRevision(
    itemId: string | null,
    planChanges: (current: Revision) => Partial<Revision> | null,
  ): Promise<boolean>;
  undoRevision(): Promise<boolean>;
  redoRevision(): Promise<boolean>;
}

export type RevisionStore = StoreApi<RevisionState>;

export function createRevisionStore(dependencies: EditorDependencies): RevisionStore {
  const { services, library, segmentation, paywall, toast } = dependencies;
  const enqueueTask = createTaskQueue();
  let pendingStep: HistoryStep<Revision> | null = null;

  const store = createStore<RevisionState>((set) => ({
    history: EMPTY_HISTORY,
    selectedBoundaryMs: null,
    selectBoundary: (selectedBoundaryMs) => set({ selectedBoundaryMs }),
    saveRevision: (itemId, planChanges) =>
      requestStep(itemId, (current, history) => {
        const changes = planChanges(current);
        if (changes === null) return null;
        return {
          state: { ...current, segStatus: 'ready', selectedBoundaryMs: null, ...changes },
          history: recordChange(history, current),
        };
      }),
    undoRevision: () =>
      requestStep(segmentation.getState().itemId, (current, history) =>
        undoChange(history, current),
      ),
    redoRevision: () =>
      requestStep(segmentation.getState().itemId, (current, history) =>
        redoChange(history, current),
      ),
  }));

  function readRevision({ segStatus, segSource, sensitivity, minPauseMs }: MediaItem): Revision {
    const { sentences } = segmentation.getState();
    const { selectedBoundaryMs } = store.getState();
    return { sentences, selectedBoundaryMs, segStatus, segSource, sensitivity, minPauseMs };
  }

  async function commitStep(itemId: string, planStep: PlanStep): Promise<boolean> {
    const change = await library.getState().commitChange((current) => {
      if (segmentation.getState().itemId !== itemId) return null;
      pendingStep = planStep(readRevision(current.items[itemId]), store.getState().history);
      if (pendingStep === null) return null;
      const { sentences, segStatus, segSource, sensitivity, minPauseMs } = pendingStep.state;
      const itemChanges = { segStatus, segSource, sensitivity, minPauseMs };
      return planSentenceReplacement(current, itemId, sentences, itemChanges);
    });
    return change !== null;
  }

  /**
   * Undoing a subtitle import that preceded the analysis leaves the item unsegmented. If the
   * analysis has finished since, no job is left to detect its sentences.
   */
  async function restoreDetectedSentences(itemId: string): Promise<void> {
    const item: MediaItem | undefined = library.getState().items[itemId];
    const { itemId: openItemId, waveform } = segmentation.getState();
    if (!item || item.segStatus === 'ready' || openItemId !== itemId || !waveform) return;
    const sentences = await detectItemSentences(services.clock, item, waveform, item);
    await commitStep(itemId, (current, history) =>
      current.segStatus === 'ready'
        ? null
        : { state: { ...current, segStatus: 'ready', sentences }, history },
    );
  }

  async function requestStep(itemId: string | null, planStep: PlanStep): Promise<boolean> {
    if (itemId === null || !(await paywall.getState().requestFullAccess('editing'))) return false;
    return enqueueTask(async () => {
      try {
        const isSaved = await commitStep(itemId, planStep);
        await restoreDetectedSentences(itemId);
        return isSaved;
      } catch (error) {
        toast.getState().reportSaveFailure(error);
        return false;
      }
    });
  }

  // The selection changes together with the sentences, so no render sees one without the other.
  segmentation.subscribe(({ itemId, sentences }, previous) => {
    if (itemId === previous.itemId && sentences === previous.sentences) return;
    const savedStep = sentences === pendingStep?.state.sentences ? pendingStep : null;
    store.setState({
      history: savedStep?.history ?? EMPTY_HISTORY,
      selectedBoundaryMs: savedStep?.state.selectedBoundaryMs ?? null,
    });
  });
  return store;
}
