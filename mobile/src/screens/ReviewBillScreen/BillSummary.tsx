import { useTranslation } from 'react-i18next';

import { FormAmountInput } from '@/components/Expenses/AmountInput';
import { Badge } from '@/components/Shared/Badge';
import { Banner } from '@/components/Shared/Banner';
import { Stack } from '@/components/Shared/Stack';
import { getUnexplainedPaise } from '@/lib/domain/billLines';
import { formatMoney } from '@/lib/format/money';

import { BillFacts } from './BillFacts';
import type { ReviewSectionProps } from './useReviewBillController';

function Reconciliation({ unexplainedPaise }: { unexplainedPaise: number }) {
  const { t } = useTranslation();
  const amount = formatMoney(Math.abs(unexplainedPaise));

  return unexplainedPaise === 0 ? (
    <Stack align="center">
      <Badge tone="success" icon="checkmark" label={t('review.reconciliation.equal')} />
    </Stack>
  ) : (
    <Banner
      tone="warning"
      title={t(`review.reconciliation.${unexplainedPaise > 0 ? 'under' : 'over'}`, { amount })}
      message={t('review.reconciliation.hint')}
    />
  );
}

export function BillSummary({ controller }: ReviewSectionProps) {
  const { t } = useTranslation();
  const { form, bill, lines, totalPaise, tripName } = controller;

  return (
    <Stack>
      <FormAmountInput
        control={form.control}
        name="amountPaise"
        label={tripName ? t('review.tripTotal', { tripName }) : t('review.total')}
      />
      {lines.length > 0 && (
        <Reconciliation unexplainedPaise={getUnexplainedPaise(totalPaise, lines, bill)} />
      )}
      <BillFacts controller={controller} />
    </Stack>
  );
}
