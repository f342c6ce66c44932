import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../../hooks/useStores';
import { MIN_TOUCH_SIZE, SCREEN_PADDING } from '../../../theme/metrics';
import { createTextMatcher } from '../../../utils/textSearch';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { usePlaybackActions } from '../usePlayback';
import { addPassageEnd, type PassageDraft } from './passageDraft';
import { SentenceList } from './SentenceList';
import { SentenceListFooter } from './SentenceListFooter';
import { SentenceListHeader } from './SentenceListHeader';

/** Indexed by the number of passage ends that have been chosen. */
const PASSAGE_INSTRUCTIONS = ['chooseFirst', 'chooseLast', 'chooseAgain'] as const;

interface SentenceListSheetProps {
  onClose: () => void;
}

function SentenceBrowser({ onClose }: SentenceListSheetProps): ReactElement {
  const { t } = useTranslation();
  const sentences = useAppStore('playback', (state) => state.sentences);
  const starredIndices = useAppStore('stars', (state) => state.starredIndices);
  const { playSentence } = usePlaybackActions();
  const [filter, setFilter] = useState<'all' | 'starred'>('all');
  const [query, setQuery] = useState<string | null>(null);
  const [passageDraft, setPassageDraft] = useState<PassageDraft | null>(null);
  const isStarredOnly = filter === 'starred' && passageDraft === null;

  const sentenceIndices = useMemo(() => {
    const candidates = isStarredOnly ? starredIndices : sentences.map((_, index) => index);
    if (!query) return candidates;
    const isMatch = createTextMatcher(query);
    return candidates.filter((index) => isMatch(sentences[index].text ?? ''));
  }, [isStarredOnly, query, sentences, starredIndices]);

  function handlePressSentence(sentenceIndex: number): void {
    if (passageDraft) {
      setPassageDraft(addPassageEnd(passageDraft, sentenceIndex));
    } else {
      playSentence(sentenceIndex);
      onClose();
    }
  }

  function renderEmptyState(): ReactElement {
    return query ? (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('player.sentenceList.noMatchTitle')}
        message={t('player.sentenceList.noMatchMessage', { query })}
      />
    ) : (
      <EmptyState
        icon={Star}
        title={t('player.sentenceList.noStarsTitle')}
        message={t('player.sentenceList.noStarsMessage')}
      />
    );
  }

  return (
    <>
      <View style={styles.header}>
        <SentenceListHeader query={query} onChangeQuery={setQuery} />
        {passageDraft ? (
          <View style={styles.instruction}>
            <AppText variant="bodyStrong" color="accentText" aria-live="polite">
              {t(`player.sentenceList.${PASSAGE_INSTRUCTIONS[passageDraft.length]}`)}
            </AppText>
          </View>
        ) : (
          <SegmentedControl
            label={t('player.sentenceList.filter')}
            segments={[
              { value: 'all', label: t('player.sentenceList.all', { total: sentences.length }) },
              {
                value: 'starred',
                label: t('player.sentenceList.starred', { total: starredIndices.length }),
              },
            ]}
            selectedValue={filter}
            onSelect={setFilter}
          />
        )}
      </View>
      <View style={styles.list}>
        {sentenceIndices.length === 0 ? (
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.emptyContent}
          >
            {renderEmptyState()}
          </BottomSheetScrollView>
        ) : (
          <SentenceList
            key={`${isStarredOnly} ${query ?? ''}`}
            sentenceIndices={sentenceIndices}
            passageDraft={passageDraft}
            onPressSentence={handlePressSentence}
          />
        )}
      </View>
      <SentenceListFooter
        passageDraft={passageDraft}
        onChangePassageDraft={setPassageDraft}
        onPracticeStarted={onClose}
      />
    </>
  );
}

export function SentenceListSheet({ onClose }: SentenceListSheetProps): ReactElement {
  // The next lesson can start while the sheet is open.
  const itemId = useAppStore('playback', (state) => state.itemId);
  return (
    <Sheet height="76%" onClose={onClose}>
      <SentenceBrowser key={itemId} onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
  instruction: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  emptyContent: { flexGrow: 1 },
  list: { flex: 1, overflow: 'hidden' },
});
