import { screen, userEvent, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Modal } from 'react-native';

import { mockReplica } from '@/testing/apiMock';
import { buildCartLine } from '@/testing/fixtures';
import { pressButton } from '@/testing/interactions';
import { renderTab } from '@/testing/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

beforeEach(async () => {
  const cartLines = ['Curd', 'Eggs', 'Toor dal'].map((name) =>
    buildCartLine({ id: name, name, quantity: 1 }),
  );
  mockReplica({ cartLines });
  await renderTab('Cart');
  await pressButton('Order on…');
});

test('eight stores are offered', () => {
  expect(screen.getAllByRole('radio')).toHaveLength(8);
});

test('the button steps through the list on the chosen store', async () => {
  await userEvent.press(screen.getByRole('radio', { name: 'BigBasket' }));

  await pressButton('Find Curd on BigBasket');
  await pressButton('Find Eggs on BigBasket');
  await pressButton('Find Toor dal on BigBasket');

  expect(openURL).toHaveBeenLastCalledWith('https://www.bigbasket.com/ps/?q=Toor%20dal');
  expect(await screen.findByText('All items opened')).toBeOnTheScreen();
});

test('a skipped line comes after the end of the list', async () => {
  const sheet = within(screen.UNSAFE_getByType(Modal));
  await userEvent.press(sheet.getByRole('button', { name: 'Eggs' }));
  await pressButton('Find Toor dal on Blinkit');

  expect(await screen.findByRole('button', { name: 'Find Curd on Blinkit' })).toBeOnTheScreen();
});

test('a link that fails to open does not advance', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No handler'));

  await pressButton('Find Curd on Blinkit');

  expect(await screen.findByText("Couldn't open Blinkit")).toBeOnTheScreen();
  expect(screen.getByText('Item 1 of 3')).toBeOnTheScreen();
});

test('the whole list can be copied', async () => {
  await pressButton('Copy the whole list');

  expect(setStringAsync).toHaveBeenCalledWith(
    'Shopping list\n• Curd, 1 pc\n• Eggs, 1 pc\n• Toor dal, 1 pc',
  );
});
