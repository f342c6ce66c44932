import { expect, test } from '../support/fixture';

test('a toast leaves the header uncovered', async ({ page, openApp }) => {
  await openApp({ seed: 'none' });

  await page.evaluate(() =>
    sayback.stores.toast.getState().showToast({ kind: 'info', message: 'Saved' }),
  );

  const button = (await page.getByRole('button', { name: 'Add to Library' }).boundingBox())!;
  await expect
    .poll(async () => (await page.getByRole('alert').boundingBox())?.y)
    .toBeGreaterThanOrEqual(button.y + button.height);
});
