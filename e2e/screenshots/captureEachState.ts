import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { LANGUAGES } from '../../src/domain/settings/settings';
import { test } from '../support/fixture';
import type { ScreenState } from '../support/screenState';
import { getCdpSession } from '../support/touch';

interface Device {
  width: number;
  height: number;
  insets: { top?: number; bottom?: number; left?: number; right?: number };
}

const PHONES: Device[] = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 360, height: 640, insets: { top: 24 } },
];
const LANDSCAPE_PHONES: Device[] = [
  { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  { width: 640, height: 360, insets: {} },
];
const TABLET: Device = { width: 820, height: 1180, insets: { top: 24, bottom: 20 } };
const LANDSCAPE_TABLET: Device = { ...TABLET, width: TABLET.height, height: TABLET.width };
const COLOR_SCHEMES = ['light', 'dark'] as const;
const LAYOUT_DELAY_MS = 700;
const REPAINT_DELAY_MS = 250;

function loadStates(): ScreenState[] {
  const loadModule = createRequire(__filename);
  return readdirSync(__dirname)
    .filter((name) => name.endsWith('States.ts'))
    .flatMap((name) => Object.values<ScreenState[]>(loadModule(`./${name}`)).flat());
}

function getPhones(state: ScreenState): Device[] {
  if (state.viewport) return [{ ...state.viewport, insets: {} }];
  return state.orientation === 'landscape' ? LANDSCAPE_PHONES : PHONES;
}

async function emulateDevice(page: Page, { width, height, insets }: Device): Promise<void> {
  await page.setViewportSize({ width, height });
  const session = await getCdpSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Playwright scrolls a sliding sheet's container to reach a button, which no finger can do. */
function resetClippedContainers(page: Page): Promise<void> {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'hidden') element.scrollTop = 0;
    }
  });
}

async function saveScreenshot(page: Page, stateName: string, variant: string): Promise<void> {
  const { width, height } = page.viewportSize()!;
  const fileName = `${stateName}_${width}x${height}_${variant}.png`;
  await page.waitForTimeout(REPAINT_DELAY_MS);
  await page.screenshot({ path: path.join(process.env.SCREENSHOT_DIRECTORY!, fileName) });
}

async function captureSchemes(page: Page, state: ScreenState, devices: Device[]): Promise<void> {
  for (const device of devices) {
    await emulateDevice(page, device);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, state.name, colorScheme);
    }
  }
}

/** Uses the last of `phones`, the smallest, where a long translation has the least room. */
async function captureLanguages(page: Page, state: ScreenState, phones: Device[]): Promise<void> {
  await page.emulateMedia({ colorScheme: 'light' });
  await emulateDevice(page, phones[phones.length - 1]);
  for (const language of LANGUAGES) {
    await page.evaluate(
      (value) => sayback.stores.settings.getState().updateSettings({ language: value }),
      language,
    );
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await saveScreenshot(page, state.name, language);
  }
}

for (const state of loadStates()) {
  test(state.name, async ({ page, openApp, allowConsoleMessage }) => {
    const phones = getPhones(state);
    state.allowedConsoleMessages?.forEach(allowConsoleMessage);
    await emulateDevice(page, phones[0]);
    await openApp(state.appOptions);
    await state.reachState?.(page);
    await resetClippedContainers(page);

    await captureSchemes(page, state, phones);
    if (state.isMainScreen) {
      await captureSchemes(page, state, [state.orientation ? LANDSCAPE_TABLET : TABLET]);
      await captureLanguages(page, state, phones);
    }
  });
}
