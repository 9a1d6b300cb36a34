import { expect, type Page, test } from '@playwright/test';

import { listExpenses } from '../../mobile/src/api/generated';
import { pressButton } from '../support/interactions';
import { getServerRows } from '../support/pantry';
import {
  BILL_PDF_PATH,
  BILL_PHOTO_PATH,
  chooseFiles,
  openAddMenuEntry,
  saveBill,
  shareFile,
  submitBillText,
  waitForReviewBill,
} from '../support/scanning';
import { listNewJpegFiles, listTablesWithJpeg } from '../support/serverStorage';
import { createMembers, openApp, type TestUser } from '../support/users';

const PHOTO_PRICES = [/₹168\.00$/, /₹289\.00$/, /₹285\.00$/, /₹60\.00$/, /₹98\.00$/];
const PDF_PRICES = [/₹260\.00$/, /₹112\.00$/, /₹28\.00$/];

function getBillRows(page: Page) {
  return page.getByRole('button', { name: /^(?!Save).*₹/ });
}

async function openScanBill(page: Page): Promise<TestUser> {
  const [owner] = await createMembers('Ananya Rao', 'Rohan Mehta');
  await openApp(page, owner);
  await openAddMenuEntry(page, 'Scan Bill');
  return owner;
}

async function photographSampleBill(page: Page): Promise<TestUser> {
  const owner = await openScanBill(page);
  await pressButton(page, 'Take photo');
  await waitForReviewBill(page);
  return owner;
}

test('acceptance check 2: a scanned bill lists five editable grocery rows', async ({ page }) => {
  await photographSampleBill(page);

  await expect(getBillRows(page)).toHaveText(PHOTO_PRICES);
  await expect(page.getByRole('combobox', { name: 'Type' })).toHaveValue('groceries');
  await getBillRows(page).first().click();
  await expect(page.getByRole('textbox', { name: 'Price' })).toBeEditable();
});

test('acceptance check 3: saving stocks five items and records the total', async ({ page }) => {
  const owner = await photographSampleBill(page);

  await saveBill(page);

  const { data: expenses } = await listExpenses({
    client: owner.client,
    query: { month: '2027-01' },
  });
  const categories = (await getServerRows(owner)).pantryItems.map((item) => item.category).sort();
  expect(expenses.results).toMatchObject([{ amountPaise: 90_000 }]);
  expect(categories).toEqual(['dairy', 'personal_care', 'produce', 'staples', 'staples']);
  await expect(page.getByRole('heading', { name: 'Staples' })).toBeVisible();
});

test('acceptance check 3: no image is stored on the server', async ({ page }) => {
  const startMs = Date.now();
  await photographSampleBill(page);

  await saveBill(page);

  expect(listTablesWithJpeg()).toEqual([]);
  expect(await listNewJpegFiles(startMs)).toEqual([]);
});

test("acceptance check 3: saving discards the app's copy of the image", async ({ page }) => {
  await photographSampleBill(page);
  await pressButton(page, 'View the bill');
  const imageUrl = await page.getByAltText('Page 1').getAttribute('src');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  const isImageReadable = () =>
    page.evaluate(
      (url) =>
        fetch(url).then(
          () => true,
          () => false,
        ),
      imageUrl,
    );
  expect(await isImageReadable()).toBe(true);

  await saveBill(page);

  await expect.poll(isImageReadable).toBe(false);
});

test('acceptance check 12: a denied camera shows the notice with the gallery', async ({ page }) => {
  const [owner] = await createMembers('Ananya Rao');
  await openApp(page, owner);
  await page.goto('/?camera=denied');

  await openAddMenuEntry(page, 'Scan Bill');

  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await chooseFiles(page, 'Choose from gallery', BILL_PHOTO_PATH);
  await waitForReviewBill(page);
});

test('a chosen PDF is read', async ({ page }) => {
  await openScanBill(page);

  await pressButton(page, 'PDF or text');
  await chooseFiles(page, /^Choose a PDF/, BILL_PDF_PATH);

  await expect(getBillRows(page)).toHaveText(PDF_PRICES);
});

test('pasted text is read and matched with the catalog', async ({ page }) => {
  await openScanBill(page);

  await submitBillText(page, 'sakhar 2kg 92\nkanda 2kg 70');

  await expect(getBillRows(page)).toHaveText([/^Sugar2 kg₹92\.00$/, /^Onion2 kg₹70\.00$/]);
});

test('a long screenshot is read in strips', async ({ page, context }, testInfo) => {
  const screenshotPath = testInfo.outputPath('long-bill.png');
  const rows = Array.from(
    { length: 40 },
    (_, index) => `<tr><td>Toor Dal 1 kg<td>${101 + index}.00`,
  );
  const billPage = await context.newPage();
  await billPage.setContent(
    `<table width="100%" cellpadding="12" style="font: 22px sans-serif">
      <tr><td>Item<td>Amount${rows.join('')}<tr><td>Total<td>4820.00</table>`,
  );
  await billPage.screenshot({ path: screenshotPath, fullPage: true });
  await billPage.close();
  await openScanBill(page);
  const response = page.waitForResponse(
    (candidate) =>
      candidate.url().endsWith('/bills/extract') && candidate.request().method() === 'POST',
    { timeout: 0 },
  );

  await chooseFiles(page, 'Gallery', screenshotPath);

  expect((await (await response).json()).lines).toHaveLength(40);
});

test('a PDF shared before signing in is read after signing in', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Samaan' })).toBeVisible();
  await shareFile(page, BILL_PDF_PATH, 'application/pdf');

  await pressButton(page, 'Continue with Google');
  await pressButton(page, /^Meera Iyer/);

  await expect(page.getByRole('button', { name: 'Save ₹420.00' })).toBeVisible();
});

test('a damaged PDF is refused with its cause', async ({ page }) => {
  await openScanBill(page);

  await shareFile(page, BILL_PHOTO_PATH, 'application/pdf');

  await expect(page.getByRole('heading', { name: "Couldn't read this bill" })).toBeVisible();
  await expect(page.getByText("This file is damaged or isn't a PDF.")).toBeVisible();
});

test('a pack size converts pieces into an item that is kept by weight', async ({ page }) => {
  const owner = await openScanBill(page);
  await submitBillText(page, 'paneer 500g 200\npaneer 2 pc 180');

  await pressButton(page, /Add pack size/);
  await page.getByRole('textbox', { name: 'Size of one piece' }).fill('200');
  await pressButton(page, 'Done');
  await saveBill(page);

  expect((await getServerRows(owner)).pantryItems).toMatchObject([{ quantity: 900, unit: 'g' }]);
});

test('a picked product is remembered for the next bill', async ({ page }) => {
  await openScanBill(page);
  await submitBillText(page, 'zzq spl 1kg 80');
  await pressButton(page, /Pick product/);
  await pressButton(page, /^No product picked/);
  await page.getByRole('textbox', { name: 'Search products' }).fill('jaggery');
  await pressButton(page, 'Jaggery Staples');
  await pressButton(page, 'Done');
  await saveBill(page);

  await openAddMenuEntry(page, 'Scan Bill');
  await submitBillText(page, 'zzq spl 2kg 160');

  await expect(getBillRows(page)).toHaveText([/^Jaggery2 kg/]);
});
