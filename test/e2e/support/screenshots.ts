import path from 'node:path';
import {expect, type Page} from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../build/screenshots');
const SMALLEST_VIEWPORT = {width: 320, height: 568};
const CAPTURE_INTERVAL_MS = 250;

/** Captures until two consecutive images are identical, into `filePath` if given. */
async function waitForStableScreen(
  page: Page,
  filePath?: string,
): Promise<void> {
  let previousImage: Buffer | undefined;
  const captureAndCompare = async () => {
    const image = await page.screenshot({
      path: filePath,
      animations: 'disabled',
    });
    const isUnchanged = previousImage?.equals(image);
    previousImage = image;
    return isUnchanged;
  };

  await expect
    .poll(captureAndCompare, {
      message: 'Two consecutive screenshots must be identical',
      intervals: [CAPTURE_INTERVAL_MS],
    })
    .toBe(true);
}

/** Writes build/screenshots/`name`.png. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await waitForStableScreen(page, path.join(OUTPUT_DIRECTORY, `${name}.png`));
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
  await waitForStableScreen(page);
}
