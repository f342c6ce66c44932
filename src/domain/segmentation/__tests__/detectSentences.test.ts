import fc from 'fast-check';

import { DEFAULT_DETECTION_SETTINGS } from '../detectionSettings';
import { detectSentences } from '../detectSentences';
import {
  createDigitalSilence,
  createPause,
  createSpeech,
  createWaveform,
  repeatSpans,
} from './waveformFixtures';

function detectInSpans(spans, settings = {}, yieldControl = async () => {}) {
  const waveform = createWaveform(spans);
  const durationMs = waveform.peaks.length * waveform.bucketMs;
  const mergedSettings = { ...DEFAULT_DETECTION_SETTINGS, ...settings };
  return detectSentences(waveform, durationMs, mergedSettings, yieldControl);
}

async function detectBoundaries(spans, settings = {}) {
  const sentences = await detectInSpans(spans, settings);
  return sentences.slice(1).map((sentence) => sentence.startMs);
}

describe('pauses', () => {
  const createLesson = (pauseMs) => [
    createPause(1000),
    createSpeech(2000),
    createPause(pauseMs),
    createSpeech(2000),
    createPause(1000),
  ];

  test('sentences meet at the midpoint of a pause and cover the whole track', async () => {
    expect(await detectInSpans(createLesson(1000))).toEqual([
      { startMs: 0, endMs: 3500, text: null },
      { startMs: 3500, endMs: 7000, text: null },
    ]);
  });

  test('a pause of exactly the minimum splits', async () => {
    expect(await detectBoundaries(createLesson(300))).toEqual([3150]);
  });

  test('a pause one bucket shorter than the minimum does not split', async () => {
    expect(await detectBoundaries(createLesson(280))).toEqual([]);
  });

  test('a larger minPauseMs ignores a shorter pause', async () => {
    expect(await detectBoundaries(createLesson(600), { minPauseMs: 620 })).toEqual([]);
  });

  test('a pause longer than the statistics window makes one boundary', async () => {
    expect(await detectBoundaries(createLesson(60_000))).toEqual([33_000]);
  });

  test('audio with no pause is one sentence', async () => {
    const syllables = repeatSpans(100, [createSpeech(160), createPause(60, -45)]);

    expect(await detectInSpans(syllables)).toEqual([{ startMs: 0, endMs: 22_000, text: null }]);
  });

  test('a loud steady tone is one sentence', async () => {
    expect(await detectInSpans([createSpeech(5000)])).toHaveLength(1);
  });

  test('tones separated by digital silence split', async () => {
    const spans = [createSpeech(2000), createDigitalSilence(1000), createSpeech(2000)];

    expect(await detectBoundaries(spans)).toEqual([2500]);
  });

  test.each([
    ['digital silence', [createDigitalSilence(5000)]],
    ['room tone', [createPause(5000)]],
    ['an empty waveform', []],
  ])('%s has no sentences', async (_, spans) => {
    expect(await detectInSpans(spans)).toEqual([]);
  });
});

describe('short segments', () => {
  const createLesson = (pauseBeforeMs, segmentMs, pauseAfterMs) => [
    createSpeech(2000),
    createPause(pauseBeforeMs),
    createSpeech(segmentMs),
    createPause(pauseAfterMs),
    createSpeech(2000),
  ];

  test('a segment under 300 ms joins the previous sentence when that is nearer', async () => {
    expect(await detectBoundaries(createLesson(400, 280, 1000))).toEqual([3180]);
  });

  test('a segment under 300 ms joins the next sentence when that is nearer', async () => {
    expect(await detectBoundaries(createLesson(1000, 280, 400))).toEqual([2500]);
  });

  test('a segment of 300 ms is a sentence', async () => {
    expect(await detectBoundaries(createLesson(400, 300, 1000))).toEqual([2200, 3200]);
  });

  test('two clicks in a pause make no sentence', async () => {
    const clicks = [createSpeech(40), createPause(400), createSpeech(40)];
    const spans = [createSpeech(3000), createPause(1000), ...clicks, createPause(800)];

    expect(await detectBoundaries([...spans, createSpeech(3000)])).toEqual([3500]);
  });

  test('a short segment with no neighbor is the only sentence', async () => {
    const spans = [createPause(1000), createSpeech(100), createPause(1000)];

    expect(await detectInSpans(spans)).toHaveLength(1);
  });
});

describe('threshold', () => {
  // With the noise floor at -60 and the peak at -20 dBFS, the threshold is -40 at sensitivity 50.
  const createLessonWithMurmur = (murmurDbfs) => [
    createPause(2000),
    createSpeech(3000),
    createSpeech(600, murmurDbfs),
    createSpeech(3000),
  ];

  test('a level above the midpoint of noise floor and peak is speech', async () => {
    expect(await detectBoundaries(createLessonWithMurmur(-39))).toEqual([]);
  });

  test('a level below the midpoint of noise floor and peak is silence', async () => {
    expect(await detectBoundaries(createLessonWithMurmur(-41))).toEqual([5300]);
  });

  test('higher sensitivity treats a quieter level as speech', async () => {
    expect(await detectBoundaries(createLessonWithMurmur(-49), { sensitivity: 75 })).toEqual([]);
  });

  test('the noise floor is at most 40 dB below the peak', async () => {
    const spans = [createPause(2000, -85), ...createLessonWithMurmur(-45).slice(1)];

    expect(await detectBoundaries(spans)).toEqual([5300]);
  });

  test('digital silence does not lower the noise floor', async () => {
    const noisyLesson = repeatSpans(2, [createSpeech(2000), createPause(1000, -35)]);

    expect(await detectBoundaries([createDigitalSilence(5000), ...noisyLesson])).toEqual([7500]);
  });

  test('the threshold follows a recording that fades by 30 dB', async () => {
    const spans = Array.from({ length: 31 }, (_, index) => [
      createSpeech(2000, -15 - index),
      createPause(1000, -40 - index),
    ]).flat();

    expect(await detectInSpans(spans)).toHaveLength(31);
  });
});

describe('long tracks', () => {
  // A pause spans the end of each 4-minute slice.
  const longLesson = [
    createPause(3500),
    ...repeatSpans(300, [createSpeech(2000), createPause(1000)]),
  ];

  test('slicing neither adds nor loses a boundary', async () => {
    const expectedBoundaries = Array.from({ length: 299 }, (_, index) => 6000 + index * 3000);

    expect(await detectBoundaries(longLesson)).toEqual(expectedBoundaries);
  });

  test('a rejection of yieldControl cancels the detection', async () => {
    const yieldControl = () => Promise.reject(new Error('cancelled'));

    await expect(detectInSpans(longLesson, {}, yieldControl)).rejects.toThrow('cancelled');
  });
});

test('the sentences of any waveform partition any duration', async () => {
  const span = fc
    .tuple(fc.integer({ min: 1, max: 60 }), fc.integer({ min: 0, max: 255 }))
    .map(([bucketCount, level]) => Array(bucketCount).fill(level));
  const settings = fc.record({
    sensitivity: fc.integer({ min: 0, max: 100 }),
    minPauseMs: fc.integer({ min: 100, max: 1500 }),
  });
  const spans = fc.array(span, { maxLength: 60, size: 'max' });

  await fc.assert(
    fc.asyncProperty(spans, fc.nat(60_000), settings, async (spans, durationMs, settings) => {
      const waveform = createWaveform(spans);
      const sentences = await detectSentences(waveform, durationMs, settings, async () => {});

      sentences.forEach((sentence, index) => {
        expect(sentence.startMs).toBe(sentences[index - 1]?.endMs ?? 0);
        expect(sentence.endMs).toBe(sentences[index + 1]?.startMs ?? durationMs);
        expect(sentence.endMs).toBeGreaterThan(sentence.startMs);
      });
    }),
  );
});
