import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { pressButton } from './interactions';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../dev/fixtures/bills');
const EXTRACTION_TIMEOUT_MS = 45_000;

export const BILL_PHOTO_PATH = path.join(FIXTURE_DIRECTORY, 'five-line-grocery.jpg');
export const BILL_PDF_PATH = path.join(FIXTURE_DIRECTORY, 'grocery-invoice.pdf');

/** Opens an entry of the Pantry's "+" menu. */
export async function openAddMenuEntry(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Add to pantry');
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export async function chooseFiles(
  page: Page,
  buttonName: string | RegExp,
  ...filePaths: string[]
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(filePaths);
}

/** Drops a file on the page, which is the preview's stand-in for a share from another app. */
export async function shareFile(page: Page, filePath: string, mimeType: string): Promise<void> {
  const bytes = [...(await readFile(filePath))];
  await page.evaluate(
    ({ content, type }) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([new Uint8Array(content)], 'shared', { type }));
      window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    { content: bytes, type: mimeType },
  );
}

export async function submitBillText(page: Page, text: string): Promise<void> {
  await pressButton(page, 'PDF or text');
  await pressButton(page, /^Type or paste a bill/);
  await page.getByRole('textbox', { name: 'Bill text' }).fill(text);
  await pressButton(page, 'Review Bill');
}

export async function waitForReviewBill(page: Page): Promise<void> {
  const heading = page.getByRole('heading', { name: 'Review Bill' });
  await expect(heading).toBeVisible({ timeout: EXTRACTION_TIMEOUT_MS });
}

export async function saveBill(page: Page): Promise<void> {
  await pressButton(page, /^Save ₹/);
  await expect(page.getByRole('heading', { name: 'Review Bill' })).toBeHidden();
  await expect(page.getByText('Expense saved')).toBeVisible();
}
