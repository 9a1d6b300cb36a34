import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { Chip, ChipRow } from '@/components/Shared/Chip';
import { Figure } from '@/components/Shared/Hero';
import { Icon } from '@/components/Shared/Icon';
import { IconButton } from '@/components/Shared/IconButton';
import { SearchField } from '@/components/Shared/SearchField';
import { Inline } from '@/components/Shared/Stack';
import { Touchable } from '@/components/Shared/Touchable';
import { SyncBanner } from '@/components/Sync/SyncBanner';
import { CATEGORY_IMAGES } from '@/lib/constants/categories';
import { MAX_ITEM_NAME_LENGTH } from '@/lib/constants/limits';

import { RunningLowStrip } from './RunningLowStrip';
import { useStyles } from './styles';
import type { PantryController } from './usePantryController';

interface SectionProps {
  controller: PantryController;
}

function Summary({ controller }: SectionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { inStockCount, dueCheckCount } = controller;
  const lowCount = controller.lowItems.length;

  return (
    <View style={styles.summary}>
      <Figure
        value={String(inStockCount)}
        suffix={` ${t('pantry.itemsAtHome', { count: inStockCount })}`}
      />
      <Inline justify="center" gap="lg" style={[styles.wrappingRow, styles.summaryLinks]}>
        <Inline>
          <Icon name="ellipse" size={9} color={lowCount > 0 ? 'danger' : 'success'} />
          <AppText color="secondary">
            {lowCount > 0 ? t('pantry.low.summary', { lowCount }) : t('pantry.low.none')}
          </AppText>
        </Inline>
        <Touchable onPress={controller.openStockCheck} style={styles.stockCheckLink}>
          <AppText variant="control" color="accentText">
            {dueCheckCount > 0 ? t('stockCheck.dueLink', { dueCheckCount }) : t('stockCheck.title')}
          </AppText>
          <Icon name="chevron-forward" size={14} color="accentText" />
        </Touchable>
      </Inline>
    </View>
  );
}

function CategoryChips({ controller }: SectionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { categories, selectedCategory, selectCategory } = controller;

  return (
    <View role="radiogroup" aria-label={t('pantry.categoryFilter')} style={styles.chips}>
      <ChipRow>
        <Chip
          label={t('pantry.allCategories')}
          isSelected={selectedCategory === null}
          onPress={() => selectCategory(null)}
        />
        {categories.map((category) => (
          <Chip
            key={category}
            label={t(`common.categories.${category}`)}
            leading={
              <Image
                accessibilityLabel=""
                source={CATEGORY_IMAGES[category]}
                style={styles.chipImage}
              />
            }
            isSelected={category === selectedCategory}
            onPress={() => selectCategory(category)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

/** Everything above the category sections. A search leaves only its field. */
export function PantryOverview({ controller }: SectionProps) {
  const { t } = useTranslation();
  const isBrowsing = controller.searchQuery === '';
  const scanButton = (
    <IconButton
      variant="plain"
      icon="barcode-outline"
      label={t('pantry.search.barcode')}
      onPress={controller.openBarcodeScanner}
    />
  );

  return (
    <>
      <SyncBanner />
      {isBrowsing && <Summary controller={controller} />}
      <SearchField
        label={t('pantry.search.label')}
        placeholder={t('pantry.search.placeholder')}
        maxLength={MAX_ITEM_NAME_LENGTH}
        value={controller.searchText}
        onChangeText={controller.setSearchText}
        trailing={controller.searchText === '' ? scanButton : undefined}
      />
      {isBrowsing && <CategoryChips controller={controller} />}
      {isBrowsing && controller.isStripVisible && <RunningLowStrip items={controller.lowItems} />}
    </>
  );
}
