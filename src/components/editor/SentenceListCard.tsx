import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useStores';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';
import { SentenceList } from './SentenceList';

const SKELETON_WIDTHS = ['72%', '86%', '58%', '78%', '64%'] as const;

function SentenceSkeleton(): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      {SKELETON_WIDTHS.map((width) => (
        <View key={width} style={styles.skeletonRow}>
          <Skeleton height={14} width={width} radius={5} />
          <Skeleton height={9} width="34%" radius={4} />
        </View>
      ))}
    </View>
  );
}

function EmptyNotice({ cause }: { cause: 'noSpeech' | 'failed' }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.notice}>
      <AppText variant="cardTitle" role="heading" isCentered>
        {t(`editor.list.${cause}Title`)}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {t(`editor.list.${cause}Message`)}
      </AppText>
    </View>
  );
}

interface SentenceListCardProps {
  itemId: string;
  onEditText: (index: number) => void;
}

/** Fills the rest of the screen with the sentences, or with the reason that there are none. */
export function SentenceListCard({ itemId, onEditText }: SentenceListCardProps): ReactElement {
  const sentences = useAppStore('segmentation', (state) => state.sentences);
  const hasWaveform = useAppStore('segmentation', (state) => state.waveform !== null);
  const hasFailed = useAppStore('analysis', (state) => state.failedItemIds.has(itemId));

  function renderContent(): ReactElement {
    if (sentences.length > 0) {
      // Absolute, so that the list takes the card's height inside the screen's scroll view.
      return (
        <View style={StyleSheet.absoluteFill}>
          <SentenceList sentences={sentences} onEditText={onEditText} />
        </View>
      );
    }
    if (hasWaveform) return <EmptyNotice cause="noSpeech" />;
    return hasFailed ? <EmptyNotice cause="failed" /> : <SentenceSkeleton />;
  }

  return <Card style={styles.card}>{renderContent()}</Card>;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 120, overflow: 'hidden' },
  skeletonRow: { height: 56, justifyContent: 'center', gap: 8, paddingHorizontal: 16 },
  notice: { flexGrow: 1, justifyContent: 'center', gap: 6, paddingHorizontal: 28, padding: 16 },
});
