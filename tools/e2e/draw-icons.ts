import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { launchOptions } from './browser';

const ASSETS = join(__dirname, '../../apps/mobile/assets');
const TEAL = 'background: linear-gradient(135deg, #14B8A6, #0F766E 55%, #115E59)';

/** `zoom` sizes the mark. Android's launcher shows only the middle two thirds of its icon. */
const PICTURES = [
  { name: 'icon', size: 1024, zoom: 1.1, ground: TEAL },
  { name: 'icon-dark', size: 1024, zoom: 1.1, ground: '' },
  { name: 'adaptive-icon', size: 1024, zoom: 0.72, ground: '' },
  { name: 'notification-icon', size: 96, zoom: 1.45, ground: '' },
  { name: 'splash', size: 512, zoom: 1, ground: `${TEAL}; border-radius: 50%` },
  { name: '../public/mark', size: 480, zoom: 1, ground: '' },
  { name: 'favicon', size: 64, zoom: 1.3, ground: `${TEAL}; border-radius: 22%` },
];

/** Renders the app's icons and splash picture from `mark.svg`. */
async function drawIcons() {
  const mark = readFileSync(join(ASSETS, 'mark.svg'), 'utf8');
  const browser = await chromium.launch(launchOptions);
  for (const { name, size, zoom, ground } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>body { margin: 0; overflow: hidden } div { ${ground} }
       svg { display: block; scale: ${zoom} }</style><div>${mark}</div>`,
    );
    await page.screenshot({ path: join(ASSETS, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
