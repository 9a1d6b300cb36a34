import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Shared/Card';
import { IconButton } from '@/components/Shared/IconButton';
import { MenuRow } from '@/components/Shared/MenuRow';
import { Sheet } from '@/components/Shared/Sheet';
import { useSheet } from '@/lib/hooks/useSheet';
import { useStackNavigation } from '@/navigation/useStackNavigation';

/** The header's "+", which adds an expense to the trip `tripId` or to the household. */
export function AddExpenseButton({ tripId }: { tripId?: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const sheet = useSheet();

  function openScreen(name: 'ScanBill' | 'ExpenseForm'): void {
    sheet.close();
    navigation.navigate(name, { tripId });
  }

  return (
    <>
      <IconButton
        variant="accent"
        icon="add"
        label={t('expenses.add.title')}
        onPress={sheet.open}
      />
      <Sheet title={t('expenses.add.title')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <RowCard>
          <MenuRow
            title={t('expenses.add.scan')}
            subtitle={t('expenses.add.scanHint')}
            icon="camera-outline"
            onPress={() => openScreen('ScanBill')}
          />
          <MenuRow
            title={t('expenses.add.manual')}
            subtitle={t('expenses.add.manualHint')}
            icon="create-outline"
            onPress={() => openScreen('ExpenseForm')}
          />
        </RowCard>
      </Sheet>
    </>
  );
}
