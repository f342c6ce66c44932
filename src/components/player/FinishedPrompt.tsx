import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findNextAvailableItem } from '../../domain/library/itemQueries';
import { useAppStore } from '../../hooks/useStores';
import { AppText, COMPACT_FONT_SCALE } from '../ui/AppText';
import { Button } from '../ui/Button';
import { usePlaybackActions } from './usePlayback';

export const FINISHED_PROMPT_HEIGHT = 86;

/** Offers the next lesson. After the last lesson, or starred practice, it offers a restart. */
export function FinishedPrompt(): ReactElement {
  const { t } = useTranslation();
  const { playNextItem, startPlayback } = usePlaybackActions();
  const itemId = useAppStore('playback', (state) => state.itemId);
  const isStarredPractice = useAppStore('playback', (state) => state.selection?.kind === 'starred');
  const nextTitle = useAppStore('library', ({ items }) =>
    itemId === null || isStarredPractice ? undefined : findNextAvailableItem(items, itemId)?.title,
  );
  const endMessage = t(
    isStarredPractice ? 'player.finished.lastStarred' : 'player.finished.lastLesson',
  );

  return (
    <View style={styles.container}>
      {nextTitle === undefined ? (
        <Button
          icon={RotateCcw}
          variant="secondary"
          label={t('player.finished.playAgain')}
          onPress={startPlayback}
        />
      ) : (
        <Button
          icon={SkipForward}
          isIconFilled
          label={t('player.finished.playNextLesson')}
          onPress={playNextItem}
        />
      )}
      <AppText
        variant="caption"
        color="textSecondary"
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {nextTitle ?? endMessage}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: FINISHED_PROMPT_HEIGHT, justifyContent: 'center', gap: 6 },
});
