import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../../hooks/useStores';
import { IconButton } from '../../ui/IconButton';
import { useIsSegmented, usePlaybackActions } from '../usePlayback';

export const SIDE_BUTTON_SIZE = 48;

interface TransportButtonsProps {
  playButtonSize: number;
  replayVariant: 'muted' | 'plain';
}

/** Replay, previous, play/pause and next, for the caller to lay out. */
export function TransportButtons({
  playButtonSize,
  replayVariant,
}: TransportButtonsProps): ReactElement {
  const { t } = useTranslation();
  const isRunning = useAppStore('playback', (state) => state.isRunning);
  const isReady = useAppStore('playback', (state) => state.loadStatus === 'ready');
  const isSegmented = useIsSegmented();
  const { replaySentence, skipToPrevious, skipToNext, togglePlayback } = usePlaybackActions();
  const sideProps = { size: SIDE_BUTTON_SIZE, color: 'textPrimary', isDisabled: !isReady } as const;
  const skipProps = { ...sideProps, variant: 'plain', iconSize: 26, isFilled: true } as const;

  return (
    <>
      <IconButton
        {...sideProps}
        icon={RotateCcw}
        variant={replayVariant}
        label={t('player.transport.replay')}
        onPress={replaySentence}
      />
      <IconButton
        {...skipProps}
        icon={SkipBack}
        label={t(isSegmented ? 'player.transport.previous' : 'player.transport.skipBack')}
        onPress={skipToPrevious}
      />
      <IconButton
        icon={isRunning ? Pause : Play}
        variant="raised"
        size={playButtonSize}
        iconSize={Math.round(playButtonSize * 0.41)}
        isFilled
        label={t(isRunning ? 'common.pause' : 'common.play')}
        onPress={togglePlayback}
      />
      <IconButton
        {...skipProps}
        icon={SkipForward}
        label={t(isSegmented ? 'player.transport.next' : 'player.transport.skipForward')}
        onPress={skipToNext}
      />
    </>
  );
}
