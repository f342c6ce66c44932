import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findContinueItem } from '../../domain/library/itemQueries';
import type { MediaItem } from '../../domain/library/types';
import { useAppStore, useStores } from '../../hooks/useStores';
import { EDGE_HEIGHT } from '../../theme/metrics';
import { formatTime } from '../../utils/format';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { ContinueWaveform } from './ContinueWaveform';
import { METADATA_SEPARATOR } from './metadataText';
import { CARD_GAP } from './rows/CardSegment';
import { rowStyles } from './rows/rowStyles';
import { useOpenLesson } from './useOpenLesson';

const BUTTON_SIZE = 48;

function LessonCard({ item, isRunning }: { item: MediaItem; isRunning: boolean }): ReactElement {
  const { t } = useTranslation();
  const { playback } = useStores();
  const navigation = useRootNavigation();
  const openLesson = useOpenLesson();
  const isOpen = useAppStore(
    'playback',
    (state) => state.itemId === item.id && state.loadStatus === 'ready',
  );
  const sentenceIndex = useAppStore('playback', (state) =>
    isOpen ? state.sentenceIndex : item.lastSentenceIndex,
  );

  function describeProgress(): string {
    if (!isRunning && item.finishedAt !== null) return t('library.continueCard.finished');
    const position =
      item.sentenceCount > 0
        ? t('library.continueCard.sentence', {
            number: Math.max(0, sentenceIndex) + 1,
            total: item.sentenceCount,
          })
        : formatTime(item.lastPositionMs);
    return (
      t(`library.continueCard.${isRunning ? 'playing' : 'continue'}`) +
      METADATA_SEPARATOR +
      position
    );
  }

  async function togglePlayback(): Promise<void> {
    if (isOpen || isRunning) return playback.getState().togglePlayback();
    await playback.getState().openItem(item.id, { shouldPlay: true });
    // The Player explains a load failure and offers Retry.
    const { loadStatus } = playback.getState();
    if (loadStatus === 'missing' || loadStatus === 'unplayable') navigation.navigate('Player');
  }

  return (
    <Card isHighlighted isRaised testID="continue-card" style={styles.card}>
      <Touchable onPress={() => openLesson(item.id)} style={styles.body}>
        <View style={styles.texts}>
          <AppText variant="overline" color="accentText">
            {describeProgress()}
          </AppText>
          <AppText variant="cardTitle" numberOfLines={1} style={rowStyles.title}>
            {item.title}
          </AppText>
        </View>
        <ContinueWaveform key={item.id} item={item} isOpen={isOpen} />
      </Touchable>
      <View style={styles.button}>
        <IconButton
          variant="raised"
          icon={isRunning ? Pause : Play}
          isFilled
          size={BUTTON_SIZE}
          label={t(`library.continueCard.${isRunning ? 'pause' : 'play'}`, { title: item.title })}
          onPress={() => void togglePlayback()}
        />
      </View>
    </Card>
  );
}

/** The playing lesson, or else the one played last, with its play/pause control. */
export function ContinueCard(): ReactElement | null {
  const runningItemId = useAppStore('playback', (state) => (state.isRunning ? state.itemId : null));
  const item = useAppStore('library', ({ items }) =>
    runningItemId === null ? findContinueItem(items) : items[runningItemId],
  );
  return item ? <LessonCard item={item} isRunning={runningItemId !== null} /> : null;
}

const styles = StyleSheet.create({
  card: { marginBottom: CARD_GAP + EDGE_HEIGHT },
  body: { gap: 10, paddingHorizontal: 16, paddingTop: 15, paddingBottom: 13 },
  texts: { gap: 3, paddingRight: BUTTON_SIZE + 6 },
  button: { position: 'absolute', top: 13, right: 16 },
});
