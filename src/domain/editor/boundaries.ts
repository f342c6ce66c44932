import { clamp } from '../../utils/clamp';
import { findSentenceIndex } from '../segmentation/sentenceSearch';
import type { TimeRange } from '../segmentation/types';

// A boundary is the start or end of a sentence, and its time identifies it. Sentences that touch
// share one boundary; a gap between two sentences has one on each side.

const SNAP_DISTANCE_MS = 150;
export const MIN_SENTENCE_MS = 100;

/** The times to which a boundary can move. Both ends are inclusive. */
export interface BoundaryLimits {
  minimumMs: number;
  maximumMs: number;
}

/** Returns, in order, the boundaries of the sentence at `timeMs` and of its two neighbors. */
function listAdjacentBoundaries(sentences: readonly TimeRange[], timeMs: number): number[] {
  const index = findSentenceIndex(sentences, timeMs);
  return sentences
    .slice(Math.max(0, index - 1), index + 2)
    .flatMap((sentence) => [sentence.startMs, sentence.endMs]);
}

/** Returns the nearest boundary within `SNAP_DISTANCE_MS` of `timeMs`, or null. */
export function findSnapBoundary(sentences: readonly TimeRange[], timeMs: number): number | null {
  const getDistanceMs = (boundaryMs: number): number => Math.abs(boundaryMs - timeMs);
  const candidates = listAdjacentBoundaries(sentences, timeMs)
    .filter((boundaryMs) => getDistanceMs(boundaryMs) <= SNAP_DISTANCE_MS)
    .sort((left, right) => getDistanceMs(left) - getDistanceMs(right));
  return candidates.at(0) ?? null;
}

/** Returns the first boundary after (`direction` 1) or before (-1) `timeMs`, or null. */
export function findNextBoundary(
  sentences: readonly TimeRange[],
  timeMs: number,
  direction: 1 | -1,
): number | null {
  const candidates = listAdjacentBoundaries(sentences, timeMs).filter(
    (boundaryMs) => Math.sign(boundaryMs - timeMs) === direction,
  );
  return candidates.at(direction === 1 ? 0 : -1) ?? null;
}

export function isBoundary(sentences: readonly TimeRange[], timeMs: number): boolean {
  return listAdjacentBoundaries(sentences, timeMs).includes(timeMs);
}

/**
 * Returns the index of the first sentence on the later side of the boundary at `boundaryMs`: the
 * boundary separates that sentence from the one before it. It is `sentences.length` at the last end.
 */
export function findIndexAfterBoundary(
  sentences: readonly TimeRange[],
  boundaryMs: number,
): number {
  const index = findSentenceIndex(sentences, boundaryMs);
  return sentences[index].endMs === boundaryMs ? index + 1 : index;
}

/** A move keeps each sentence at `MIN_SENTENCE_MS`, or at its length if it is already shorter. */
export function getBoundaryLimits(
  sentences: readonly TimeRange[],
  boundaryMs: number,
  durationMs: number,
): BoundaryLimits {
  const index = findIndexAfterBoundary(sentences, boundaryMs);
  const previous: TimeRange | undefined = sentences[index - 1];
  const next: TimeRange | undefined = sentences[index];
  const minimumMs =
    previous?.endMs === boundaryMs ? previous.startMs + MIN_SENTENCE_MS : (previous?.endMs ?? 0);
  const maximumMs =
    next?.startMs === boundaryMs ? next.endMs - MIN_SENTENCE_MS : (next?.startMs ?? durationMs);
  return { minimumMs: Math.min(minimumMs, boundaryMs), maximumMs: Math.max(maximumMs, boundaryMs) };
}

/** Returns the time nearest to `targetMs` to which the boundary at `boundaryMs` can move. */
export function clampBoundaryMove(
  sentences: readonly TimeRange[],
  boundaryMs: number,
  targetMs: number,
  durationMs: number,
): number {
  if (!isBoundary(sentences, boundaryMs)) return boundaryMs;
  const { minimumMs, maximumMs } = getBoundaryLimits(sentences, boundaryMs, durationMs);
  return clamp(targetMs, minimumMs, maximumMs);
}
