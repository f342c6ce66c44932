import type { Page } from '@playwright/test';

import { createWave } from '../support/createWave';

export const TWO_MINUTES_MS = 120_000;
export const TWO_HOURS_MS = 7_200_000;
const WAVE_HEADER_BYTES = 44;
/** One tone and its pause in `createWave`, which detection reads as one sentence. */
const PERIOD_MS = 3000;

/**
 * Imports a lesson of `durationMs`, a multiple of 3 s, without waiting for its analysis. The page
 * repeats one period of the audio, because sending two hours of it would take longer than the test.
 */
export async function importGeneratedLesson(
  page: Page,
  title: string,
  durationMs: number,
  content: 'tones' | 'silence' = 'tones',
): Promise<void> {
  await page.evaluate(
    async ({ name, header, period, periodCount }) => {
      const blob = new Blob([header, ...Array(periodCount).fill(new Blob([period]))]);
      const uri = URL.createObjectURL(blob);
      const { importFiles, closeSheet } = sayback.stores.fileImport.getState();
      await importFiles([{ name, uri, sizeBytes: blob.size, isTemporaryCopy: false }]);
      closeSheet();
    },
    {
      name: `${title}.wav`,
      header: new Uint8Array(createWave(durationMs, content).subarray(0, WAVE_HEADER_BYTES)),
      period: new Uint8Array(createWave(PERIOD_MS, content).subarray(WAVE_HEADER_BYTES)),
      periodCount: durationMs / PERIOD_MS,
    },
  );
}

export async function waitForAnalysis(page: Page): Promise<void> {
  await page.waitForFunction(
    () => Object.values(sayback.stores.library.getState().items).every((item) => item.hasWaveform),
    undefined,
    { timeout: 180_000 },
  );
}

/** Counts the elements of the Edit screen, and each line of a waveform path as one more. */
export function countEditElements(page: Page): Promise<number> {
  return page.getByTestId('edit-content').evaluate((content) => {
    const paths = [...content.querySelectorAll('path')].map((path) => path.getAttribute('d'));
    return content.querySelectorAll('*').length + paths.join('').split('M').length - 1;
  });
}
