import { endTrial, getPaywall } from '../billing/billingControls';
import { openEditScreen, selectFirstBoundary } from '../editor/editScreen';
import { waitForSheetsToClose } from '../library/libraryScreen';
import { reinstallApp } from '../support/controls';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { SAMPLES } from '../support/samples';

const { title, sentenceCount } = SAMPLES.station;

async function openEditAfterTrial(page) {
  await endTrial(page);
  await openEditScreen(page, title);
  await expect(getPaywall(page)).toBeVisible();
}

async function expectEditingToWork(page) {
  await waitForSheetsToClose(page);
  await selectFirstBoundary(page);
  await getButton(page, 'Delete boundary').tap();
  await expect(page.getByText(`${sentenceCount - 1} sentences · edited`)).toBeVisible();
}

test('check 11: after the trial Edit shows the Paywall, Buy opens it, and Restore recovers it after a reinstall', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openEditAfterTrial(page);

  await getButton(page, 'Buy for $9.99').tap();
  await expectEditingToWork(page);

  await reinstallApp(page);
  await openEditAfterTrial(page);

  await getButton(page, 'Restore Purchase').tap();
  await expectEditingToWork(page);
});
