import { useTranslation } from 'react-i18next';

import { PendingMark } from '@/components/Pantry/PendingMark';
import { StockBadge } from '@/components/Pantry/StockBadge';
import { AppText } from '@/components/Shared/AppText';
import { Figure } from '@/components/Shared/Hero';
import { ProductImage } from '@/components/Shared/ProductImage';
import { Inline, Stack } from '@/components/Shared/Stack';
import { formatQuantity } from '@/lib/format/quantity';
import { SPACING } from '@/lib/theme';
import type { ReplicaItem } from '@/sync/replica';

import { useStyles } from './styles';

/** The header truncates a longer name on a small phone. */
const MAX_HEADER_NAME_LENGTH = 24;
const IMAGE_SIZE = 136;
const RESERVED_WIDTH = IMAGE_SIZE + SPACING.xl + 2 * SPACING.xl;

export function ItemSummary({ item }: { item: ReplicaItem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [numberText = '', unitText] = formatQuantity(item.quantity, item.unit).split(' ');
  const categoryName = t(`common.categories.${item.category}`);

  return (
    <Inline gap="xl" style={styles.summary}>
      <ProductImage imageUrl={item.imageUrl} category={item.category} size={IMAGE_SIZE} />
      <Stack gap="xs" align="flex-start" style={styles.flexible}>
        {item.name.length > MAX_HEADER_NAME_LENGTH && (
          <AppText variant="rowTitle">{item.name}</AppText>
        )}
        <AppText color="secondary">
          {item.brand ? `${item.brand} · ${categoryName}` : categoryName}
        </AppText>
        <Figure value={numberText} suffix={` ${unitText}`} reservedWidth={RESERVED_WIDTH} />
        <Inline>
          <StockBadge isVerbose item={item} />
          {item.isPending && <PendingMark />}
        </Inline>
      </Stack>
    </Inline>
  );
}
