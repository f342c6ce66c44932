import { reloadApp } from '../support/app';
import { expect, test } from '../support/fixture';
import { openSettings } from './openSettings';

test('a changed default is kept after a relaunch', async ({ page, openApp }) => {
  await openApp({ seed: 'none' });
  await openSettings(page);

  await page.getByRole('button', { name: 'Decrease Speed' }).tap();
  await reloadApp(page);
  await openSettings(page);

  await expect(page.getByText('0.95×')).toBeVisible();
});

test('the dark appearance overrides a light system theme', async ({ page, openApp }) => {
  await openApp({ seed: 'none' });
  await openSettings(page);

  await page.getByRole('button', { name: /^Appearance/ }).tap();
  await page.getByRole('radio', { name: 'Dark' }).tap();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(243, 238, 228)',
  );
});

test('storage used shows the size of the imported lessons', async ({ page, openApp }) => {
  await openApp();

  await openSettings(page);

  await expect(page.getByText(/^[1-9][\d.]* MB$/)).toBeVisible();
});
