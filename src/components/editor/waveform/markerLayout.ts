import type { TimeRange } from '../../../domain/segmentation/types';
import { clamp } from '../../../utils/clamp';
import { convertTimeToX, type Projection } from './projection';

export const NUMBER_LABEL_COUNT = 10;
const DIGIT_WIDTH = 6.6;
const LABEL_INSET = 7;
/** Clears the knob of the selected boundary. */
const SELECTED_LABEL_INSET = 18;

/**
 * Each sentence's start and end, in order: `[start0, end0, start1, ...]`. A typed array reaches the
 * UI thread as one copy, where an array of objects is cloned object by object.
 */
export type SentenceEdges = Int32Array;

export interface BoundarySelection {
  /** The stored time of the selected boundary. */
  storedMs: number;
  /** Where it is drawn, which differs during a drag. */
  drawnMs: number;
}

export interface NumberLabel {
  x: number;
  text: string;
}

export function createSentenceEdges(sentences: readonly TimeRange[]): SentenceEdges {
  const edges = new Int32Array(sentences.length * 2);
  sentences.forEach((sentence, index) => {
    edges[index * 2] = sentence.startMs;
    edges[index * 2 + 1] = sentence.endMs;
  });
  return edges;
}

function findFirstEdgeIndex(edges: SentenceEdges, timeMs: number): number {
  'worklet';
  let lowIndex = 0;
  let highIndex = edges.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (edges[middleIndex] < timeMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

export function getDrawnTime(edgeMs: number, selection: BoundarySelection | null): number {
  'worklet';
  return selection !== null && edgeMs === selection.storedMs ? selection.drawnMs : edgeMs;
}

/** Builds an SVG path with one vertical line for each visible boundary but `omittedMs`. */
export function buildMarkerPath(
  edges: SentenceEdges,
  projection: Projection,
  height: number,
  omittedMs: number | null,
): string {
  'worklet';
  const endIndex = findFirstEdgeIndex(edges, projection.startMs + projection.spanMs);
  let path = '';
  for (let index = findFirstEdgeIndex(edges, projection.startMs); index < endIndex; index++) {
    if (edges[index] === edges[index - 1] || edges[index] === omittedMs) continue;
    path += `M${convertTimeToX(projection, edges[index]).toFixed(1)} 0v${height}`;
  }
  return path;
}

/** Builds an SVG path that fills the visible part of `range`. */
export function buildRangePath(
  range: TimeRange | null,
  projection: Projection,
  height: number,
): string {
  'worklet';
  if (range === null) return '';
  const left = clamp(convertTimeToX(projection, range.startMs), 0, projection.width);
  const right = clamp(convertTimeToX(projection, range.endMs), 0, projection.width);
  return `M${left.toFixed(1)} 0H${right.toFixed(1)}V${height}H${left.toFixed(1)}Z`;
}

/** Numbers the visible sentences that have room, at most `NUMBER_LABEL_COUNT` of them. */
export function layOutNumberLabels(
  edges: SentenceEdges,
  projection: Projection,
  selection: BoundarySelection | null,
): NumberLabel[] {
  'worklet';
  const minimumWidth = projection.width / NUMBER_LABEL_COUNT;
  const firstIndex = Math.floor(findFirstEdgeIndex(edges, projection.startMs) / 2);
  const endIndex = Math.ceil(findFirstEdgeIndex(edges, projection.startMs + projection.spanMs) / 2);
  const labels: NumberLabel[] = [];

  for (let index = firstIndex; index < endIndex; index++) {
    const startMs = edges[index * 2];
    const startX = convertTimeToX(projection, getDrawnTime(startMs, selection));
    const endX = convertTimeToX(projection, getDrawnTime(edges[index * 2 + 1], selection));
    const inset = startMs === selection?.storedMs ? SELECTED_LABEL_INSET : LABEL_INSET;
    const x = Math.max(LABEL_INSET, startX + inset);
    const text = String(index + 1);
    const visibleWidth = Math.min(projection.width, endX) - Math.max(0, startX);
    const hasRoom = x + text.length * DIGIT_WIDTH + LABEL_INSET <= endX;
    if (hasRoom && visibleWidth >= minimumWidth) labels.push({ x, text });
  }
  return labels;
}
