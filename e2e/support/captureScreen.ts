import path from 'node:path';

import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../output/screenshots');
const LAYOUT_DELAY_MS = 350;

// The default variant is last, so that the page is left as the test found it.
const VARIANTS = [
  { width: 360, height: 640, colorScheme: 'dark', insets: { top: 24, bottom: 0 } },
  { width: 360, height: 640, colorScheme: 'light', insets: { top: 24, bottom: 0 } },
  { width: 390, height: 844, colorScheme: 'light', insets: { top: 47, bottom: 34 } },
  { width: 390, height: 844, colorScheme: 'dark', insets: { top: 47, bottom: 34 } },
] as const;

/** Saves the current state as `<name>.<width>-<scheme>.png`, on two phones in both themes. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  for (const { width, height, colorScheme, insets } of VARIANTS) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.${width}-${colorScheme}.png`),
    });
  }
}
