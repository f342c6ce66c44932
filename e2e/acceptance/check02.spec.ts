import { getLessons } from '../dev/library';
import { finishImport } from '../import/importSheet';
import { getRow } from '../library/libraryScreen';
import { chooseFiles } from '../support/files';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { SAMPLES } from '../support/samples';

test('check 2: an imported 2-minute audio file is listed and segmented', async ({
  page,
  openApp,
}) => {
  await openApp({ seed: 'none' });

  await chooseFiles(getButton(page, 'Import'), [SAMPLES.market.mediaPath]);
  await finishImport(page);

  await expect(getRow(page, 'market')).toContainText(/2:00 · \d+ sentences/);
  const [lesson] = await getLessons(page);
  expect(lesson.segStatus).toBe('ready');
  expect(lesson.sentenceCount).toBeGreaterThan(1);
});
