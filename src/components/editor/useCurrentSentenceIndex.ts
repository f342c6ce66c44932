import { findIndexAfterBoundary } from '../../domain/editor/boundaries';
import { useAppStore } from '../../hooks/useStores';

/** The sentence at the cursor; at a selected boundary, the one that ends there. -1 without any. */
export function useCurrentSentenceIndex(): number {
  const sentences = useAppStore('segmentation', (state) => state.sentences);
  const boundaryMs = useAppStore('revisions', (state) => state.selectedBoundaryMs);
  const playbackIndex = useAppStore('playback', (state) => state.sentenceIndex);
  if (boundaryMs === null) return Math.min(playbackIndex, sentences.length - 1);

  const index = findIndexAfterBoundary(sentences, boundaryMs);
  return sentences[index - 1]?.endMs === boundaryMs ? index - 1 : index;
}
