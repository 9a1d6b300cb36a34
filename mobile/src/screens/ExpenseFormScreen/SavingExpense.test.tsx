import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import uniqBy from 'lodash/uniqBy';

import { navigationRef } from '@/navigation/navigationRef';
import { apiMock, getRequestBodies } from '@/testing/apiMock';
import { buildExpense } from '@/testing/expenseFixtures';
import { fillField, pressButton } from '@/testing/interactions';
import { getQueuedOperations, renderScreen } from '@/testing/renderApp';

async function renderFilledForm() {
  await renderScreen('ExpenseForm');
  await fillField('Amount', '100');
  await fillField('Title', 'Chai');
}

beforeEach(() => {
  apiMock.onPost('/expenses').reply(201, buildExpense());
});

test('an expense of another month says where it was saved', async () => {
  await renderFilledForm();
  fireEvent(screen.UNSAFE_getByProps({ title: 'Date' }), 'change', '2020-03-14');

  await pressButton('Save');

  expect(await screen.findByText('Expense saved under March 2020')).toBeOnTheScreen();
});

test('tapping Save twice creates one expense', async () => {
  await renderFilledForm();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await screen.findByText('Expense saved');

  expect(uniqBy(getRequestBodies('post', '/expenses'), 'id')).toHaveLength(1);
});

test('after a timeout, the same body joins the outbox', async () => {
  apiMock.onPost('/expenses').timeout();
  await renderFilledForm();

  await pressButton('Save');
  await screen.findByText(/^Saved on this phone/);

  const [payload] = getRequestBodies('post', '/expenses');
  expect(await getQueuedOperations()).toMatchObject([{ type: 'create_expense', payload }]);
});

test('after a gateway timeout, the expense joins the outbox', async () => {
  apiMock.onPost('/expenses').reply(504);
  await renderFilledForm();

  await pressButton('Save');
  await screen.findByText(/^Saved on this phone/);

  expect(await getQueuedOperations()).toHaveLength(1);
});

test('an expense waits behind operations that cannot be sent', async () => {
  apiMock.onPost('/expenses').networkError();
  apiMock.onPost('/sync').networkError();
  await renderFilledForm();
  await pressButton('Save');
  await screen.findByText(/^Saved on this phone/);
  await act(async () => navigationRef.navigate('ExpenseForm'));
  await fillField('Amount', '200');
  await fillField('Title', 'Samosa');

  await pressButton('Save');

  await waitFor(async () => expect(await getQueuedOperations()).toHaveLength(2));
  expect(getRequestBodies('post', '/expenses')).toMatchObject([{ title: 'Chai' }]);
});

test('a server error keeps what was typed', async () => {
  apiMock.onPost('/expenses').reply(500);
  await renderFilledForm();

  await pressButton('Save');
  await screen.findByText(/^The problem is on our side/);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Chai');
});
