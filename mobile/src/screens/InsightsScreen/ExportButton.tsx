import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Shared/Card';
import { Footnote } from '@/components/Shared/Footnote';
import { IconButton } from '@/components/Shared/IconButton';
import { MenuRow } from '@/components/Shared/MenuRow';
import { Sheet } from '@/components/Shared/Sheet';
import { formatMonth } from '@/lib/format/date';
import { useExportExpenses } from '@/lib/hooks/useExportExpenses';
import { useSheet } from '@/lib/hooks/useSheet';

export function ExportButton({ month }: { month: string }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { mutate: exportExpenses, isPending, variables } = useExportExpenses();
  const periods = [
    { month, icon: 'calendar-clear-outline', title: formatMonth(month) },
    { month: undefined, icon: 'albums-outline', title: t('insights.export.allMonths') },
  ] as const;

  return (
    <>
      <IconButton icon="download-outline" label={t('insights.export.title')} onPress={sheet.open} />
      <Sheet title={t('insights.export.title')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <RowCard>
          {periods.map((period) => (
            <MenuRow
              key={period.title}
              icon={period.icon}
              title={period.title}
              isBusy={isPending && variables?.month === period.month}
              onPress={() => exportExpenses({ month: period.month }, { onSettled: sheet.close })}
            />
          ))}
        </RowCard>
        <Footnote text={t('insights.export.hint')} />
      </Sheet>
    </>
  );
}
