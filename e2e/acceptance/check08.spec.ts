import { getRows, openEditScreen } from '../editor/editScreen';
import { BROKEN_SRT, VALID_VTT } from '../editor/subtitleFiles';
import { chooseFiles } from '../support/files';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { SAMPLES } from '../support/samples';

test('check 8: a confirmed VTT gives its cues as sentences, and a broken SRT names the line', async ({
  page,
  openApp,
}) => {
  const expectedRows = [
    /Un billet pour Lyon\.0:01\.00 – 0:03\.50/,
    /Un aller simple \?0:04\.00 – 0:07\.25/,
  ];
  await openApp();
  await openEditScreen(page, SAMPLES.station.title);

  await chooseFiles(getButton(page, 'Import SRT/VTT'), [VALID_VTT]);
  await getButton(page, 'Replace').tap();
  await expect(getRows(page)).toHaveText(expectedRows);

  await chooseFiles(getButton(page, 'Import SRT/VTT'), [BROKEN_SRT]);
  await expect(page.getByRole('alertdialog')).toContainText('Line 6');
  await getButton(page, 'OK').tap();
  await expect(getRows(page)).toHaveText(expectedRows);
});
