import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PantryItem } from '@/api/generated';
import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { RowCard } from '@/components/Shared/Card';
import { MenuRow } from '@/components/Shared/MenuRow';
import { ProductImage } from '@/components/Shared/ProductImage';
import { Sheet } from '@/components/Shared/Sheet';
import { Columns } from '@/components/Shared/Stack';
import { formatQuantity } from '@/lib/format/quantity';
import { useSheet } from '@/lib/hooks/useSheet';
import { SPACING } from '@/lib/theme';

import { SwitchRow } from './SwitchRow';

export interface OldStockEntry {
  item: PantryItem;
  /** The recorded stock before the purchase, in the unit of `item`. */
  quantity: number;
  isFinished?: boolean;
}

interface OldStockCardProps {
  entries: OldStockEntry[];
  onConfirm: (finishedItemIds: string[]) => void;
}

/** Asks once about every bought item that still has recorded stock. */
export function OldStockCard({ entries, onConfirm }: OldStockCardProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const count = entries.length;
  const finishedIds = entries.filter((entry) => entry.isFinished).map(({ item }) => item.id);
  const isAllSelected = selectedIds.length === count;

  function openSheet(): void {
    setSelectedIds(finishedIds);
    sheet.open();
  }

  function confirmItems(itemIds: string[]): void {
    sheet.close();
    onConfirm(itemIds);
  }

  const footer = (
    <Columns>
      <Button
        variant="neutral"
        label={t(isAllSelected ? 'pantry.oldStock.keepAll' : 'pantry.oldStock.markAll')}
        onPress={() => confirmItems(isAllSelected ? [] : entries.map(({ item }) => item.id))}
      />
      <Button label={t('common.done')} onPress={() => confirmItems(selectedIds)} />
    </Columns>
  );

  return (
    <>
      {count > 0 && (
        <RowCard style={styles.card}>
          <MenuRow
            icon="file-tray-stacked-outline"
            title={t('pantry.oldStock.title')}
            subtitle={
              finishedIds.length > 0
                ? t('pantry.oldStock.finishedCount', {
                    finishedCount: finishedIds.length,
                    totalCount: count,
                  })
                : t('pantry.oldStock.summary', { count })
            }
            onPress={openSheet}
          />
        </RowCard>
      )}
      <Sheet
        title={t('pantry.oldStock.title')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        footer={footer}
      >
        <AppText color="secondary">{t('pantry.oldStock.hint')}</AppText>
        <View>
          {entries.map(({ item, quantity }) => (
            <SwitchRow
              key={item.id}
              title={item.name}
              subtitle={t('pantry.oldStock.onRecord', {
                quantity: formatQuantity(quantity, item.unit),
              })}
              leading={<ProductImage imageUrl={item.imageUrl} category={item.category} />}
              isChecked={selectedIds.includes(item.id)}
              onChange={() => setSelectedIds(xor(selectedIds, [item.id]))}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACING.md } });
