import { test } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { openApp, signInDemoOwner } from '../support/users';

test('the crash screen', async ({ page }) => {
  // The app throws for a household that lacks the signed-in user.
  await page.route('**/sync?*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), participants: [] } });
  });
  await openApp(page, await signInDemoOwner());
  await page.getByText('Restart Samaan').waitFor();
  // Expo covers the app with the error's stack in development.
  await page.addStyleTag({ content: 'body > :not(#root) { display: none !important }' });

  await captureScreen(page, 'app/crash');
});
