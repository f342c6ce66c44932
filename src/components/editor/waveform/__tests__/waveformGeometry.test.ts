import fc from 'fast-check';

import { createTestWaveform } from '../../../../test-utils/FakeFileSystem';
import { buildBarPaths, computeReferencePeak } from '../barPaths';
import {
  buildMarkerPath,
  createSentenceEdges,
  layOutNumberLabels,
  NUMBER_LABEL_COUNT,
} from '../markerLayout';
import { clampSpan, clampStart, convertTimeToX, convertXToTime } from '../projection';

const TWO_MINUTES_MS = 120_000;
const TWO_HOURS_MS = 7_200_000;
const PROJECTION = { startMs: 30_000, spanMs: 10_000, width: 350 };
const BAR_STYLE = { height: 120, referencePeak: 200, highlightedRange: null };

function createEdges(durationMs, sentenceMs = 3600) {
  return createSentenceEdges(
    Array.from({ length: Math.floor(durationMs / sentenceMs) }, (_, index) => ({
      startMs: index * sentenceMs,
      endMs: (index + 1) * sentenceMs,
    })),
  );
}

const countLines = (path) => path.split('M').length - 1;

test('a time converts to a point and back', () => {
  expect(convertXToTime(PROJECTION, convertTimeToX(PROJECTION, 36_840))).toBe(36_840);
});

test('zooming out stops at a minute on a 2-hour track', () => {
  expect(clampSpan(TWO_HOURS_MS, TWO_HOURS_MS)).toBe(60_000);
});

test('panning stops with the end of the track in view', () => {
  const startMs = clampStart(TWO_HOURS_MS, 10_000, TWO_MINUTES_MS);

  expect(convertTimeToX({ startMs, spanMs: 10_000, width: 100 }, TWO_MINUTES_MS)).toBe(95);
});

test('a 2-hour track draws the same bars as a 2-minute track', () => {
  const [shortPaths, longPaths] = [TWO_MINUTES_MS, TWO_HOURS_MS].map((durationMs) =>
    buildBarPaths(createTestWaveform(durationMs), PROJECTION, BAR_STYLE),
  );

  expect(countLines(longPaths.plainPath)).toBeGreaterThan(70);
  expect(longPaths).toEqual(shortPaths);
});

test('only the bars of the current sentence are highlighted', () => {
  const highlightedRange = { startMs: 32_000, endMs: 32_900 };

  const { highlightedPath } = buildBarPaths(createTestWaveform(TWO_MINUTES_MS), PROJECTION, {
    ...BAR_STYLE,
    highlightedRange,
  });

  expect(countLines(highlightedPath)).toBe(7);
});

test('a window past the end of the audio draws no bar', () => {
  expect(buildBarPaths(createTestWaveform(1000), PROJECTION, BAR_STYLE).plainPath).toBe('');
});

test('one loud click does not set the full height', () => {
  const waveform = createTestWaveform(10_000, [{ startMs: 0, endMs: 5000 }]);
  const expectedPeak = waveform.peaks[0];
  waveform.peaks[10] = 255;

  expect(computeReferencePeak(waveform)).toBe(expectedPeak);
});

test('each visible boundary of a 2-hour track has one marker', () => {
  expect(buildMarkerPath(createEdges(TWO_HOURS_MS), PROJECTION, 100, null)).toBe(
    'M84.0 0v100M210.0 0v100M336.0 0v100',
  );
});

test('both edges of a gap have a marker', () => {
  const edges = createSentenceEdges([
    { startMs: 0, endMs: 32_000 },
    { startMs: 34_000, endMs: 50_000 },
  ]);

  expect(countLines(buildMarkerPath(edges, PROJECTION, 100, null))).toBe(2);
});

test('the visible sentences that have room are numbered from 1', () => {
  const labels = layOutNumberLabels(createEdges(TWO_HOURS_MS), PROJECTION, null);

  expect(labels.map((label) => label.text)).toEqual(['9', '10', '11']);
});

test('the labels of any window fit the pool', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 100, max: 5000 }),
      fc.record({
        startMs: fc.nat(TWO_MINUTES_MS),
        spanMs: fc.integer({ min: 2000, max: 60_000 }),
        width: fc.integer({ min: 280, max: 600 }),
      }),
      (sentenceMs, projection) => {
        const edges = createEdges(TWO_MINUTES_MS, sentenceMs);

        expect(layOutNumberLabels(edges, projection, null).length).toBeLessThanOrEqual(
          NUMBER_LABEL_COUNT,
        );
      },
    ),
  );
});
