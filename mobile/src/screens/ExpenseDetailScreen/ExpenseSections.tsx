import type { ExpenseContent } from '@/lib/domain/pendingExpenses';

import { ExpenseSummary } from './ExpenseSummary';
import { LinesSection } from './LinesSection';
import { SharesSection } from './SharesSection';

export function ExpenseSections({ expense }: { expense: ExpenseContent }) {
  return (
    <>
      <ExpenseSummary expense={expense} />
      <SharesSection expense={expense} />
      {expense.lines.length > 0 && <LinesSection expense={expense} />}
    </>
  );
}
