import { finishImport, importFiles } from '../import/importSheet';
import { setFaults } from '../support/controls';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { createLesson, getRow } from './libraryScreen';

test('rows show the running analysis and the queued one', async ({ page, openApp }) => {
  await openApp({ seed: 'none', faults: { analysis: 'stalled' } });

  await importFiles(page, [createLesson('Track 1.wav'), createLesson('Track 2.wav')]);
  await finishImport(page);

  await expect(getRow(page, 'Track 1')).toContainText(/Finding sentences… \d+%/);
  await expect(getRow(page, 'Track 2')).toContainText('Waiting for analysis');
});

test('Retry segments a lesson whose analysis failed', async ({ page, openApp }) => {
  await openApp({ seed: 'none', faults: { analysis: 'failed' } });
  await importFiles(page, [createLesson('Track 1.wav')]);
  await finishImport(page);
  await expect(getRow(page, 'Track 1')).toContainText('Could not analyse audio');

  await setFaults(page, { analysis: 'none' });
  await getButton(page, 'Retry analysing Track 1').tap();

  await expect(getRow(page, 'Track 1')).toContainText('3 sentences');
});
