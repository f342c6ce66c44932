import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import { useAppStore } from '../../../hooks/useStores';
import { isInPassage, type PassageDraft } from './passageDraft';
import { SentenceRow } from './SentenceRow';

const ROWS_ABOVE_CURRENT = 2;

interface SentenceListProps {
  /** The sentences to list. The list opens near the current one if it is among them. */
  sentenceIndices: readonly number[];
  /** While not null, the passage is highlighted instead of the current sentence. */
  passageDraft: PassageDraft | null;
  onPressSentence: (sentenceIndex: number) => void;
}

export function SentenceList({
  sentenceIndices,
  passageDraft,
  onPressSentence,
}: SentenceListProps): ReactElement {
  const sentences = useAppStore('playback', (state) => state.sentences);
  const currentIndex = useAppStore('playback', (state) => state.sentenceIndex);
  const ScrollComponent = useBottomSheetScrollableCreator();
  const [initialRowIndex] = useState(
    () => sentenceIndices.indexOf(currentIndex) - ROWS_ABOVE_CURRENT,
  );

  return (
    <FlashList
      data={sentenceIndices}
      keyExtractor={String}
      initialScrollIndex={initialRowIndex > 0 ? initialRowIndex : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      renderScrollComponent={ScrollComponent}
      renderItem={({ item: sentenceIndex }) => (
        <SentenceRow
          sentence={sentences[sentenceIndex]}
          sentenceIndex={sentenceIndex}
          digitCount={String(sentences.length).length}
          isHighlighted={
            passageDraft ? isInPassage(passageDraft, sentenceIndex) : sentenceIndex === currentIndex
          }
          onPress={() => onPressSentence(sentenceIndex)}
        />
      )}
    />
  );
}
