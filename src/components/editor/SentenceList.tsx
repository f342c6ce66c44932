import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Sentence } from '../../domain/segmentation/types';
import { useAppStore } from '../../hooks/useStores';
import { SentenceRow } from './SentenceRow';
import { useCurrentSentenceIndex } from './useCurrentSentenceIndex';

/** A longer scroll jumps, so that it mounts none of the rows between. */
const MAX_ANIMATED_ROW_COUNT = 8;
/** Rows are keyed by index, and an edit must not shift the scroll position. */
const SCROLL_ANCHORING = { disabled: true };

function isRowInView(list: FlashListRef<Sentence>, index: number): boolean {
  const layout = list.getLayout(index);
  if (!layout) return false;
  const top = layout.y - list.getAbsoluteLastScrollOffset();
  return top >= 0 && top + layout.height <= list.getWindowSize().height;
}

interface SentenceListProps {
  sentences: Sentence[];
  onEditText: (index: number) => void;
}

/** Keeps the sentence at the cursor in view, except while the user holds the list. */
export function SentenceList({ sentences, onEditText }: SentenceListProps): ReactElement {
  const { t } = useTranslation();
  const auditionRange = useAppStore('playback', (state) => state.auditionRange);
  const currentIndex = useCurrentSentenceIndex();
  const isMotionReduced = useReducedMotion();
  const windowHeight = useWindowDimensions().height;
  const listRef = useRef<FlashListRef<Sentence>>(null);
  const isDraggingRef = useRef(false);
  const followedIndexRef = useRef<number | null>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    const list = listRef.current;
    if (!list || !isLoaded || currentIndex < 0 || isDraggingRef.current) return;
    const distance = Math.abs(currentIndex - (followedIndexRef.current ?? Infinity));
    followedIndexRef.current = currentIndex;
    // A row that was just tapped stays under the finger, so that a second tap replays it.
    if (isRowInView(list, currentIndex)) return;
    void list.scrollToIndex({
      index: currentIndex,
      viewPosition: 0.5,
      animated: !isMotionReduced && distance <= MAX_ANIMATED_ROW_COUNT,
    });
  }, [currentIndex, isLoaded, isMotionReduced, windowHeight]);

  return (
    <FlashList
      ref={listRef}
      aria-label={t('editor.list.label')}
      data={sentences}
      extraData={currentIndex}
      renderItem={({ item, index }) => (
        <SentenceRow
          sentence={item}
          index={index}
          isCurrent={index === currentIndex}
          onPlay={auditionRange}
          onEditText={onEditText}
        />
      )}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      nestedScrollEnabled
      onLoad={() => setIsLoaded(true)}
      onScrollBeginDrag={() => (isDraggingRef.current = true)}
      onScrollEndDrag={() => (isDraggingRef.current = false)}
    />
  );
}
