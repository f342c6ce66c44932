import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { useNextItem, usePlaybackActions } from './usePlayback';

/** The way on from a finished item: the next lesson, or else the same one again. */
export function FinishedAction(): ReactElement {
  const { t } = useTranslation();
  const { playNextItem, startPlayback } = usePlaybackActions();
  return useNextItem() ? (
    <Button
      icon={SkipForward}
      isIconFilled
      label={t('player.finished.playNextLesson')}
      onPress={playNextItem}
    />
  ) : (
    <Button
      icon={RotateCcw}
      variant="secondary"
      label={t('player.finished.playAgain')}
      onPress={startPlayback}
    />
  );
}
