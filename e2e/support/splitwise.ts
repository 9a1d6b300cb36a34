import type { Page } from '@playwright/test';

import { openApp, type TestUser } from './users';

export const SPLITWISE_EXPORT = `Date,Description,Category,Cost,Currency,Ananya R,Rohan M,Meeru

2026-03-01,March rent,Rent,30000.00,INR,20000.00,-10000.00,-10000.00
2026-03-04,"Dinner, with dessert",Dining out,1500.00,INR,-500.00,1000.00,-500.00
2026-03-09,Gas cylinder,Heat/gas,901.50,INR,-300.50,-300.50,601.00
2026-04-02,Rohan M paid Ananya R,Payment,9000.00,INR,-9000.00,9000.00,0.00

2026-05-01,Total balance, , ,INR,10199.50,-300.50,-9899.00
`;

export async function openImport(page: Page, user: TestUser): Promise<void> {
  await openApp(page, user);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Import from Splitwise/ }).click();
}

export async function chooseCsvFile(page: Page, text = SPLITWISE_EXPORT): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (another )?file$/ }).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'flat-export.csv',
    mimeType: 'application/vnd.ms-excel',
    buffer: Buffer.from(text),
  });
}

export async function mapName(page: Page, name: string, optionLabel: string): Promise<void> {
  await page.getByRole('button', { name: `${name}:` }).click();
  await page.getByRole('radio', { name: optionLabel }).click();
}
