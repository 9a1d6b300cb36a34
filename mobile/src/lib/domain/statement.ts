import sumBy from 'lodash/sumBy';

import type { Ledger } from '@/api/balances';

import { getBalancePaise, type GetPerson, type ResolvedPayment, resolvePlan } from './payments';

export interface StatementSection {
  tripId: string | undefined;
  ledgerName: string;
  /** Positive when the person is owed. */
  balancePaise: number;
  /** The planned payments that the person makes or receives. */
  payments: ResolvedPayment[];
}

/** One person's open balances, in the household and on trips. */
export interface Statement {
  sections: StatementSection[];
  netPaise: number;
}

interface NameResolvers {
  getPerson: GetPerson;
  getLedgerName: (tripId: string | undefined) => string;
}

export function buildStatement(
  participantId: string,
  ledgers: Ledger[],
  { getPerson, getLedgerName }: NameResolvers,
): Statement {
  const sections = ledgers
    .map(({ tripId, balances, payments }) => ({
      tripId,
      ledgerName: getLedgerName(tripId),
      balancePaise: getBalancePaise(balances, participantId),
      payments: resolvePlan(
        payments.filter(({ fromId, toId }) => [fromId, toId].includes(participantId)),
        getPerson,
      ),
    }))
    .filter((section) => section.balancePaise !== 0);
  return { sections, netPaise: sumBy(sections, 'balancePaise') };
}
