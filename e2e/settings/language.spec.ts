import type { Page } from '@playwright/test';

import { reloadApp } from '../support/app';
import { expect, test } from '../support/fixture';
import { openSettings } from './openSettings';

const SYSTEM_LOCALES = [
  { locale: 'zh-CN', language: 'Simplified Chinese', expectedTab: '资料库' },
  { locale: 'ja-JP', language: 'Japanese', expectedTab: 'ライブラリ' },
  { locale: 'es-MX', language: 'Spanish', expectedTab: 'Biblioteca' },
  { locale: 'fr-FR', language: 'English', expectedTab: 'Library' },
];

async function selectLanguage(page: Page, name: string) {
  await openSettings(page);
  await page.getByRole('button', { name: /^Language/ }).tap();
  await page.getByRole('radio', { name }).tap();
}

for (const { locale, language, expectedTab } of SYSTEM_LOCALES) {
  test.describe(`with the system locale ${locale}`, () => {
    test.use({ locale });

    test(`the app starts in ${language}`, async ({ page, openApp }) => {
      await openApp({ seed: 'none' });

      await expect(page.getByRole('tab', { name: expectedTab })).toBeVisible();
    });
  });
}

test('selecting a language changes the screen at once', async ({ page, openApp }) => {
  await openApp({ seed: 'none' });

  await selectLanguage(page, 'Español');

  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
});

test('the selected language is kept after a relaunch', async ({ page, openApp }) => {
  await openApp({ seed: 'none' });
  await selectLanguage(page, '日本語');

  await reloadApp(page);

  await expect(page.getByRole('tab', { name: 'ライブラリ' })).toBeVisible();
});
