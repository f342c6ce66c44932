import { chromium, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findChromium } from '../e2e/support/findChromium';

const ROOT_DIRECTORY = path.join(__dirname, '..');
/** The centre of the bars in the coordinates of mark.svg. */
const BARS_CENTER = { x: 60, y: 56.5 };
const BARS_ONLY = '#edge, #tile { display: none }';

interface ImageVariant {
  outputPath: string;
  sizePixels: number;
  /** The side of the square around the bars to show. The whole mark when omitted. */
  cropSize?: number;
  css: string;
}

const IMAGE_VARIANTS: ImageVariant[] = [
  // iOS applies its own mask and refuses transparency.
  {
    outputPath: 'assets/generated/icon.png',
    sizePixels: 1024,
    cropSize: 100,
    css: `${BARS_ONLY} html { background: linear-gradient(#E4AE3D, #D39A26) }`,
  },
  // An Android launcher shows only the central two thirds of a layer.
  {
    outputPath: 'assets/generated/adaptive-icon.png',
    sizePixels: 1024,
    cropSize: 162,
    css: BARS_ONLY,
  },
  {
    outputPath: 'assets/generated/monochrome-icon.png',
    sizePixels: 1024,
    cropSize: 162,
    css: `${BARS_ONLY} #bars { stroke: black }`,
  },
  {
    outputPath:
      'modules/playback-session/android/src/main/res/drawable-xxxhdpi/notification_icon.png',
    sizePixels: 96,
    cropSize: 70,
    css: `${BARS_ONLY} #bars { stroke: white }`,
  },
  { outputPath: 'assets/generated/splash-light.png', sizePixels: 512, css: '' },
  {
    outputPath: 'assets/generated/splash-dark.png',
    sizePixels: 512,
    css: '#tile { fill: #FFD166 } #edge { fill: #C08F21 }',
  },
];

function cropSvg(svg: string, cropSize: number): string {
  const viewBox = [BARS_CENTER.x - cropSize / 2, BARS_CENTER.y - cropSize / 2, cropSize, cropSize];
  return svg.replace(/viewBox="[^"]*"/, `viewBox="${viewBox.join(' ')}"`);
}

async function renderVariant(page: Page, svg: string, variant: ImageVariant): Promise<void> {
  const { outputPath, sizePixels, cropSize, css } = variant;
  await page.setViewportSize({ width: sizePixels, height: sizePixels });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${css}</style>` +
      (cropSize ? cropSvg(svg, cropSize) : svg),
  );
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, outputPath), omitBackground: true });
  console.log(outputPath);
}

async function generateIcons(): Promise<void> {
  const svg = readFileSync(path.join(ROOT_DIRECTORY, 'assets/mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const variant of IMAGE_VARIANTS) await renderVariant(page, svg, variant);
  } finally {
    await browser.close();
  }
}

generateIcons();
