import { t } from 'i18next';

import { planItemUpdate } from '../../domain/library/applyChange';
import { listFolderItems } from '../../domain/library/itemQueries';
import { planSentenceReplacement } from '../../domain/library/planSentences';
import type { MediaItem } from '../../domain/library/types';
import type { DetectionSettings } from '../../domain/segmentation/types';
import { detectItemSentences } from './detectItemSentences';
import type { EditorDependencies } from './editorDependencies';
import type { RevisionStore } from './revisionStore';

type Dependencies = EditorDependencies & { revisions: RevisionStore };

/** Resolves to false when the item has gained subtitles or edits, or was deleted, meanwhile. */
async function redetectStoredItem(
  { services, library, segmentation, revisions }: Dependencies,
  item: MediaItem,
  settings: DetectionSettings,
): Promise<boolean> {
  const waveform = await segmentation.getState().readWaveform(item.id);
  const sentences =
    waveform && (await detectItemSentences(services.clock, item, waveform, settings));

  if (sentences && segmentation.getState().itemId === item.id) {
    return revisions
      .getState()
      .saveRevision(item.id, ({ segSource }) =>
        segSource === 'auto' ? { ...settings, sentences } : null,
      );
  }
  const change = await library.getState().commitChange((current) => {
    if (current.items[item.id]?.segSource !== 'auto') return null;
    // An item without a waveform uses the settings at its first analysis.
    return sentences
      ? planSentenceReplacement(current, item.id, sentences, settings)
      : planItemUpdate(current, item.id, settings);
  });
  return change !== null;
}

/**
 * Asks, then applies `settings` to each item beside `openItem` that has neither subtitles nor manual
 * edits. Resolves to whether it went through them all. Never rejects.
 */
export async function redetectFolder(
  dependencies: Dependencies,
  openItem: MediaItem,
  settings: DetectionSettings,
): Promise<boolean> {
  const { library, dialog, toast } = dependencies;
  const { requestConfirmation } = dialog.getState();
  const items = listFolderItems(library.getState().items, openItem.folderId);
  const automaticItems = items.filter((item) => item.segSource === 'auto');
  if (automaticItems.length === 0) {
    void requestConfirmation({
      kind: 'notice',
      title: t('editor.folder.noneTitle'),
      message: t('editor.folder.noneMessage'),
      confirmLabel: t('common.ok'),
    });
    return false;
  }

  const isConfirmed = await requestConfirmation({
    kind: 'question',
    title: t('editor.folder.confirmTitle', { count: automaticItems.length }),
    message: t('editor.folder.confirmMessage', { ...settings }),
    confirmLabel: t('editor.detection.redetect'),
  });
  if (!isConfirmed) return false;

  try {
    let count = 0;
    for (const item of automaticItems) {
      if (await redetectStoredItem(dependencies, item, settings)) count++;
    }
    toast.getState().showToast({ kind: 'success', message: t('editor.folder.done', { count }) });
    return true;
  } catch (error) {
    toast.getState().reportSaveFailure(error);
    return false;
  }
}
