import { readFileSync } from 'node:fs';

import { createLesson, getRow } from '../library/libraryScreen';
import { createWave } from '../support/createWave';
import { expect, test } from '../support/fixture';
import { SAMPLES } from '../support/samples';
import { EMPTY_STORAGE, finishImport, getEntry, getStorageState, importFiles } from './importSheet';

const REJECTED_FILES = [
  {
    description: 'an empty file',
    file: { name: 'empty.mp3', content: '' },
    reason: 'This file is empty',
  },
  {
    description: 'a text file named .mp3',
    file: { name: 'notes.mp3', content: 'These are my notes. '.repeat(200) },
    reason: 'cannot play this MP3 file',
  },
  {
    description: 'a video truncated inside its header',
    file: { name: 'cut.mp4', content: readFileSync(SAMPLES.train.mediaPath).subarray(0, 600) },
    reason: 'cannot play this MP4 file',
  },
  {
    description: 'a PDF',
    file: { name: 'Workbook.pdf', content: '%PDF-1.7' },
    reason: 'Not an audio, video or subtitle file',
  },
];

test.beforeEach(({ openApp }) => openApp({ seed: 'none' }));

for (const { description, file, reason } of REJECTED_FILES) {
  test(`${description} is rejected with its reason and leaves no file or row`, async ({ page }) => {
    await importFiles(page, [file]);

    await expect(getEntry(page, file.name)).toContainText(reason);
    await finishImport(page);
    await expect(page.getByText('Import audio or video to start')).toBeVisible();
    expect(await getStorageState(page)).toEqual(EMPTY_STORAGE);
  });
}

test('a truncated MP3 is imported with the sentences that remain', async ({ page }) => {
  const content = readFileSync(SAMPLES.station.mediaPath);

  await importFiles(page, [{ name: 'cut.mp3', content: content.subarray(0, content.length / 2) }]);
  await finishImport(page);

  await expect(getRow(page, 'cut')).toContainText(/0:1[56] · [456] sentences/);
  const { storedPaths, recordedPaths } = await getStorageState(page);
  expect(storedPaths).toEqual(recordedPaths);
});

test('pure silence is imported and says that no speech was found', async ({ page }) => {
  await importFiles(page, [{ name: 'silence.wav', content: createWave(5000, 'silence') }]);
  await finishImport(page);

  await expect(getRow(page, 'silence')).toContainText('No speech found');
  const { storedPaths, recordedPaths } = await getStorageState(page);
  expect(storedPaths).toEqual(recordedPaths);
});

test('a bad file does not stop the files after it', async ({ page }) => {
  await importFiles(page, [{ name: '1.mp3', content: 'Not audio.' }, createLesson('2.wav')]);

  await expect(getEntry(page, '2.wav')).toContainText('Imported');
});
