import { createLesson, getRow } from '../library/libraryScreen';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import {
  finishImport,
  getEntry,
  importFiles,
  MALFORMED_SUBTITLES,
  VALID_SUBTITLES,
} from './importSheet';

test.beforeEach(({ openApp }) => openApp({ seed: 'none' }));

test('Attach makes the cues of a matching file the sentences', async ({ page }) => {
  await importFiles(page, [
    createLesson('lesson1.wav'),
    { name: 'Lesson1.fr.srt', content: VALID_SUBTITLES },
  ]);

  await getButton(page, 'Attach Lesson1.fr.srt').tap();

  await expect(getEntry(page, 'Lesson1.fr.srt')).toContainText('Attached to lesson1');
  await expect(getRow(page, 'lesson1')).toContainText('2 sentences');
});

test('an offer names the folder of its lesson', async ({ page }) => {
  await importFiles(page, [
    createLesson('lesson1.wav'),
    { name: 'lesson1.srt', content: VALID_SUBTITLES },
  ]);

  await expect(getEntry(page, 'lesson1.srt')).toContainText('Subtitles for lesson1 · My lessons');
});

test('Attach all attaches every offered file', async ({ page }) => {
  await importFiles(
    page,
    ['a', 'b'].flatMap((name) => [
      createLesson(`${name}.wav`),
      { name: `${name}.srt`, content: VALID_SUBTITLES },
    ]),
  );

  await getButton(page, 'Attach all subtitles').tap();

  await expect(page.getByText(/^Attached to/)).toHaveCount(2);
});

test('an unmatched file attaches to the lesson that the learner picks', async ({ page }) => {
  await importFiles(page, [createLesson('lesson1.wav'), createLesson('lesson2.wav')]);
  await finishImport(page);
  await importFiles(page, [{ name: 'dialogue.srt', content: VALID_SUBTITLES }]);

  await getButton(page, 'Choose a lesson for dialogue.srt').tap();
  await getButton(page.getByRole('dialog'), 'lesson2').tap();

  await expect(getEntry(page, 'dialogue.srt')).toContainText('Attached to lesson2');
});

test('a malformed file is refused with its line number', async ({ page }) => {
  await importFiles(page, [createLesson('a.wav'), { name: 'a.srt', content: MALFORMED_SUBTITLES }]);

  await getButton(page, 'Attach a.srt').tap();

  await expect(getEntry(page, 'a.srt')).toContainText('Line 6');
});
