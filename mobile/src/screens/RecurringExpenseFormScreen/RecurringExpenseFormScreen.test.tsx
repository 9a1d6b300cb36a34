import { act, screen, userEvent } from '@testing-library/react-native';

import { apiMock, getRequestBodies, mockReplica } from '@/testing/apiMock';
import { buildRecurringExpense, buildShares } from '@/testing/expenseFixtures';
import { PARTICIPANTS } from '@/testing/fixtures';
import { fillField, pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/renderApp';

const RENT_URL = '/recurring-expenses/rent';

/** Presses Save, and returns the body that the server accepted. */
async function saveEdit() {
  apiMock.onPut(RENT_URL).reply(200, buildRecurringExpense());
  await pressButton('Save');
  await screen.findByText('Recurring bill saved');
  return getRequestBodies('put', RENT_URL).at(-1);
}

async function renderRentAfterMeeraLeft() {
  const [ananya, rohan, meera] = PARTICIPANTS;
  mockReplica({ participants: [ananya, rohan, { ...meera, status: 'former' }] });
  const recurring = buildRecurringExpense({ isPaused: true, formerParticipantIds: ['meera'] });
  await renderScreen('RecurringExpenseForm', { recurring });
}

test('a new recurring bill is monthly by default', async () => {
  apiMock.onPost('/recurring-expenses').reply(201, buildRecurringExpense());
  await renderScreen('RecurringExpenseForm');
  await fillField('Amount', '3000');
  await fillField('Title', 'Maid');

  await pressButton('Save');
  await screen.findByText('Recurring bill saved');

  expect(getRequestBodies('post', '/recurring-expenses')).toMatchObject([
    { title: 'Maid', amountPaise: 300_000, frequency: 'monthly' },
  ]);
});

test('a start date in the past says that earlier bills will be added', async () => {
  const { DatePicker } = await renderScreen('RecurringExpenseForm');
  const [{ onChange }] = jest.mocked(DatePicker).mock.lastCall;

  await act(async () => onChange('2020-11-01'));

  expect(screen.getByText('Saving adds every bill due since 1 Nov 2020.')).toBeOnTheScreen();
});

test('editing a rent that starts on 31 January keeps that start date', async () => {
  const recurring = buildRecurringExpense({ startDate: '2027-01-31', nextDate: '2027-02-28' });
  await renderScreen('RecurringExpenseForm', { recurring });

  await fillField('Amount', '32000');

  expect(await saveEdit()).toMatchObject({ amountPaise: 3_200_000, startDate: '2027-01-31' });
});

test('a bill can be paused', async () => {
  await renderScreen('RecurringExpenseForm', { recurring: buildRecurringExpense() });

  await userEvent.press(screen.getByRole('switch', { name: 'Pause this bill' }));

  expect(await saveEdit()).toMatchObject({ isPaused: true });
});

test('a bill that names a former member cannot be resumed', async () => {
  await renderRentAfterMeeraLeft();

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText(/^Meera has left/)).toBeOnTheScreen();
});

test('removing the former member resumes the bill', async () => {
  await renderRentAfterMeeraLeft();

  await pressButton('Remove their share');

  expect(await saveEdit()).toMatchObject({
    isPaused: false,
    shares: buildShares({ ananya: 1_500_000, rohan: 1_500_000 }),
  });
});

test('a confirmed deletion is sent', async () => {
  apiMock.onDelete(RENT_URL).reply(204);
  await renderScreen('RecurringExpenseForm', { recurring: buildRecurringExpense() });

  await pressButton('Delete recurring bill');
  await pressButton('Delete');

  expect(await screen.findByText('Recurring bill deleted')).toBeOnTheScreen();
});
