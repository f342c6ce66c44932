import { expect, type Page } from '@playwright/test';

import { getRow, waitForSheetsToClose } from '../library/libraryScreen';
import { MINUTE_MS } from '../support/controls';
import { createWave } from '../support/createWave';
import { createDirectory, pickDirectory } from '../support/files';
import { getButton } from '../support/getButton';
import { expectSentence, openLesson } from './playerPage';

interface TestLesson {
  title: string;
  media: Buffer;
  subtitles?: string;
}

/** Imports a WAV lesson through the app's own import path, without waiting for its analysis. */
export async function importLesson(page: Page, { title, media, subtitles }: TestLesson) {
  const files = [{ name: `${title}.wav`, bytes: new Uint8Array(media) }];
  if (subtitles)
    files.push({ name: `${title}.srt`, bytes: new Uint8Array(Buffer.from(subtitles)) });

  await page.evaluate(async (payloads) => {
    const fileImport = sayback.stores.fileImport.getState();
    await fileImport.importFiles(
      payloads.map(({ name, bytes }) => ({
        name,
        uri: URL.createObjectURL(new Blob([bytes])),
        sizeBytes: bytes.length,
        isTemporaryCopy: false,
      })),
    );
    await fileImport.attachAllSubtitles();
    fileImport.closeSheet();
  }, files);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Opens a one-minute lesson without subtitles. The `analysis` fault decides whether it segments. */
export async function openNewLesson(page: Page, content: 'tones' | 'silence' = 'tones') {
  await importLesson(page, { title: 'Track 17', media: createWave(MINUTE_MS, content) });
  await openLesson(page, 'Track 17');
}

/** Opens a lesson whose two sentences both have `text`. */
export async function openLessonWithText(page: Page, text: string) {
  const subtitles = `1\n00:00:00,000 --> 00:00:02,500\n${text}\n\n2\n00:00:03,000 --> 00:00:05,500\n${text}\n`;
  await importLesson(page, { title: 'Reading', media: createWave(6000), subtitles });
  await openLesson(page, 'Reading');
}

export const LONG_TEXT =
  'Longtemps, le samedi matin, je suis allée au marché avant tout le monde, quand les étals sont encore pleins et que les marchands ont le temps de bavarder. '
    .repeat(4)
    .trim();

/** Needs an empty Library. The file is the café lesson, encoded by ffmpeg with `-q:a 8`. */
export async function openLinkedVariableBitrateLesson(page: Page) {
  const directory = createDirectory('Course', [`${__dirname}/variableBitrate.mp3`]);
  await pickDirectory(getButton(page, 'Link Folder'), directory);
  await expect(getRow(page, 'Course')).toContainText('Linked');
  await waitForSheetsToClose(page);
  await openLesson(page, 'variableBitrate');
  await expect(getButton(page, /Import a copy$/)).toBeVisible();
  await expectSentence(page, 1);
}
