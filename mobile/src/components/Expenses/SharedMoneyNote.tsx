import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Shared/Card';
import { IconTile } from '@/components/Shared/IconTile';
import { Row } from '@/components/Shared/Row';

/** Replaces the split of an expense that is paid from the household's shared money. */
export function SharedMoneyNote() {
  const { t } = useTranslation();

  return (
    <RowCard>
      <Row
        leading={<IconTile icon="wallet-outline" />}
        title={t('expenses.sharedMoney.title')}
        subtitle={t('expenses.sharedMoney.message')}
      />
    </RowCard>
  );
}
