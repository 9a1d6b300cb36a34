import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BillTotals } from '@/components/Expenses/BillTotals';
import { CaptionedAmount } from '@/components/Expenses/CaptionedAmount';
import { RowCard } from '@/components/Shared/Card';
import { ProductImage } from '@/components/Shared/ProductImage';
import { Row } from '@/components/Shared/Row';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { TextLink } from '@/components/Shared/TextLink';
import type { ExpenseContent } from '@/lib/domain/pendingExpenses';
import { formatQuantity } from '@/lib/format/quantity';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { useReplica } from '@/sync/hooks';

const INITIAL_LINE_COUNT = 10;
const LINE_COUNT_INCREMENT = 60;

export function LinesSection({ expense: { lines, amountPaise } }: { expense: ExpenseContent }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const pantryItems = useReplica((replica) => replica.pantryItems);
  const [visibleCount, setVisibleCount] = useState(INITIAL_LINE_COUNT);
  const nextCount = Math.min(lines.length - visibleCount, LINE_COUNT_INCREMENT);

  return (
    <>
      <SectionHeader title={t('expenses.fields.lines')} detail={lines.length} />
      <RowCard>
        {lines.slice(0, visibleCount).map((line, index) => {
          const item = line.itemId ? pantryItems[line.itemId] : undefined;
          return (
            <Row
              key={index}
              title={line.name}
              subtitle={formatQuantity(line.quantity, line.unit)}
              leading={
                <ProductImage imageUrl={item?.imageUrl} category={item?.category} size={40} />
              }
              trailing={<CaptionedAmount amountPaise={line.pricePaise} />}
              onPress={item && (() => navigation.navigate('ItemDetail', { itemId: item.id }))}
            />
          );
        })}
        {nextCount > 0 && (
          <TextLink
            label={t('expenses.showMore', { hiddenCount: nextCount })}
            onPress={() => setVisibleCount(visibleCount + nextCount)}
          />
        )}
      </RowCard>
      <BillTotals lines={lines} totalPaise={amountPaise} />
    </>
  );
}
