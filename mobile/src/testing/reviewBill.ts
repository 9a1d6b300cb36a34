import { screen, waitFor } from '@testing-library/react-native';

import type { CreateExpenseRequest, ExtractedBill } from '@/api/generated';

import { getRequestBodies } from './apiMock';
import { buildExtractedBill } from './billFixtures';
import { pressButton } from './interactions';
import { renderScreen } from './renderApp';

export async function renderReviewBill(fields: Partial<ExtractedBill> = {}, tripId?: string) {
  await renderScreen('ReviewBill', { bill: buildExtractedBill(fields), tripId });
  await screen.findByRole('button', { name: 'Add row' });
}

export async function closeSheetWith(buttonName: string) {
  await pressButton(buttonName);
  await waitFor(() => expect(screen.queryAllByText(buttonName).length).toBe(0));
}

export async function saveAndGetExpense(): Promise<CreateExpenseRequest> {
  await pressButton(/^Save ₹/);
  await screen.findByText(/^Expense saved/);
  return getRequestBodies('post', '/expenses').at(-1);
}
