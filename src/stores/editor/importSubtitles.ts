import { t } from 'i18next';

import type { MediaItem } from '../../domain/library/types';
import type { Sentence } from '../../domain/segmentation/types';
import { describeSubtitleError } from '../library/describeSubtitleError';
import { readSubtitleFile } from '../library/readSubtitleFile';
import type { EditorDependencies } from './editorDependencies';
import type { RevisionStore } from './revisionStore';

/** Resolves to null when the user cancels the picker or the file is rejected. */
async function pickSubtitles(
  { services: { filePicker, fileStorage }, dialog, toast }: EditorDependencies,
  durationMs: number,
): Promise<Sentence[] | null> {
  const [file] = await filePicker.pickFiles({ multiple: false }).catch(() => {
    const message = describeSubtitleError({ cause: 'unreadable', line: null });
    toast.getState().showToast({ kind: 'error', message });
    return [];
  });
  if (!file) return null;

  const result = await readSubtitleFile(fileStorage, file, durationMs);
  // The system clears a temporary copy that remains.
  await fileStorage.discardTemporaryCopy(file).catch(() => undefined);
  if (result.ok) return result.sentences;

  void dialog.getState().requestConfirmation({
    kind: 'notice',
    title: t('editor.subtitles.errorTitle'),
    message: t('editor.subtitles.errorMessage', {
      fileName: file.name,
      reason: describeSubtitleError(result.error),
    }),
    confirmLabel: t('common.ok'),
  });
  return null;
}

/** Replaces the open item's sentences with the cues of a file that the user picks. */
export async function importSubtitles(
  dependencies: EditorDependencies & { revisions: RevisionStore },
): Promise<void> {
  const { library, segmentation, paywall, dialog, toast, revisions } = dependencies;
  const item: MediaItem | undefined =
    library.getState().items[segmentation.getState().itemId ?? ''];
  if (!item?.durationMs || !(await paywall.getState().requestFullAccess('editing'))) return;

  const sentences = await pickSubtitles(dependencies, item.durationMs);
  if (sentences === null || segmentation.getState().itemId !== item.id) return;

  const count = sentences.length;
  const isConfirmed =
    segmentation.getState().sentences.length === 0 ||
    (await dialog.getState().requestConfirmation({
      kind: 'question',
      title: t('editor.subtitles.replaceTitle'),
      message: t('editor.subtitles.replaceMessage', { count }),
      confirmLabel: t('editor.replace'),
    }));
  if (!isConfirmed) return;

  const { saveRevision } = revisions.getState();
  if (await saveRevision(item.id, () => ({ sentences, segSource: 'subtitle' }))) {
    const message = t('editor.subtitles.imported', { count });
    toast.getState().showToast({ kind: 'success', message });
  }
}
