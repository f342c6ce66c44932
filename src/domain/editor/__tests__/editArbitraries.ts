import fc from 'fast-check';

import { addBoundary, deleteBoundary, moveBoundary, setSentenceText } from '../sentenceEdits';
import { shiftSentences } from '../shiftSentences';

export const DURATION_MS = 20_000;

const timeArbitrary = fc.integer({ min: -1000, max: DURATION_MS + 1000 });

/** Valid sentences of any length, some touching and some with a gap between them. */
export const sentencesArbitrary = fc
  .uniqueArray(fc.tuple(fc.nat(DURATION_MS), fc.boolean(), fc.option(fc.lorem({ maxCount: 2 }))), {
    selector: ([timeMs]) => timeMs,
    maxLength: 25,
    size: 'max',
  })
  .map((points) => {
    const sortedPoints = [...points].sort(([left], [right]) => left - right);
    return sortedPoints
      .slice(1)
      .flatMap(([endMs, isGap, text], index) =>
        isGap ? [] : [{ startMs: sortedPoints[index][0], endMs, text }],
      );
  });

export const editsArbitrary = fc.array(
  fc.record({
    kind: fc.constantFrom('add', 'delete', 'move', 'text', 'shift'),
    index: fc.nat(60),
    timeMs: timeArbitrary,
    text: fc.string(),
  }),
  { maxLength: 30, size: 'max' },
);

function selectBoundary(sentences, index) {
  const boundaries = sentences.flatMap(({ startMs, endMs }) => [startMs, endMs]);
  return boundaries[index % boundaries.length] ?? 0;
}

export function applyEdit(sentences, { kind, index, timeMs, text }) {
  const boundaryMs = selectBoundary(sentences, index);
  switch (kind) {
    case 'add':
      return addBoundary(sentences, timeMs, DURATION_MS);
    case 'delete':
      return deleteBoundary(sentences, boundaryMs);
    case 'move':
      return moveBoundary(sentences, boundaryMs, timeMs, DURATION_MS);
    case 'text':
      return setSentenceText(sentences, index % 10, text);
    default:
      return shiftSentences(sentences, (timeMs % 4000) - 2000, DURATION_MS).sentences;
  }
}
