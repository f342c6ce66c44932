import { getRow, waitForSheetsToClose } from '../library/libraryScreen';
import { expectSentence, openLesson } from '../player/playerPage';
import { chooseFiles } from '../support/files';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { SAMPLES } from '../support/samples';

test('check 12: in airplane mode import, segmentation and playback work with no outside request', async ({
  allowConsoleMessage,
  baseURL,
  context,
  page,
  openApp,
}) => {
  // Chromium itself asks for the tab's icon.
  allowConsoleMessage(/\/favicon\.ico$/);
  const requestedUrls: string[] = [];
  context.on('request', (request) => requestedUrls.push(request.url()));
  await openApp({ seed: 'none', faults: { billing: 'offline' } });
  await context.setOffline(true);

  await chooseFiles(getButton(page, 'Import'), [SAMPLES.station.mediaPath]);
  await getButton(page, 'Done').tap();
  await waitForSheetsToClose(page);
  await expect(getRow(page, SAMPLES.station.baseName)).toContainText(
    `${SAMPLES.station.sentenceCount} sentences`,
  );
  await openLesson(page, SAMPLES.station.baseName);
  await getButton(page, 'Play').tap();
  await expectSentence(page, 2);

  const origins = requestedUrls
    .filter((url) => !url.startsWith('data:'))
    .map((url) => new URL(url).origin);
  expect([...new Set(origins)]).toEqual([baseURL]);
});
