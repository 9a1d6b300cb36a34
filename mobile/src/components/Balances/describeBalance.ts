import { t } from 'i18next';

import type { Person } from '@/lib/domain/people';

/** The words before a balance, such as "You owe" or "Meera is owed". */
export function describeBalance(
  amountPaise: number,
  { isCurrentUser, shortName }: Pick<Person, 'isCurrentUser' | 'shortName'>,
): string {
  const context = isCurrentUser ? 'you' : undefined;
  const direction = amountPaise > 0 ? 'isOwed' : 'owes';
  const status = amountPaise === 0 ? 'isSettled' : direction;
  return t(`expenses.balances.person.${status}`, { context, name: shortName });
}

export function describeOwnBalance(amountPaise: number): string {
  return describeBalance(amountPaise, { isCurrentUser: true, shortName: '' });
}
