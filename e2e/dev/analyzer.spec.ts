import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { createWave } from '../support/createWave';
import { expect, test } from '../support/fixture';
import { SAMPLES } from '../support/samples';

/** Resolves to the waveform's length and highest level, or to the `AnalysisError` code. */
function analyzeContent(page: Page, content: Buffer) {
  return page.evaluate(
    (bytes) =>
      sayback.services.audioAnalyzer.computeWaveform(URL.createObjectURL(new Blob([bytes]))).then(
        ({ peaks, bucketMs }) => ({
          seconds: Math.round((peaks.length * bucketMs) / 1000),
          maximumLevel: Math.max(...peaks),
        }),
        (error) => error.code,
      ),
    new Uint8Array(content),
  );
}

test.beforeEach(({ openApp }) => openApp({ seed: 'none' }));

test('an empty file is unreadable', async ({ page }) => {
  expect(await analyzeContent(page, Buffer.alloc(0))).toBe('unreadable');
});

test('a text file is unreadable', async ({ page }) => {
  expect(await analyzeContent(page, readFileSync(SAMPLES.cafe.subtitlePath))).toBe('unreadable');
});

test('a truncated file is decoded up to its end', async ({ page }) => {
  const content = readFileSync(SAMPLES.station.mediaPath);

  const result = await analyzeContent(page, content.subarray(0, content.length / 2));

  expect(result).toMatchObject({ seconds: SAMPLES.station.durationMs / 2000 });
});

test('silence has only zero levels', async ({ page }) => {
  const result = await analyzeContent(page, createWave(25_000, 'silence'));

  expect(result).toEqual({ seconds: 25, maximumLevel: 0 });
});
