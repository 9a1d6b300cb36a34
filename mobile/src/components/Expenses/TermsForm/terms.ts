// An expense's terms are the fields that it has in common with a recurring expense.
import { z } from 'zod';

import { type CreateExpenseRequest, ExpenseType } from '@/api/generated';
import { MAX_EXPENSE_TITLE_LENGTH } from '@/lib/constants/limits';
import type { Person } from '@/lib/domain/people';
import { createSplitDraft, previewSplit, type SplitDraft } from '@/lib/domain/splitDraft';
import { formatMoneyInput } from '@/lib/format/money';
import { createMoneySchema, createTextSchema } from '@/lib/forms/schemas';

export type ExpenseTerms = Pick<
  CreateExpenseRequest,
  'amountPaise' | 'title' | 'type' | 'payerId' | 'splitMode' | 'shares'
>;

export const termsSchema = z.object({
  amountPaise: createMoneySchema(),
  title: createTextSchema(MAX_EXPENSE_TITLE_LENGTH),
  type: z.enum(ExpenseType),
  payerId: z.string(),
  split: z.custom<SplitDraft>(),
});

export type TermsValues = z.input<typeof termsSchema>;

/** Returns the form's values for `terms`, or for a new expense that all of `people` share. */
export function buildTermsValues(people: Person[], terms: ExpenseTerms | undefined): TermsValues {
  const defaultPayer = people.find((person) => person.isCurrentUser) ?? people[0];
  const participantIds = people.map((person) => person.id);
  return {
    amountPaise: terms ? formatMoneyInput(terms.amountPaise) : '',
    title: terms?.title ?? '',
    type: terms?.type ?? 'other',
    payerId: terms?.payerId ?? defaultPayer?.id ?? '',
    split: createSplitDraft(participantIds, terms),
  };
}

/** Replaces the split draft in a form's validated values with the fields that the API takes. */
export function buildRequestFields<Values extends z.output<typeof termsSchema>>({
  split,
  ...fields
}: Values) {
  return {
    ...fields,
    splitMode: split.mode,
    shares: previewSplit(fields.amountPaise, split).shares,
  };
}
