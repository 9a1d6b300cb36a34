import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { ExpenseType, type ExtractedBill } from '@/api/generated';
import { createSplitDraft, type SplitDraft } from '@/lib/domain/splitDraft';
import { formatMoneyInput } from '@/lib/format/money';
import { createMoneySchema } from '@/lib/forms/schemas';
import { usePeople } from '@/lib/hooks/usePeople';
import { useToday } from '@/lib/hooks/useToday';

const billSchema = z.object({
  amountPaise: createMoneySchema(),
  store: z.string().trim(),
  date: z.string(),
  type: z.enum(ExpenseType),
  payerId: z.string(),
  split: z.custom<SplitDraft>(),
  isSplitByItem: z.boolean(),
});

/** Every field except the lines, which the form would clone and so render again on each change. */
export function useBillForm(bill: ExtractedBill | undefined, participantIds: string[]) {
  const { currentPerson } = usePeople();
  const today = useToday();
  const [firstParticipantId = currentPerson.id] = participantIds;

  return useForm({
    resolver: zodResolver(billSchema),
    defaultValues: {
      amountPaise: bill ? formatMoneyInput(bill.totalPaise) : '',
      store: bill?.store ?? '',
      date: bill?.date ?? today,
      type: bill?.type ?? 'groceries',
      payerId: participantIds.includes(currentPerson.id) ? currentPerson.id : firstParticipantId,
      split: createSplitDraft(participantIds),
      isSplitByItem: false,
    },
  });
}
