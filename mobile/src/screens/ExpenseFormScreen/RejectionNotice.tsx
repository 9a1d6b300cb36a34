import { useTranslation } from 'react-i18next';

import type { CreateExpenseRequest } from '@/api/generated';
import { useTrip } from '@/components/Expenses/ledgerHooks';
import { Banner } from '@/components/Shared/Banner';
import { Row } from '@/components/Shared/Row';
import { Stack } from '@/components/Shared/Stack';
import { Switch } from '@/components/Shared/Toggle';

interface RejectionNoticeProps {
  expense: CreateExpenseRequest;
  reason: string | undefined;
  addsToPantry: boolean;
  onChangeAddsToPantry: (addsToPantry: boolean) => void;
}

/** Why the server rejected a queued expense. The switch saves a bill whose stock was the cause. */
export function RejectionNotice({
  expense,
  reason,
  addsToPantry,
  onChangeAddsToPantry,
}: RejectionNoticeProps) {
  const { t } = useTranslation();
  const trip = useTrip(expense.tripId);
  const isTripDeleted = Boolean(expense.tripId) && !trip;
  const stockedLineCount = expense.lines?.filter((line) => line.addToPantry).length ?? 0;
  const switchLabel = t('expenses.rejected.addToPantry', { count: stockedLineCount });

  return (
    <Stack gap="xs">
      <Banner
        tone="warning"
        title={t('expenses.rejected.title')}
        message={isTripDeleted ? t('expenses.rejected.tripDeleted') : reason}
      />
      {stockedLineCount > 0 && (
        <Row
          isFlush
          title={switchLabel}
          trailingControl={
            <Switch label={switchLabel} isChecked={addsToPantry} onChange={onChangeAddsToPantry} />
          }
        />
      )}
    </Stack>
  );
}
