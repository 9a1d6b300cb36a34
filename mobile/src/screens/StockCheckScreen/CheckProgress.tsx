import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PantryItem } from '@/api/generated';
import { AppText } from '@/components/Shared/AppText';
import { Figure } from '@/components/Shared/Hero';
import { Icon } from '@/components/Shared/Icon';
import { ProductImage } from '@/components/Shared/ProductImage';
import { Inline } from '@/components/Shared/Stack';

import { useStyles } from './styles';

interface CheckProgressProps {
  items: PantryItem[];
  currentItem: PantryItem;
  countedItemIds: string[];
}

export function CheckProgress({ items, currentItem, countedItemIds }: CheckProgressProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderThumbnail(item: PantryItem) {
    const isCurrent = item === currentItem;
    const isCounted = countedItemIds.includes(item.id);
    return (
      <View
        key={item.id}
        style={[
          styles.thumbnail,
          isCurrent && styles.currentThumbnail,
          !isCurrent && !isCounted && styles.uncountedThumbnail,
        ]}
      >
        <ProductImage imageUrl={item.imageUrl} category={item.category} size={44} />
        {isCounted && (
          <View style={styles.countedMark}>
            <Icon name="checkmark" size={13} color="background" />
          </View>
        )}
      </View>
    );
  }

  return (
    <>
      <Figure
        value={String(items.indexOf(currentItem) + 1)}
        suffix={` ${t('stockCheck.progressSuffix', { itemCount: items.length })}`}
      />
      <AppText color="secondary" align="center">
        {t('stockCheck.hint')}
      </AppText>
      <Inline aria-hidden justify="center" gap="xs" style={styles.thumbnails}>
        {items.map(renderThumbnail)}
      </Inline>
    </>
  );
}
