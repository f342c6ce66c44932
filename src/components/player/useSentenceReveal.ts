import { useState } from 'react';

import type { Sentence } from '../../domain/segmentation/types';
import { useAppStore } from '../../hooks/useStores';

interface SentenceReveal {
  isTextVisible: boolean;
  revealText: () => void;
}

/** Applies the text visibility setting. A reveal lasts until the sentence or the setting changes. */
export function useSentenceReveal(sentence: Sentence): SentenceReveal {
  const visibility = useAppStore('playback', (state) => state.practiceSettings.textVisibility);
  const hasHeardSentence = useAppStore('playback', (state) => state.hasHeardSentence);
  const revealKey = `${visibility} ${sentence.startMs} ${sentence.text}`;
  const [revealedKey, setRevealedKey] = useState<string | null>(null);
  if (revealedKey !== null && revealedKey !== revealKey) setRevealedKey(null);

  return {
    isTextVisible:
      visibility === 'always' ||
      (visibility === 'afterListening' && hasHeardSentence) ||
      revealedKey === revealKey,
    revealText: () => setRevealedKey(revealKey),
  };
}
