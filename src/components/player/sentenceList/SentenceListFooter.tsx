import Repeat from 'lucide-react-native/icons/repeat';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../../hooks/useStores';
import { SCREEN_PADDING } from '../../../theme/metrics';
import { Button } from '../../ui/Button';
import { usePlaybackActions } from '../usePlayback';
import { countPassageSentences, type PassageDraft } from './passageDraft';

interface SentenceListFooterProps {
  /** Null unless a passage is being chosen. */
  passageDraft: PassageDraft | null;
  onChangePassageDraft: (draft: PassageDraft | null) => void;
  onPracticeStarted: () => void;
}

/** Starts starred or passage practice. */
export function SentenceListFooter({
  passageDraft,
  onChangePassageDraft,
  onPracticeStarted,
}: SentenceListFooterProps): ReactElement {
  const { t } = useTranslation();
  const starredCount = useAppStore('stars', (state) => state.starredIndices.length);
  const { startStarredPractice, startPassagePractice } = usePlaybackActions();
  const hasStars = starredCount > 0;

  if (passageDraft) {
    const count = countPassageSentences(passageDraft);
    return (
      <View style={styles.row}>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={() => onChangePassageDraft(null)}
        />
        <Button
          label={
            count > 0
              ? t('player.sentenceList.startPassage', { count })
              : t('player.sentenceList.choosePassage')
          }
          isDisabled={count === 0}
          style={styles.wideButton}
          onPress={() => {
            startPassagePractice(Math.min(...passageDraft), Math.max(...passageDraft));
            onPracticeStarted();
          }}
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {hasStars && (
        <Button
          icon={Star}
          isIconFilled
          label={t('player.sentenceList.practiceStarred', { count: starredCount })}
          style={styles.wideButton}
          onPress={() => {
            startStarredPractice();
            onPracticeStarted();
          }}
        />
      )}
      <Button
        variant="secondary"
        icon={hasStars ? undefined : Repeat}
        label={t(
          hasStars ? 'player.sentenceList.choosePassageShort' : 'player.sentenceList.choosePassage',
        )}
        style={!hasStars && styles.wideButton}
        onPress={() => onChangePassageDraft([])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingTop: 10, paddingHorizontal: SCREEN_PADDING },
  wideButton: { flex: 1 },
});
