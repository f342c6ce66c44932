import Crosshair from 'lucide-react-native/icons/crosshair';
import { useCallback, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore, useStores } from '../../hooks/useStores';
import { NoticeBanner } from './NoticeBanner';

/** Offers to copy a linked MP3 that seeks inexactly. Once it has left the screen it does not return. */
export function InexactSeekNotice({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation();
  const { library, linkedCopy, toast } = useStores();
  const progress = useAppStore('linkedCopy', (state) => state.progressByItemId[itemId] ?? null);

  const acknowledgeNotice = useCallback(() => {
    const { items, updateItem } = library.getState();
    // A copy is checked afresh, which an acknowledgement written after it would prevent.
    const isCopying = itemId in linkedCopy.getState().progressByItemId;
    if (isCopying || items[itemId]?.seekAccuracy !== 'inexact') return;
    updateItem(itemId, { seekAccuracy: 'acknowledged' }).catch(toast.getState().reportSaveFailure);
  }, [itemId, library, linkedCopy, toast]);

  useEffect(() => acknowledgeNotice, [acknowledgeNotice]);

  return (
    <NoticeBanner
      icon={Crosshair}
      message={t('player.notices.inexactSeekMessage')}
      actionLabel={
        progress === null
          ? t('player.notices.importCopy')
          : t('player.notices.importingCopy', { progress })
      }
      onAction={() => void linkedCopy.getState().importLinkedCopy(itemId)}
      onDismiss={progress === null ? acknowledgeNotice : undefined}
    />
  );
}
