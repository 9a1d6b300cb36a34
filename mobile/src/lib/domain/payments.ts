import sortBy from 'lodash/sortBy';

import type { Balance, Payment } from '@/api/generated';

import type { Person } from './people';

/** A planned or recorded payment, with people in place of participant ids. */
export interface ResolvedPayment {
  payer: Person;
  payee: Person;
  amountPaise: number;
  /** The part that the current user has in it. */
  role: PaymentRole;
}

const ROLE_ORDER = ['payer', 'payee', 'observer'] as const;

type PaymentRole = (typeof ROLE_ORDER)[number];
export type GetPerson = (participantId: string) => Person;

function getRole(payer: Person, payee: Person): PaymentRole {
  if (payer.isCurrentUser) {
    return 'payer';
  }
  return payee.isCurrentUser ? 'payee' : 'observer';
}

export function resolvePayment(payment: Payment, getPerson: GetPerson): ResolvedPayment {
  const payer = getPerson(payment.fromId);
  const payee = getPerson(payment.toId);
  return { payer, payee, amountPaise: payment.amountPaise, role: getRole(payer, payee) };
}

/** Returns what the current user pays, then what they receive, then the rest of `payments`. */
export function resolvePlan(payments: Payment[], getPerson: GetPerson): ResolvedPayment[] {
  const resolvedPayments = payments.map((payment) => resolvePayment(payment, getPerson));
  return sortBy(resolvedPayments, ({ role }) => ROLE_ORDER.indexOf(role));
}

export function getBalancePaise(balances: Balance[], participantId: string): number {
  return balances.find((balance) => balance.participantId === participantId)?.amountPaise ?? 0;
}
