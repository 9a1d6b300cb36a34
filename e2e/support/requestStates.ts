import type { Page } from '@playwright/test';

import { captureScreen } from './captureScreen';

/** Captures `<name>-loading` while requests to `url` are pending, then `<name>-error` as they fail. */
export async function captureRequestStates(
  page: Page,
  url: RegExp,
  name: string,
  openScreen: () => Promise<void>,
): Promise<void> {
  let failRequests = (): void => undefined;
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(url, (route) => failure.then(() => route.fulfill({ status: 500 })));

  await openScreen();
  await captureScreen(page, `${name}-loading`);

  failRequests();
  await captureScreen(page, `${name}-error`);
}
