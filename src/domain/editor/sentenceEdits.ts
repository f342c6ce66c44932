import { findSentenceIndex } from '../segmentation/sentenceSearch';
import type { Sentence } from '../segmentation/types';
import {
  clampBoundaryMove,
  findIndexAfterBoundary,
  isBoundary,
  MIN_SENTENCE_MS,
} from './boundaries';

// Each edit returns a new array, or the array that it received when it does not apply.

/** Han, kana and their punctuation, which are written without spaces. */
const UNSPACED_CHARACTER = /[\u3000-\u30FF\u3400-\u9FFF\uFF00-\uFFEF]/;

function replaceRange(
  sentences: Sentence[],
  startIndex: number,
  removedCount: number,
  replacements: Sentence[],
): Sentence[] {
  return [
    ...sentences.slice(0, startIndex),
    ...replacements,
    ...sentences.slice(startIndex + removedCount),
  ];
}

function joinTexts(first: string | null, second: string | null): string | null {
  if (first === null || second === null) return first ?? second;
  const isUnspaced = UNSPACED_CHARACTER.test(first.slice(-1)) && UNSPACED_CHARACTER.test(second[0]);
  return isUnspaced ? first + second : `${first} ${second}`;
}

/** A track without sentences is split as if it were one sentence. */
function getSplitCandidate(sentences: Sentence[], timeMs: number, durationMs: number): Sentence {
  return (
    sentences[findSentenceIndex(sentences, timeMs)] ?? { startMs: 0, endMs: durationMs, text: null }
  );
}

export function canAddBoundary(sentences: Sentence[], timeMs: number, durationMs: number): boolean {
  const { startMs, endMs } = getSplitCandidate(sentences, timeMs, durationMs);
  return timeMs - startMs >= MIN_SENTENCE_MS && endMs - timeMs >= MIN_SENTENCE_MS;
}

/** Splits the sentence at `timeMs`. The first part keeps the text. */
export function addBoundary(sentences: Sentence[], timeMs: number, durationMs: number): Sentence[] {
  if (!canAddBoundary(sentences, timeMs, durationMs)) return sentences;
  const sentence = getSplitCandidate(sentences, timeMs, durationMs);
  return replaceRange(sentences, Math.max(0, findSentenceIndex(sentences, timeMs)), 1, [
    { ...sentence, endMs: timeMs },
    { startMs: timeMs, endMs: sentence.endMs, text: null },
  ]);
}

/** The first start and the last end have no second sentence to merge with. */
export function canDeleteBoundary(sentences: Sentence[], boundaryMs: number): boolean {
  if (!isBoundary(sentences, boundaryMs)) return false;
  const index = findIndexAfterBoundary(sentences, boundaryMs);
  return index > 0 && index < sentences.length;
}

/** Merges the sentences on both sides of the boundary, across the gap between them if any. */
export function deleteBoundary(sentences: Sentence[], boundaryMs: number): Sentence[] {
  if (!canDeleteBoundary(sentences, boundaryMs)) return sentences;
  const index = findIndexAfterBoundary(sentences, boundaryMs);
  const previous = sentences[index - 1];
  const next = sentences[index];
  return replaceRange(sentences, index - 1, 2, [
    { startMs: previous.startMs, endMs: next.endMs, text: joinTexts(previous.text, next.text) },
  ]);
}

/** Moves the boundary as near to `targetMs` as its limits allow. */
export function moveBoundary(
  sentences: Sentence[],
  boundaryMs: number,
  targetMs: number,
  durationMs: number,
): Sentence[] {
  const movedMs = clampBoundaryMove(sentences, boundaryMs, targetMs, durationMs);
  if (movedMs === boundaryMs) return sentences;
  return sentences.map((sentence) => {
    if (sentence.startMs === boundaryMs) return { ...sentence, startMs: movedMs };
    if (sentence.endMs === boundaryMs) return { ...sentence, endMs: movedMs };
    return sentence;
  });
}

/** Blank `text` removes the sentence's text. */
export function setSentenceText(sentences: Sentence[], index: number, text: string): Sentence[] {
  const sentence: Sentence | undefined = sentences[index];
  const storedText = text.trim() || null;
  if (!sentence || sentence.text === storedText) return sentences;
  return replaceRange(sentences, index, 1, [{ ...sentence, text: storedText }]);
}
