import { formatPreciseTime } from '../../src/utils/format';
import { getCursorTime, openEditScreen, readSentences, tapWaveform } from '../editor/editScreen';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { SAMPLES } from '../support/samples';

test('check 9: a tap 100 ms from a boundary snaps to it, and deleting it drops the count by 1', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openEditScreen(page, SAMPLES.station.title);
  const sentences = await readSentences(page);
  const boundaryMs = sentences[0].endMs;

  await tapWaveform(page, boundaryMs + 100);
  await expect(getCursorTime(page)).toHaveValue(formatPreciseTime(boundaryMs));

  await getButton(page, 'Delete boundary').tap();
  await expect(page.getByText(`${sentences.length - 1} sentences · edited`)).toBeVisible();
});
