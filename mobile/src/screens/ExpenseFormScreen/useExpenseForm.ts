import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { UpdateExpenseRequest } from '@/api/generated';
import { buildTermsValues, termsSchema } from '@/components/Expenses/TermsForm/terms';
import { useDiscardGuard } from '@/components/Shared/DiscardGuard';
import type { Person } from '@/lib/domain/people';
import { useToday } from '@/lib/hooks/useToday';
import { useStackNavigation } from '@/navigation/useStackNavigation';

const expenseSchema = termsSchema.extend({ date: z.string(), store: z.string().trim() });

export type ExpenseValues = z.input<typeof expenseSchema>;

/** The form state that creating and editing share. It starts from `expense`, when there is one. */
export function useExpenseForm(people: Person[], expense: UpdateExpenseRequest | undefined) {
  const navigation = useStackNavigation();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(expenseSchema),
    defaultValues: {
      ...buildTermsValues(people, expense),
      date: expense?.date ?? today,
      store: expense?.store ?? '',
    },
  });
  const discardGuard = useDiscardGuard(form.formState.isDirty);

  function closeForm(): void {
    discardGuard.allowLeaving();
    navigation.goBack();
  }

  return { form, discardGuard, closeForm };
}
