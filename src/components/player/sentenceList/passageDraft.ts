/** The sentence indices that the learner has tapped so far: none, one end or both ends. */
export type PassageDraft = readonly number[];

/** The first two taps set the ends; a third starts over. */
export function addPassageEnd(draft: PassageDraft, sentenceIndex: number): PassageDraft {
  return draft.length === 1 ? [draft[0], sentenceIndex] : [sentenceIndex];
}

export function isInPassage(draft: PassageDraft, sentenceIndex: number): boolean {
  return sentenceIndex >= Math.min(...draft) && sentenceIndex <= Math.max(...draft);
}

export function countPassageSentences(draft: PassageDraft): number {
  return draft.length === 0 ? 0 : Math.max(...draft) - Math.min(...draft) + 1;
}
