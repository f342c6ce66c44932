import { planSentenceReplacement } from '../domain/library/planSentences';

/** Saves `sentences` for an item, as an edit or a subtitle import does. */
export function replaceSentences(stores, itemId, sentences, itemChanges) {
  return stores.library
    .getState()
    .commitChange((library) => planSentenceReplacement(library, itemId, sentences, itemChanges));
}
