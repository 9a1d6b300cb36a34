import { randomUUID } from 'expo-crypto';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import uniqBy from 'lodash/uniqBy';
import { useTranslation } from 'react-i18next';

import { useBalancesQuery } from '@/api/balances';
import { flattenPages } from '@/api/pagination';
import { useSettlementsQuery } from '@/api/settlements';
import { useLedgerName } from '@/components/Balances/useLedgerName';
import { useLedgerPeople } from '@/components/Expenses/ledgerHooks';
import {
  getBalancePaise,
  type ResolvedPayment,
  resolvePayment,
  resolvePlan,
} from '@/lib/domain/payments';
import { formatMoney } from '@/lib/format/money';
import { formatReminder, formatStatement } from '@/lib/format/payments';
import { usePeople } from '@/lib/hooks/usePeople';
import { useShareText } from '@/lib/hooks/useShareText';
import { useSheet } from '@/lib/hooks/useSheet';
import { useToday } from '@/lib/hooks/useToday';

import type { SettlementDraft } from './useSettlementForm';

export function useSettleUpController(tripId: string | undefined) {
  const { t } = useTranslation();
  const shareText = useShareText();
  const today = useToday();
  const { currentPerson, getPerson } = usePeople();
  const ledgerName = useLedgerName(tripId);
  const ledgerPeople = useLedgerPeople(tripId);
  const balancesQuery = useBalancesQuery(tripId);
  const settlementsQuery = useSettlementsQuery(tripId);
  const upiSheet = useSheet<ResolvedPayment>();
  const recordSheet = useSheet<SettlementDraft>();

  const { balances = [], payments = [] } = balancesQuery.data ?? {};
  const plan = resolvePlan(payments, getPerson);
  const parties = plan.flatMap(({ payer, payee }) => [payer, payee]);
  const people = unionBy(ledgerPeople, parties, 'id');

  function openRecordSheet(payment: ResolvedPayment, origin: SettlementDraft['origin']): void {
    upiSheet.close();
    recordSheet.open({ id: randomUUID(), tripId, payment, origin });
  }

  function openUnplannedPayment(): void {
    const [payer, payee] = sortBy(people, (person) => !person.isCurrentUser);
    if (payer && payee) {
      const payment = { fromId: payer.id, toId: payee.id, amountPaise: 0 };
      openRecordSheet(resolvePayment(payment, getPerson), 'unplanned');
    }
  }

  return {
    ledgerName,
    balancesQuery,
    ownBalancePaise: getBalancePaise(balances, currentPerson.id),
    plan,
    /** Who can make or receive a payment. */
    people,
    guests: uniqBy(parties, 'id').filter((person) => person.status === 'guest'),
    settlementsQuery,
    settlements: flattenPages(settlementsQuery.data?.pages),
    upiSheet,
    recordSheet,
    markPaid: (payment: ResolvedPayment) => openRecordSheet(payment, 'plan'),
    askWhetherPaid: (payment: ResolvedPayment) => openRecordSheet(payment, 'paymentApp'),
    openUnplannedPayment,
    returnToUpiSheet(payment: ResolvedPayment): void {
      recordSheet.close();
      upiSheet.open(payment);
    },
    shareStatement: () => shareText(formatStatement(plan, ledgerName, today)),
    shareReminder: (payment: ResolvedPayment) => shareText(formatReminder(payment, ledgerName)),
    shareUpiIdRequest({ payee, amountPaise }: ResolvedPayment): void {
      const amount = formatMoney(amountPaise);
      shareText(t('settle.messages.upiIdRequest', { name: payee.shortName, amount, ledgerName }));
    },
  };
}

export type SettleUpController = ReturnType<typeof useSettleUpController>;
