import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiMock, mockReplica } from '@/testing/apiMock';
import { buildItem, SESSION } from '@/testing/fixtures';
import { pressButton } from '@/testing/interactions';
import { mockOpenLedgers } from '@/testing/ledgerFixtures';
import { renderScreen } from '@/testing/renderApp';
import { createMockServices } from '@/testing/services';

test('the reminder is scheduled once the pantry has an item', async () => {
  mockReplica({ pantryItems: [buildItem()] });

  const { reminders } = await renderScreen('Settings');

  expect(reminders.scheduleWeeklyReminder).toHaveBeenCalledTimes(1);
});

test('an empty pantry does not ask for notification permission', async () => {
  const { reminders } = await renderScreen('Settings');

  expect(reminders.requestPermission).not.toHaveBeenCalled();
});

test('denied permission turns notifications off', async () => {
  mockReplica({ pantryItems: [buildItem()] });
  const reminders = { ...createMockServices().reminders, requestPermission: async () => false };

  await renderScreen('Settings', undefined, { services: { reminders } });

  expect(screen.getByRole('switch', { name: 'Notifications' })).not.toBeChecked();
});

test('turning notifications off cancels the reminder', async () => {
  mockReplica({ pantryItems: [buildItem()] });
  const { reminders } = await renderScreen('Settings');

  await userEvent.press(screen.getByRole('switch', { name: 'Notifications' }));

  expect(reminders.cancelWeeklyReminder).toHaveBeenCalledTimes(1);
});

test('choosing Hindi translates the screen', async () => {
  await renderScreen('Settings');

  await userEvent.press(screen.getByRole('radio', { name: 'हिन्दी' }));

  expect(await screen.findByRole('heading', { name: 'सेटिंग' })).toBeOnTheScreen();
});

test('a malformed UPI ID gets a field message', async () => {
  await renderScreen('Settings');

  await pressButton(/Your UPI ID/);
  await userEvent.type(screen.getByLabelText('UPI ID'), 'ananya');
  await pressButton('Save');

  expect(await screen.findByText('A UPI ID looks like name@bank')).toBeOnTheScreen();
});

test("signing out deletes the user's cache", async () => {
  // An earlier test's throttled persister can still write to the default household's keys.
  const householdId = 'signed-out';
  const getCacheKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.includes(householdId));
  await renderScreen('Settings', undefined, { session: { ...SESSION, householdId } });
  await waitFor(async () => expect(await getCacheKeys()).not.toEqual([]));

  await pressButton('Sign out');
  await pressButton('Sign out of this phone');

  await waitFor(async () => expect(await getCacheKeys()).toEqual([]));
});

test('a failed deletion is shown in the sheet', async () => {
  apiMock.onDelete(/^\/me/).networkError();
  await renderScreen('Settings');

  await pressButton('Request account deletion');
  await pressButton('Delete my account');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('deleting the account warns of an open balance on a trip', async () => {
  mockOpenLedgers();
  await renderScreen('Settings');

  await pressButton('Request account deletion');

  expect(await screen.findByText('You owe ₹100.00')).toBeOnTheScreen();
});
