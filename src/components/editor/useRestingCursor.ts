import { useSyncExternalStore } from 'react';

import { useStores } from '../../hooks/useStores';

/** The cursor in whole milliseconds, or null while it moves, so that playback renders nothing. */
export function useRestingCursor(): number | null {
  const { getPosition, addPositionListener } = useStores().playback.getState();
  return useSyncExternalStore(addPositionListener, () => {
    const { positionMs, rate } = getPosition();
    return rate === 0 ? Math.round(positionMs) : null;
  });
}
