import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/scripts/server';

const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
// Covers fade in and sheets slide on timers that the page does not expose.
const TRANSITION_MS = 400;

async function waitForImagesAndFonts(page: Page): Promise<void> {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      Array.from(document.images).every((image) => {
        const { top, bottom, left, right } = image.getBoundingClientRect();
        const isInViewport = bottom > 0 && top < innerHeight && right > 0 && left < innerWidth;
        return image.complete || !isInViewport;
      }),
  );
}

/** Saves the current screen as screenshots/<name>-dark.png and screenshots/<name>-light.png. */
export async function saveScreenshots(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForImagesAndFonts(page);
    await page.waitForTimeout(TRANSITION_MS);
    await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, `${name}-${colorScheme}.png`),
      animations: 'disabled',
    });
  }
}
