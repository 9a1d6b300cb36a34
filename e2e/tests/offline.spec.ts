import { expect, type Page, test } from '@playwright/test';

import { API_PORT } from '../support/environment';
import { addExpense } from '../support/expenses';
import { pressButton } from '../support/interactions';
import { addCartLine, addItem } from '../support/pantry';
import { createMembers, openApp } from '../support/users';

function getEggsRow(page: Page) {
  return page.getByRole('button', { name: /^Eggs/ });
}

/** Unlike `setOffline`, this still lets the page load its bundle, as a phone does from its disk. */
async function blockApi(page: Page) {
  const isApiUrl = (url: URL) => url.port === API_PORT;
  await page.route(isApiUrl, (route) => route.abort());
  await page.routeWebSocket(isApiUrl, (socket) => socket.close());
}

test("acceptance check 10: an offline use shows at once, and on another member's device after sync", async ({
  page,
  context,
  browser,
}) => {
  const [owner, member] = await createMembers('Ananya Rao', 'Rohan Mehta');
  await addItem(owner);
  const memberContext = await browser.newContext();
  const memberPage = await memberContext.newPage();
  await Promise.all([openApp(page, owner), openApp(memberPage, member)]);
  await expect(getEggsRow(page)).toContainText('6 pc');
  await context.setOffline(true);

  await pressButton(page, 'Use 1 pc of Eggs');

  await expect(getEggsRow(page)).toContainText('5 pc');
  await expect(page.getByText('1 change will sync when you reconnect')).toBeVisible();
  await expect(getEggsRow(memberPage)).toContainText('6 pc');

  await context.setOffline(false);

  await expect(getEggsRow(memberPage)).toContainText('5 pc');
  await memberContext.close();
});

test('a cold start with the API unreachable shows the pantry, the cart and the bills', async ({
  page,
}) => {
  const [user] = await createMembers('Ananya Rao');
  await addItem(user);
  await addCartLine(user, { name: 'Birthday candles' });
  await addExpense(user, { title: 'Electricity' });
  await openApp(page, user);
  // The query cache reaches storage after a delay.
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Electricity'));
  await blockApi(page);

  await page.reload();

  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(getEggsRow(page)).toBeVisible();
  await page.getByRole('tab', { name: 'Cart' }).click();
  await expect(page.getByText('Birthday candles')).toBeVisible();
  await page.getByRole('tab', { name: 'Bills' }).click();
  await expect(page.getByText('Electricity')).toBeVisible();
});
