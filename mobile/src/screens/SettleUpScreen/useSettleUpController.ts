import { randomUUID } from 'expo-crypto';
import uniqBy from 'lodash/uniqBy';
import { useTranslation } from 'react-i18next';

import { useBalancesQuery } from '@/api/balances';
import { flattenPages } from '@/api/pagination';
import { useSettlementsQuery } from '@/api/settlements';
import { useLedgerName } from '@/components/Balances/useLedgerName';
import { useServices } from '@/context/ServicesContext';
import { useShowError } from '@/context/SnackbarContext';
import { type ResolvedPayment, resolvePlan } from '@/lib/domain/payments';
import { formatMoney } from '@/lib/format/money';
import { formatReminder, formatStatement } from '@/lib/format/payments';
import { usePeople } from '@/lib/hooks/usePeople';
import { useSheet } from '@/lib/hooks/useSheet';
import { useToday } from '@/lib/hooks/useToday';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import type { SettlementDraft } from './useSettlementForm';

export function useSettleUpController(tripId: string | undefined) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { shareText } = useServices();
  const showError = useShowError();
  const today = useToday();
  const { currentPerson, getPerson } = usePeople();
  const ledgerName = useLedgerName(tripId);
  const balancesQuery = useBalancesQuery(tripId);
  const settlementsQuery = useSettlementsQuery(tripId);
  const upiSheet = useSheet<ResolvedPayment>();
  const recordSheet = useSheet<SettlementDraft>();

  const { balances = [], payments = [] } = balancesQuery.data ?? {};
  const ownBalance = balances.find(({ participantId }) => participantId === currentPerson.id);
  const plan = resolvePlan(payments, getPerson);
  const parties = plan.flatMap(({ payer, payee }) => [payer, payee]);

  function shareMessage(message: string): void {
    shareText(message).catch(showError);
  }

  function openRecordSheet(payment: ResolvedPayment, isAfterUpi: boolean): void {
    upiSheet.close();
    recordSheet.open({ id: randomUUID(), tripId, payment, isAfterUpi });
  }

  return {
    ledgerName,
    balancesQuery,
    ownBalancePaise: ownBalance?.amountPaise ?? 0,
    plan,
    guests: uniqBy(parties, 'id').filter((person) => person.status === 'guest'),
    settlementsQuery,
    settlements: flattenPages(settlementsQuery.data?.pages),
    upiSheet,
    recordSheet,
    markPaid: (payment: ResolvedPayment) => openRecordSheet(payment, false),
    askWhetherPaid: (payment: ResolvedPayment) => openRecordSheet(payment, true),
    returnToUpiSheet(payment: ResolvedPayment): void {
      recordSheet.close();
      upiSheet.open(payment);
    },
    openSettings(): void {
      upiSheet.close();
      navigation.navigate('Settings');
    },
    shareStatement: () => shareMessage(formatStatement(plan, ledgerName, today)),
    shareReminder: (payment: ResolvedPayment) => shareMessage(formatReminder(payment, ledgerName)),
    shareUpiIdRequest({ payee, amountPaise }: ResolvedPayment): void {
      const amount = formatMoney(amountPaise);
      shareMessage(
        t('settle.messages.upiIdRequest', { name: payee.shortName, amount, ledgerName }),
      );
    },
  };
}

export type SettleUpController = ReturnType<typeof useSettleUpController>;
