import { expect, test } from '@playwright/test';

import { findControlViolations } from '../support/accessibility';
import { openApp, signInDemoOwner } from '../support/users';

const SCREENS = [
  { name: 'Pantry', tab: 'Pantry', loadedText: 'items at home' },
  { name: 'Cart', tab: 'Cart', loadedText: 'To buy' },
  { name: 'Bills', tab: 'Bills', loadedText: 'Settle Up' },
  { name: 'Add expense', tab: 'Bills', button: 'Add a bill', loadedText: 'Paid by' },
  { name: 'Settle Up', tab: 'Bills', button: 'Settle Up', loadedText: 'Past payments' },
  { name: 'Trips', tab: 'Trips', loadedText: 'Goa' },
  { name: 'More', tab: 'More', loadedText: 'Recurring bills' },
  { name: 'Nutrition', tab: 'More', button: 'Nutrition', loadedText: 'Find recipes' },
  { name: 'Settings', tab: 'More', button: 'Your account', loadedText: 'Language' },
];

test.use({ viewport: { width: 360, height: 640 } });

for (const { name, tab, button, loadedText } of SCREENS) {
  test(`every control on ${name} has a role, a label and a 44 dp target`, async ({ page }) => {
    await openApp(page, await signInDemoOwner());
    await page.getByRole('tab', { name: tab }).click();
    if (button) {
      await page.getByRole('button', { name: button }).click();
    }
    await page.getByText(loadedText).filter({ visible: true }).first().waitFor();

    expect(await findControlViolations(page)).toEqual([]);
  });
}
