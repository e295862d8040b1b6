import path from 'node:path';
import {expect, type Page} from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../build/screenshots');
const SMALLEST_VIEWPORT = {width: 320, height: 568};
const CAPTURE_INTERVAL_MS = 250;

/**
 * Writes build/screenshots/`name`.png, repeating until two consecutive captures
 * are identical.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);

  let previousImage: Buffer | undefined;
  const captureAndCompare = async () => {
    const image = await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      animations: 'disabled',
    });
    const isUnchanged = previousImage?.equals(image);
    previousImage = image;
    return isUnchanged;
  };

  await expect
    .poll(captureAndCompare, {
      message: `Screen '${name}' must stop changing`,
      intervals: [CAPTURE_INTERVAL_MS],
    })
    .toBe(true);
}

/** Captures `name`, `name`-dark and `name`-small, then restores the page. */
export async function captureScreenVariants(
  page: Page,
  name: string,
): Promise<void> {
  await captureScreen(page, name);

  await page.emulateMedia({colorScheme: 'dark'});
  await captureScreen(page, `${name}-dark`);
  await page.emulateMedia({colorScheme: 'light'});

  const originalViewport = page.viewportSize()!;
  await page.setViewportSize(SMALLEST_VIEWPORT);
  await captureScreen(page, `${name}-small`);
  await page.setViewportSize(originalViewport);
}
