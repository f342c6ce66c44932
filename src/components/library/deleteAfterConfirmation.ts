import { t } from 'i18next';

import { summarizeDeletion, type DeletionSummary } from '../../domain/library/planDeletion';
import type { Stores } from '../../stores/createStores';
import { formatByteCount } from '../../utils/format';
import type { ActionTarget } from './libraryUiStore';

function getTitle(target: ActionTarget, verb: 'delete' | 'remove'): string {
  if ('folder' in target)
    return t(`library.deletion.${verb}NamedTitle`, { name: target.folder.name });
  return target.items.length === 1
    ? t(`library.deletion.${verb}NamedTitle`, { name: target.items[0].title })
    : t(`library.deletion.${verb}ItemsTitle`, { count: target.items.length });
}

function describeDeletion(summary: DeletionSummary): string {
  const { localItemCount, linkedItemCount, subfolderCount, freedBytes } = summary;
  return [
    localItemCount > 0 &&
      t('library.deletion.localItems', {
        count: localItemCount,
        size: formatByteCount(freedBytes),
      }),
    linkedItemCount > 0 && t('library.deletion.linkedItems', { count: linkedItemCount }),
    localItemCount + linkedItemCount === 0 && t('library.deletion.noItems'),
    subfolderCount > 0 && t('library.deletion.subfolders', { count: subfolderCount }),
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** Says what will go, and deletes it if the learner confirms. Resolves to whether it was deleted. */
export async function deleteAfterConfirmation(
  { library, dialog, organizer }: Stores,
  target: ActionTarget,
): Promise<boolean> {
  const selection =
    'folder' in target
      ? { folderIds: [target.folder.id] }
      : { itemIds: target.items.map((item) => item.id) };
  const summary = summarizeDeletion(library.getState(), selection);
  const isLocalFolder = 'folder' in target && target.folder.kind === 'local';
  const verb = isLocalFolder || summary.localItemCount > 0 ? 'delete' : 'remove';

  const isConfirmed = await dialog.getState().requestConfirmation({
    kind: 'destructive',
    title: getTitle(target, verb),
    message: describeDeletion(summary),
    confirmLabel: verb === 'delete' ? t('common.delete') : t('library.deletion.remove'),
  });
  return isConfirmed && organizer.getState().deleteSelection(selection);
}
