import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardPosition } from '@/components/Pantry/cardPositions';
import { describeWarning } from '@/components/Pantry/describeStock';
import { NotedText } from '@/components/Pantry/NotedText';
import { PendingMark } from '@/components/Pantry/PendingMark';
import { StockBadge } from '@/components/Pantry/StockBadge';
import { useChangeStock } from '@/components/Pantry/useChangeStock';
import { CardSegment } from '@/components/Shared/Card';
import { IconButton } from '@/components/Shared/IconButton';
import { ProductImage } from '@/components/Shared/ProductImage';
import { Row } from '@/components/Shared/Row';
import { getUseStep } from '@/lib/domain/stockAmounts';
import { formatQuantity } from '@/lib/format/quantity';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import type { ReplicaItem } from '@/sync/replica';

const DIVIDER_INSET = 76;

interface ItemRowProps extends CardPosition {
  item: ReplicaItem;
  today: string;
}

export const ItemRow = memo(function ItemRow({ item, today, isFirst, isLast }: ItemRowProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const changeStock = useChangeStock();
  const warning = describeWarning(item, today);
  const step = Math.min(getUseStep(item), item.quantity);

  return (
    <CardSegment isFirst={isFirst} isLast={isLast} dividerInset={DIVIDER_INSET}>
      <Row
        title={item.name}
        subtitle={<NotedText text={formatQuantity(item.quantity, item.unit)} note={warning} />}
        subtitleIcon={item.isPending && <PendingMark />}
        leading={<ProductImage imageUrl={item.imageUrl} category={item.category} />}
        trailing={<StockBadge item={item} />}
        trailingControl={
          <IconButton
            icon="remove"
            label={t('pantry.use', { name: item.name, amount: formatQuantity(step, item.unit) })}
            isDisabled={item.quantity === 0}
            onPress={() => changeStock(item, -step)}
          />
        }
        onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      />
    </CardSegment>
  );
});
