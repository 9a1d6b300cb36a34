import { useTranslation } from 'react-i18next';

import type { PantryItem } from '@/api/generated';
import { Badge } from '@/components/Shared/Badge';
import { getDaysLeft, getDaysLeftTone } from '@/lib/domain/forecast';

import { describeDaysLeft } from './describeStock';

export function StockBadge({ item, isVerbose = false }: { item: PantryItem; isVerbose?: boolean }) {
  const { t } = useTranslation();
  const daysLeft = getDaysLeft(item);

  if (item.quantity === 0) {
    return <Badge tone="danger" label={t('pantry.stock.finished')} />;
  }
  if (daysLeft === null) {
    return <Badge isDashed label={t('pantry.stock.learning')} />;
  }
  const duration = describeDaysLeft(daysLeft);
  return (
    <Badge
      tone={getDaysLeftTone(daysLeft)}
      label={isVerbose ? t('pantry.stock.left', { amount: duration }) : duration}
    />
  );
}
