import { expect, type Page, test } from '@playwright/test';

import type { ExtractedBill } from '../../mobile/src/api/generated';
import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/interactions';
import { captureRequestStates } from '../support/requestStates';
import { openAddMenuEntry, saveBill, submitBillText, waitForReviewBill } from '../support/scanning';
import { createMembers, openApp, signInDemoOwner, type TestUser } from '../support/users';

const BILL_TEXT = `TOOR DAL PREM 1KG 168.00
KHKRA MTHI 200G 65.00
AASHIRVAAD ATTA 5KG 289.00
AMUL BUTTER 500G 285.00
CHICKEN BREAST 500G 240.00`;

async function openReviewBill(
  page: Page,
  user: TestUser,
  getChanges: (bill: ExtractedBill) => Partial<ExtractedBill>,
): Promise<void> {
  await page.route('**/bills/extract', async (route) => {
    const response = await route.fetch();
    const bill = await response.json();
    await route.fulfill({ response, json: { ...bill, ...getChanges(bill) } });
  });
  await openApp(page, user);
  await openAddMenuEntry(page, 'Scan Bill');
  await submitBillText(page, BILL_TEXT);
  await waitForReviewBill(page);
}

function getDiscountedBill({ lines }: ExtractedBill): Partial<ExtractedBill> {
  return {
    store: 'DMart',
    date: '2027-01-05',
    totalPaise: 101_200,
    isReconciled: true,
    lines: lines.map((line, index) => ({ ...line, isLowConfidence: index === 0 })),
  };
}

async function scrollToEnd(page: Page): Promise<void> {
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 20_000);
}

test('Scan Bill', async ({ page }) => {
  await page.route('**/bills/extract', () => undefined);
  await openApp(page, await signInDemoOwner());
  await openAddMenuEntry(page, 'Scan Bill');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeVisible();
  await captureScreen(page, 'scan/camera');

  await pressButton(page, 'Long bill? Take it in parts');
  await pressButton(page, 'Take photo');
  await captureScreen(page, 'scan/camera-parts');

  await pressButton(page, 'Read 1 photo');
  await expect(page.getByRole('progressbar', { name: 'Sending it' })).toBeVisible();
  await captureScreen(page, 'scan/reading');

  await pressButton(page, 'Cancel');
  await page.unrouteAll();
  await pressButton(page, 'PDF or text');
  await captureScreen(page, 'scan/document-sheet');

  await pressButton(page, /^Type or paste a bill/);
  await expect(page.getByRole('textbox', { name: 'Bill text' })).toBeVisible();
  await captureScreen(page, 'scan/text');

  await page.getByRole('textbox', { name: 'Bill text' }).fill('see you tomorrow');
  await pressButton(page, 'Review Bill');
  await expect(page.getByText("Couldn't read this bill")).toBeVisible();
  await captureScreen(page, 'scan/unreadable');

  await pressButton(page, 'Enter Manually');
  await captureScreen(page, 'scan/review-blank');
});

test('Scan Bill without a camera or a connection', async ({ page, context }) => {
  await openApp(page, await signInDemoOwner());
  await page.goto('/?camera=denied');
  await openAddMenuEntry(page, 'Scan Bill');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'scan/camera-denied');

  await context.setOffline(true);
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await captureScreen(page, 'scan/offline');
});

test('Review Bill', async ({ page }) => {
  await openReviewBill(page, await signInDemoOwner(), getDiscountedBill);
  await captureScreen(page, 'scan/review');

  await pressButton(page, /₹285\.00/);
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Meera' }).click();
  await captureScreen(page, 'scan/review-line');

  await pressButton(page, /Matched product/);
  await captureScreen(page, 'scan/review-product-picker');

  await page.keyboard.press('Escape');
  await pressButton(page, 'Done');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await scrollToEnd(page);
  await captureScreen(page, 'scan/review-split');

  await pressButton(page, /^Old stock finished/);
  await captureScreen(page, 'scan/review-old-stock');
});

test('Review Bill with its photo', async ({ page }) => {
  await openApp(page, await signInDemoOwner());
  await openAddMenuEntry(page, 'Scan Bill');
  await pressButton(page, 'Take photo');
  await waitForReviewBill(page);
  await captureScreen(page, 'scan/review-photo');

  await pressButton(page, 'View the bill');
  await pressButton(page, 'Zoom in');
  await captureScreen(page, 'scan/review-photo-zoomed');
});

test('Review Bill while saving, after a failure and offline', async ({ page, context }) => {
  const [owner] = await createMembers('Ananya Rao');
  await openReviewBill(page, owner, getDiscountedBill);
  await captureRequestStates(page, /\/expenses$/, 'scan/review', () =>
    pressButton(page, /^Save ₹/),
  );

  await context.setOffline(true);
  await pressButton(page, /₹285\.00/);
  await pressButton(page, /Matched product/);
  await captureScreen(page, 'scan/review-product-picker-offline');
});

test('Review Bill with a duplicate', async ({ page }) => {
  const [owner, member] = await createMembers('Ananya Rao', 'Rohan Mehta');
  await openReviewBill(page, member, getDiscountedBill);
  await saveBill(page);
  await openReviewBill(page, owner, getDiscountedBill);

  await pressButton(page, /^Save ₹/);
  await expect(page.getByText('View saved bill')).toBeVisible();
  await captureScreen(page, 'scan/review-duplicate');
});

test('Review Bill with extreme content', async ({ page }) => {
  const names = Array.from(
    { length: 12 },
    (_, index) => `Venkatanarasimharaju Subramaniam Iyer ${index + 10}`,
  );
  const [owner] = await createMembers(...names);
  await openReviewBill(page, owner, ({ lines }) => ({
    store: 'Sri Venkateshwara Provision Stores & Sons',
    totalPaise: 100_000_000,
    lines: Array.from({ length: 60 }, (_, index) => ({
      ...lines[index % lines.length],
      name: 'PREMIUM LONG GRAIN AGED BIRYANI RICE POUCH',
      ...(index < 2 && { productId: null, productName: null }),
      pricePaise: index === 1 ? 90_000_000 : 12_345,
    })),
  }));
  await captureScreen(page, 'scan/review-extreme');

  await scrollToEnd(page);
  await page.getByRole('radio', { name: 'Exact' }).click();
  await captureScreen(page, 'scan/review-extreme-split');
});
