import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { OUTPUT_DIRECTORY } from '../stack/paths.js';

export const SCREENSHOT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots');

const GAP = 16;
const LAYOUT_DELAY_MS = 250;
const VARIANTS = [
  { width: 390, language: 'en', colorScheme: 'light' },
  { width: 320, language: 'de', colorScheme: 'light' },
  { width: 390, language: 'de', colorScheme: 'dark' },
  { width: 320, language: 'en', colorScheme: 'dark' },
];

async function applyVariant(page, { width, language, colorScheme }, height) {
  await page.emulateMedia({ colorScheme });
  // Chromium drops the change event if a render reads the media query before the next frame.
  await page.evaluate(() => new Promise((resolve) => window.requestAnimationFrame(resolve)));
  await page.setViewportSize({ width, height });
  await page.evaluate((value) => window.phone.setLanguage(value), language);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** Writes `<name>.png` with the screen in both widths, languages and color schemes side by side. */
export async function captureScreen({ page }, name, { height = 844 } = {}) {
  const originalHeight = page.viewportSize().height;
  const images = [];
  let left = 0;
  for (const variant of VARIANTS) {
    await applyVariant(page, variant, height);
    images.push({ input: await page.screenshot({ animations: 'disabled' }), left, top: 0 });
    left += variant.width + GAP;
  }
  await applyVariant(page, VARIANTS[0], originalHeight);

  await mkdir(SCREENSHOT_DIRECTORY, { recursive: true });
  await sharp({ create: { width: left - GAP, height, channels: 3, background: 'gray' } })
    .composite(images)
    .toFile(path.join(SCREENSHOT_DIRECTORY, `${name}.png`));
}

/** Writes `back-office-<name>.png` with the whole page. */
export async function capturePage({ page }, name) {
  await page.waitForTimeout(2 * LAYOUT_DELAY_MS);
  await page.screenshot({
    path: path.join(SCREENSHOT_DIRECTORY, `back-office-${name}.png`),
    fullPage: true,
    animations: 'disabled',
  });
}
