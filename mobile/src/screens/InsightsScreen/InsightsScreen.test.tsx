import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Insights } from '@/api/generated';
import { apiMock } from '@/testing/apiMock';
import { pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/renderApp';

const JANUARY: Insights = {
  month: '2027-01',
  totalPaise: 830_000,
  previousTotalPaise: 1_000_000,
  tripsTotalPaise: 1_440_000,
  categories: [{ type: 'groceries', totalPaise: 830_000, previousTotalPaise: 1_000_000 }],
  trend: [
    { month: '2026-12', totalPaise: 1_000_000 },
    { month: '2027-01', totalPaise: 830_000 },
  ],
};

function mockInsights(fields: Partial<Insights>, scope = 'household') {
  const insights = { ...JANUARY, ...fields };
  apiMock.onGet(`/insights?month=${insights.month}&scope=${scope}`).reply(200, insights);
}

function renderInsights(fields: Partial<Insights> = {}) {
  mockInsights(fields);
  return renderScreen('Insights', { month: '2027-01' });
}

test('the total is compared with the previous month', async () => {
  await renderInsights();

  expect(await screen.findByText(/₹1,700\.00 less than December/)).toBeOnTheScreen();
});

test('a category has its total and its change', async () => {
  await renderInsights();

  expect(await screen.findByLabelText('Groceries, ₹8,300.00, 17% less')).toBeOnTheScreen();
});

test('trips are a separate line, also in a month without other spending', async () => {
  await renderInsights({ totalPaise: 0, categories: [] });

  await screen.findByText('No spending in January');
  expect(screen.getByText('₹14,400.00')).toBeOnTheScreen();
});

test('pressing a bar shows its month and keeps the later bars', async () => {
  mockInsights({ month: '2026-12', trend: [] });
  await renderInsights();

  await userEvent.press(await screen.findByRole('radio', { name: 'December 2026: ₹10,000.00' }));

  await screen.findByText('against November');
  expect(screen.getByRole('radio', { name: /^January 2027/ })).not.toBeChecked();
});

test('"My share" shows the figures of that scope', async () => {
  mockInsights({ tripsTotalPaise: 480_000 }, 'my_share');
  await renderInsights();

  await userEvent.press(await screen.findByRole('radio', { name: 'My share' }));

  expect(await screen.findByText('₹4,800.00')).toBeOnTheScreen();
});

test("offline, a month that is not cached does not show another month's figures", async () => {
  await renderInsights();
  await screen.findByText('By category');
  await act(async () => onlineManager.setOnline(false));

  await pressButton('Previous month');

  expect(screen.queryByText('By category')).not.toBeOnTheScreen();
});

test('the selected month can be exported', async () => {
  apiMock.onGet('/expenses/export?month=2027-01').reply(200, 'Date,Title');
  const { files } = await renderInsights();
  await pressButton('Export as CSV');

  // The second match is the month switcher.
  await userEvent.press(screen.getAllByRole('button', { name: 'January 2027' })[0]);

  await waitFor(() => expect(screen.queryByText('All months')).not.toBeOnTheScreen());
  expect(files.shareTextFile).toHaveBeenCalledWith(
    expect.objectContaining({ text: expect.stringContaining('Date,Title') }),
  );
});
