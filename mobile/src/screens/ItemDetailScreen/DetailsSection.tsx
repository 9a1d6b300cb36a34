import { useTranslation } from 'react-i18next';

import type { PantryItem } from '@/api/generated';
import { describeBestBefore } from '@/components/Pantry/describeStock';
import { NotedText } from '@/components/Pantry/NotedText';
import { RowCard } from '@/components/Shared/Card';
import { MenuRow } from '@/components/Shared/MenuRow';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { formatDate } from '@/lib/format/date';
import { formatQuantity } from '@/lib/format/quantity';

interface DetailsSectionProps {
  item: PantryItem;
  today: string;
  onEdit: () => void;
}

export function DetailsSection({ item, today, onEdit }: DetailsSectionProps) {
  const { t } = useTranslation();
  const bestBeforeText = item.bestBeforeDate
    ? formatDate(item.bestBeforeDate)
    : t('items.fields.noDate');

  return (
    <>
      <SectionHeader title={t('itemDetail.details.title')} />
      <RowCard>
        <MenuRow
          icon="trending-down-outline"
          title={t('items.fields.lowThreshold')}
          subtitle={
            item.lowThreshold > 0
              ? formatQuantity(item.lowThreshold, item.unit)
              : t('itemDetail.details.noThreshold')
          }
          onPress={onEdit}
        />
        <MenuRow
          icon="calendar-clear-outline"
          title={t('items.fields.bestBefore')}
          subtitle={<NotedText text={bestBeforeText} note={describeBestBefore(item, today)} />}
          onPress={onEdit}
        />
        {/* Without a daily rate, ForecastCard shows the interval. */}
        {item.dailyRate !== null && item.purchaseIntervalDays !== null && (
          <MenuRow
            icon="repeat-outline"
            title={t('itemDetail.details.interval')}
            subtitle={t('itemDetail.forecast.interval', { count: item.purchaseIntervalDays })}
          />
        )}
      </RowCard>
    </>
  );
}
