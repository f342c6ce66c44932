import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { useAppStore, useStores } from '../../hooks/useStores';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { ItemPlayer } from '../player/ItemPlayer';
import { LoadFailure } from '../player/LoadFailure';
import { useOpenItem } from '../player/useOpenItem';

/** Shows the playback store's open item, and returns to the Library when there is none. */
export function PlayerScreen(): ReactElement | null {
  const navigation = useRootNavigation();
  const { playback, recording } = useStores();
  const itemId = useAppStore('playback', (state) => state.itemId);
  const loadStatus = useAppStore('playback', (state) => state.loadStatus);
  const item = useOpenItem();

  useFocusEffect(
    useCallback(() => {
      if (itemId === null) navigation.popTo('Tabs');
    }, [itemId, navigation]),
  );
  // Playback continues on other screens, but the microphone must not stay on out of sight.
  useFocusEffect(
    useCallback(
      () => () => {
        playback.getState().savePosition();
        recording.getState().stopComparison();
        void recording.getState().stopRecording();
      },
      [playback, recording],
    ),
  );

  if (!item) return null;
  if (loadStatus === 'missing' || loadStatus === 'unplayable')
    return <LoadFailure item={item} cause={loadStatus} />;
  return <ItemPlayer item={item} />;
}
