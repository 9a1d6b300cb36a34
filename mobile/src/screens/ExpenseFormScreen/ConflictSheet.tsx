import differenceBy from 'lodash/differenceBy';
import { useTranslation } from 'react-i18next';

import type { Expense } from '@/api/generated';
import { HistoryRow } from '@/components/Expenses/History/HistoryRow';
import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { RowCard } from '@/components/Shared/Card';
import { Sheet } from '@/components/Shared/Sheet';
import type { SheetState } from '@/lib/hooks/useSheet';

interface ConflictSheetProps {
  /** Its value is the expense as someone else has saved it. */
  sheet: SheetState<Expense>;
  /** The expense that the form opened with. */
  original: Expense;
  onReload: () => void;
  onOverwrite: (version: number) => void;
}

export function ConflictSheet({ sheet, original, onReload, onOverwrite }: ConflictSheetProps) {
  const { t } = useTranslation();
  const latest = sheet.value;
  if (!latest) {
    return null;
  }

  const footer = (
    <>
      <Button label={t('expenses.conflict.reload')} onPress={onReload} />
      <Button
        variant="neutral"
        label={t('expenses.conflict.overwrite')}
        onPress={() => onOverwrite(latest.version)}
      />
    </>
  );
  return (
    <Sheet
      title={t('expenses.conflict.title')}
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      footer={footer}
    >
      <AppText color="secondary">{t('expenses.conflict.message')}</AppText>
      <RowCard>
        {differenceBy(latest.history, original.history, 'at').map((entry) => (
          <HistoryRow key={entry.at} entry={entry} />
        ))}
      </RowCard>
    </Sheet>
  );
}
