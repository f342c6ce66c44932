import fc from 'fast-check';

import { EMPTY_HISTORY, recordChange, redoChange, undoChange } from '../history';
import { addBoundary, deleteBoundary } from '../sentenceEdits';
import { shiftSentences } from '../shiftSentences';
import { applyEdit, DURATION_MS, editsArbitrary, sentencesArbitrary } from './editArbitraries';

function findInvalidSentence(sentences) {
  return sentences.find(
    ({ startMs, endMs }, index) =>
      startMs < (sentences[index - 1]?.endMs ?? 0) || endMs <= startMs || endMs > DURATION_MS,
  );
}

/** Applies `edits`, and returns the last step with a deep copy of each state along the way. */
function recordEdits(sentences, edits) {
  let step = { state: sentences, history: EMPTY_HISTORY };
  const copies = [structuredClone(sentences)];
  for (const edit of edits) {
    step = { state: applyEdit(step.state, edit), history: recordChange(step.history, step.state) };
    copies.push(structuredClone(step.state));
  }
  return { step, copies };
}

test('any sequence of edits leaves sentences sorted, disjoint and inside the duration', () => {
  fc.assert(
    fc.property(sentencesArbitrary, editsArbitrary, (sentences, edits) => {
      const { copies } = recordEdits(sentences, edits);

      expect(copies.map(findInvalidSentence).filter(Boolean)).toEqual([]);
    }),
  );
});

test('each undo restores the exact previous state', () => {
  fc.assert(
    fc.property(sentencesArbitrary, editsArbitrary, (sentences, edits) => {
      const { step: lastStep, copies } = recordEdits(sentences, edits);

      const states = [];
      for (let step = lastStep; step; step = undoChange(step.history, step.state)) {
        states.unshift(step.state);
      }

      expect(states).toEqual(copies);
    }),
  );
});

test('redoing every undo restores the last state', () => {
  fc.assert(
    fc.property(sentencesArbitrary, editsArbitrary, (sentences, edits) => {
      const { step: lastStep, copies } = recordEdits(sentences, edits);

      const undone = edits.reduce((step) => undoChange(step.history, step.state), lastStep);
      const redone = edits.reduce((step) => redoChange(step.history, step.state), undone);

      expect(redone.state).toEqual(copies.at(-1));
    }),
  );
});

test('deleting an added boundary restores the sentences', () => {
  fc.assert(
    fc.property(sentencesArbitrary, fc.nat(DURATION_MS), (sentences, timeMs) => {
      const splitSentences = addBoundary(sentences, timeMs, DURATION_MS);
      fc.pre(sentences.length > 0 && splitSentences !== sentences);

      expect(deleteBoundary(splitSentences, timeMs)).toEqual(sentences);
    }),
  );
});

test('a shift keeps or counts every sentence', () => {
  const offsetArbitrary = fc.integer({ min: -DURATION_MS, max: DURATION_MS });
  fc.assert(
    fc.property(sentencesArbitrary, offsetArbitrary, (sentences, offsetMs) => {
      const result = shiftSentences(sentences, offsetMs, DURATION_MS);

      expect(result.sentences.length + result.removedCount).toBe(sentences.length);
    }),
  );
});
