import { t } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MediaItem } from '../../domain/library/types';
import type { DetectionSettings, Sentence, Waveform } from '../../domain/segmentation/types';
import { detectItemSentences } from './detectItemSentences';
import type { EditorDependencies } from './editorDependencies';
import { redetectFolder } from './redetectFolder';
import type { RevisionStore } from './revisionStore';

interface DetectionState {
  /** The sliders' values while they are previewed; null while they show the item's own. */
  draftSettings: DetectionSettings | null;
  /** What Re-detect would give. It lags a slider by one detection, and is null before the first. */
  detectedSentences: Sentence[] | null;
  runningTask: 'item' | 'folder' | null;
  /** Brings `detectedSentences` up to date. */
  refreshDetection(): Promise<void>;
  previewSettings(changes: Partial<DetectionSettings>): void;
  cancelPreview(): void;
  redetectItem(): Promise<void>;
  redetectFolder(): Promise<void>;
}

export type DetectionStore = StoreApi<DetectionState>;

/** Null until a slider moves. */
export function selectPreviewSentences(state: DetectionState): Sentence[] | null {
  return state.draftSettings && state.detectedSentences;
}

interface DetectionInput extends DetectionSettings {
  item: MediaItem;
  waveform: Waveform;
}

function isSameInput(left: DetectionInput, right: DetectionInput | null): boolean {
  return (
    left.waveform === right?.waveform &&
    left.sensitivity === right.sensitivity &&
    left.minPauseMs === right.minPauseMs
  );
}

export function createDetectionStore(
  dependencies: EditorDependencies & { revisions: RevisionStore },
): DetectionStore {
  const { services, library, segmentation, paywall, dialog, toast, revisions } = dependencies;
  let detectedInput: DetectionInput | null = null;
  let isRefreshing = false;

  const store = createStore<DetectionState>((set, get) => ({
    draftSettings: null,
    detectedSentences: null,
    runningTask: null,
    async refreshDetection() {
      // One detection runs at a time. A slider's steps meanwhile collapse into the next.
      const input = getInput();
      if (isRefreshing || input === null || isSameInput(input, detectedInput)) return;
      isRefreshing = true;
      const sentences = await detectInput(input).finally(() => (isRefreshing = false));
      if (input.waveform === segmentation.getState().waveform) {
        detectedInput = input;
        set({ detectedSentences: sentences });
      }
      await get().refreshDetection();
    },
    previewSettings(changes) {
      const input = getInput();
      if (input === null) return;
      set({ draftSettings: { ...getSettings(input), ...changes } });
      void get().refreshDetection();
    },
    cancelPreview: () => set({ draftSettings: null }),
    redetectItem: () => runTask('item', redetectItem),
    redetectFolder: () =>
      runTask('folder', (input) => redetectFolder(dependencies, input.item, getSettings(input))),
  }));

  function getSettings({ sensitivity, minPauseMs }: DetectionSettings): DetectionSettings {
    return { sensitivity, minPauseMs };
  }

  function getInput(): DetectionInput | null {
    const { itemId, waveform } = segmentation.getState();
    const item: MediaItem | undefined = library.getState().items[itemId ?? ''];
    if (!item || !waveform) return null;
    return { item, waveform, ...getSettings(store.getState().draftSettings ?? item) };
  }

  function detectInput(input: DetectionInput): Promise<Sentence[]> {
    return detectItemSentences(services.clock, input.item, input.waveform, input);
  }

  /** `task` resolves to whether it applied the settings. */
  async function runTask(
    runningTask: 'item' | 'folder',
    task: (input: DetectionInput) => Promise<boolean>,
  ): Promise<void> {
    const input = getInput();
    if (input === null || !(await paywall.getState().requestFullAccess('editing'))) return;
    if (store.getState().runningTask !== null) return;
    store.setState({ runningTask });
    const isApplied = await task(input).finally(() => store.setState({ runningTask: null }));
    if (isApplied && isSameInput(input, getInput())) store.getState().cancelPreview();
  }

  async function redetectItem(input: DetectionInput): Promise<boolean> {
    const itemId = input.item.id;
    const sentences = await detectInput(input);
    if (segmentation.getState().itemId !== itemId) return false;

    const count = sentences.length;
    const { segSource } = library.getState().items[itemId];
    const isConfirmed =
      segSource === 'auto' ||
      (await dialog.getState().requestConfirmation({
        kind: 'question',
        title: t(`editor.detection.replaceTitle.${segSource}`),
        message: t('editor.detection.replaceMessage', { count }),
        confirmLabel: t('editor.replace'),
      }));
    // A rescan can replace a linked file, and so its waveform, while the dialog is open.
    if (!isConfirmed || segmentation.getState().waveform !== input.waveform) return false;

    const changes = { ...getSettings(input), sentences, segSource: 'auto' as const };
    const isSaved = await revisions.getState().saveRevision(itemId, () => changes);
    if (isSaved) {
      const message = t('editor.detection.detected', { count });
      toast.getState().showToast({ kind: 'success', message });
    }
    return isSaved;
  }

  segmentation.subscribe(({ waveform }, previous) => {
    if (waveform === previous.waveform) return;
    detectedInput = null;
    store.setState({ draftSettings: null, detectedSentences: null });
  });
  return store;
}
