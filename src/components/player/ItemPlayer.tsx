import { useState, type ReactElement } from 'react';

import { GestureHandlersContext } from './gestures/GestureArea';
import { usePlayerGestures } from './gestures/usePlayerGestures';
import { PortraitLayout } from './PortraitLayout';
import { MicrophoneRefusedSheet } from './sheets/MicrophoneRefusedSheet';
import { PlayerSheet, type SheetName } from './sheets/PlayerSheet';
import type { OpenItem } from './useOpenItem';
import { FullScreenLayout } from './video/FullScreenLayout';
import { useFullScreen } from './video/useFullScreen';

/** The Player of an item that is loading or ready: one of the two layouts, and the open sheet. */
export function ItemPlayer({ item }: { item: OpenItem }): ReactElement {
  const gestures = usePlayerGestures();
  const { isFullScreen, enterFullScreen, exitFullScreen } = useFullScreen(
    item.mediaType === 'video',
  );
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const layoutProps = { item, gestures, openSheet: setSheetName };

  return (
    <GestureHandlersContext value={gestures.handlers}>
      {isFullScreen ? (
        <FullScreenLayout {...layoutProps} onExitFullScreen={exitFullScreen} />
      ) : (
        <PortraitLayout {...layoutProps} onEnterFullScreen={enterFullScreen} />
      )}
      {sheetName && <PlayerSheet name={sheetName} onClose={() => setSheetName(null)} />}
      <MicrophoneRefusedSheet />
    </GestureHandlersContext>
  );
}
