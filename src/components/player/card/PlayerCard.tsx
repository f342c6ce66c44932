import type { ReactElement } from 'react';

import { useAppStore } from '../../../hooks/useStores';
import type { OpenSheet } from '../sheets/PlayerSheet';
import type { OpenItem } from '../useOpenItem';
import { useCurrentSentence } from '../usePlayback';
import { CardDeck } from './CardDeck';
import { LoadingContent } from './LoadingContent';
import { SentenceContent } from './SentenceContent';
import { UnsegmentedContent } from './UnsegmentedContent';

interface PlayerCardProps {
  item: OpenItem;
  openSheet: OpenSheet;
}

/** The card deck with the content for the current playback state. */
export function PlayerCard({ item, openSheet }: PlayerCardProps): ReactElement {
  const isLoading = useAppStore('playback', (state) => state.loadStatus === 'loading');
  const sentence = useCurrentSentence();
  const hasVideo = item.mediaType === 'video';

  function renderContent(): ReactElement {
    if (isLoading) return <LoadingContent itemId={item.id} />;
    if (!sentence) return <UnsegmentedContent item={item} />;
    return <SentenceContent sentence={sentence} hasVideo={hasVideo} openSheet={openSheet} />;
  }

  return (
    <CardDeck cardKey={sentence?.startMs ?? null} hasStack={!hasVideo}>
      {renderContent()}
    </CardDeck>
  );
}
