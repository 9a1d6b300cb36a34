import { expect, type Page, test } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { addExpense, getParticipantIds } from '../support/expenses';
import { openHousehold } from '../support/household';
import { pressButton } from '../support/interactions';
import { captureRequestStates } from '../support/requestStates';
import { addTrip } from '../support/settlements';
import { createMembers, openApp, signInDemoOwner } from '../support/users';

async function captureStatement(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('button', { name: 'Share statement' })).toBeEnabled();
  await captureScreen(page, `statement/${name}`);
}

test('Removing a member and leaving', async ({ page }) => {
  await openApp(page, await signInDemoOwner());
  await openHousehold(page);
  await pressButton(page, 'Remove Meera Iyer');
  await captureStatement(page, 'member');
  await pressButton(page, 'Remove from household');
  await captureScreen(page, 'statement/remove');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await pressButton(page, /^Leave household/);
  await pressButton(page, 'Leave household');
  await captureScreen(page, 'statement/leave');
});

test('A final statement without its data', async ({ page }) => {
  await openApp(page, await signInDemoOwner());
  await openHousehold(page);
  await captureRequestStates(page, /\/balances/, 'statement/own', () =>
    pressButton(page, /^Leave household/),
  );
});

test('A final statement offline', async ({ page, context }) => {
  await openApp(page, await signInDemoOwner());
  await openHousehold(page);
  await context.setOffline(true);
  await pressButton(page, /^Leave household/);
  await captureScreen(page, 'statement/offline');
});

test('A settled member, long names and the largest amount', async ({ page }) => {
  const longName = 'Venkatanarasimharajuvaripeta-Subramanyam';
  const [ananya] = await createMembers('Ananya Rao', longName, 'Meera Iyer');
  const [, participantId] = await getParticipantIds(ananya);
  const trip = await addTrip(ananya, { name: 'Thiruvananthapuram and Kanyakumari drive' });
  await addExpense(ananya, {
    tripId: trip.id,
    amountPaise: 100_000_000,
    shares: [{ participantId }],
  });
  await openApp(page, ananya);
  await openHousehold(page);

  await pressButton(page, 'Remove Meera Iyer');
  await captureStatement(page, 'settled');
  await pressButton(page, 'Back');
  await pressButton(page, `Remove ${longName}`);
  await captureStatement(page, 'extreme');
});
