import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiMock } from '@/testing/apiMock';
import { renderTab } from '@/testing/renderApp';

test('the members are named under the household', async () => {
  await renderTab('More');

  expect(screen.getByText('Ananya, Rohan and Meera')).toBeOnTheScreen();
});

test('Export expenses shares a CSV file that starts with a byte order mark', async () => {
  apiMock.onGet('/expenses/export').reply(200, 'Date,Title');
  const { files } = await renderTab('More');

  await userEvent.press(screen.getByRole('button', { name: /Export expenses/ }));

  await waitFor(() =>
    expect(files.shareTextFile).toHaveBeenCalledWith(
      expect.objectContaining({ text: '\uFEFFDate,Title' }),
    ),
  );
});

test('an export without a connection says so', async () => {
  apiMock.onGet('/expenses/export').networkError();
  await renderTab('More');

  await userEvent.press(screen.getByRole('button', { name: /Export expenses/ }));

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});
