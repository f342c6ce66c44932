import type { Cue } from './types';

/** YouTube shows each finished line alone for 10 ms before it scrolls up. */
const MAXIMUM_TRANSITION_MS = 20;
const MAXIMUM_CARRIED_LINE_COUNT = 3;
const MINIMUM_SCROLLING_CUE_COUNT = 2;

/** Counts the leading lines of `cue` that repeat the trailing lines of the cue that it continues. */
function countCarriedLines(cue: Cue, previous: Cue | undefined): number {
  if (!previous || cue.startMs <= previous.startMs) return 0;
  if (cue.startMs - previous.endMs > MAXIMUM_TRANSITION_MS) return 0;

  // The last line of a multi-line cue is new, even when the speaker repeats the same words.
  const candidateCount = cue.lines.length === 1 ? 1 : cue.lines.length - 1;
  const maximumCount = Math.min(candidateCount, previous.lines.length, MAXIMUM_CARRIED_LINE_COUNT);
  for (let count = maximumCount; count > 0; count--) {
    if (previous.lines.slice(-count).every((line, index) => line === cue.lines[index]))
      return count;
  }
  return 0;
}

function isTransitionCue(cue: Cue): boolean {
  return cue.endMs > cue.startMs && cue.endMs - cue.startMs <= MAXIMUM_TRANSITION_MS;
}

/**
 * Rolling captions repeat earlier lines above each new one; this keeps a line only in the cue that
 * introduces it. Other files are returned unchanged, because a repeat in them is spoken again.
 * `cues` must be sorted by start.
 */
export function removeRollingRepeats(cues: Cue[]): Cue[] {
  const carriedCounts = cues.map((cue, index) => countCarriedLines(cue, cues[index - 1]));
  const repeatingCues = cues.filter((_, index) => carriedCounts[index] > 0);
  const scrollingCueCount = repeatingCues.filter((cue) => cue.lines.length > 1).length;
  const isRolling =
    repeatingCues.some(isTransitionCue) ||
    (scrollingCueCount >= MINIMUM_SCROLLING_CUE_COUNT && scrollingCueCount * 2 >= cues.length);
  if (!isRolling) return cues;

  return cues.map((cue, index) => ({
    ...cue,
    lines: isTransitionCue(cue) ? [] : cue.lines.slice(carriedCounts[index]),
  }));
}
