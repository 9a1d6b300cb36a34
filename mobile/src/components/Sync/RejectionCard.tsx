import { useTranslation } from 'react-i18next';

import type { CreateExpenseRequest } from '@/api/generated';
import { Card } from '@/components/Shared/Card';
import { FieldError } from '@/components/Shared/Field';
import { Inline } from '@/components/Shared/Stack';
import { TextLink } from '@/components/Shared/TextLink';
import { useEnqueueOperations, useSyncEngine } from '@/sync/hooks';
import type { Rejection } from '@/sync/outbox';

import { OperationRow } from './OperationRow';

interface RejectionCardProps {
  rejection: Rejection;
  onEditExpense: (operationId: string) => void;
}

export function RejectionCard({ rejection: { entry, error }, onEditExpense }: RejectionCardProps) {
  const { t } = useTranslation();
  const { discardRejection } = useSyncEngine();
  const enqueueOperations = useEnqueueOperations();

  async function resendDuplicate(expense: CreateExpenseRequest): Promise<void> {
    if (
      await enqueueOperations({
        type: 'create_expense',
        payload: { ...expense, allowDuplicate: true },
      })
    ) {
      await discardRejection(entry.id);
    }
  }

  return (
    <Card>
      <OperationRow isRejected entry={entry} />
      <FieldError message={error?.message} />
      <Inline justify="flex-end" gap="lg">
        <TextLink
          color="danger"
          label={t('sync.discard')}
          onPress={() => discardRejection(entry.id)}
        />
        {entry.type === 'create_expense' && (
          <TextLink label={t('sync.edit')} onPress={() => onEditExpense(entry.id)} />
        )}
        {entry.type === 'create_expense' && error?.code === 'duplicate_bill' && (
          <TextLink label={t('sync.saveAnyway')} onPress={() => resendDuplicate(entry.payload)} />
        )}
      </Inline>
    </Card>
  );
}
