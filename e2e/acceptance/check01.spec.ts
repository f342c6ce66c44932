import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';

test('check 1: a fresh install shows the empty state with Import and Link Folder', async ({
  page,
  openApp,
}) => {
  await openApp({ seed: 'none' });

  await expect(page.getByRole('heading', { name: 'Import audio or video to start' })).toBeVisible();
  await expect(getButton(page, 'Import')).toBeVisible();
  await expect(getButton(page, 'Link Folder')).toBeVisible();
});
