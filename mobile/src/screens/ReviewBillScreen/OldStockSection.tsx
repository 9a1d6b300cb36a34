import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { RowCard } from '@/components/Shared/Card';
import { IconTile } from '@/components/Shared/IconTile';
import { Row } from '@/components/Shared/Row';
import { Sheet } from '@/components/Shared/Sheet';
import { Columns } from '@/components/Shared/Stack';
import { findOldStock } from '@/lib/domain/billLines';
import { formatQuantity } from '@/lib/format/quantity';
import { useSheet } from '@/lib/hooks/useSheet';

import { LineImage } from './LineRow';
import { useStyles } from './styles';
import { SwitchRow } from './SwitchRow';
import type { ReviewSectionProps } from './useReviewBillController';

/** Asks once about every bought item that still has recorded stock. */
export function OldStockSection({ controller }: ReviewSectionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useSheet();
  const { lines, itemById, updateLine } = controller;
  const entries = lines.flatMap((line) => {
    const oldStock = findOldStock(line, itemById);
    return oldStock ? [{ line, quantity: formatQuantity(oldStock.quantity, oldStock.unit) }] : [];
  });
  const count = entries.length;
  const finishedCount = entries.filter(({ line }) => line.isOldStockFinished).length;

  function markAllFinished(): void {
    entries.forEach(({ line }) => updateLine(line.key, { isOldStockFinished: true }));
    sheet.close();
  }

  if (count === 0) {
    return null;
  }
  return (
    <>
      <RowCard style={styles.oldStockCard}>
        <Row
          hasChevron
          title={t('review.oldStock.title')}
          subtitle={
            finishedCount > 0
              ? t('review.oldStock.finishedCount', { finishedCount, totalCount: count })
              : t('review.oldStock.summary', { count })
          }
          leading={<IconTile icon="file-tray-stacked-outline" />}
          onPress={sheet.open}
        />
      </RowCard>
      <Sheet
        title={t('review.oldStock.title')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        footer={
          <Columns>
            <Button
              variant="neutral"
              label={t('review.oldStock.markAll')}
              onPress={markAllFinished}
            />
            <Button label={t('common.done')} onPress={sheet.close} />
          </Columns>
        }
      >
        <AppText color="secondary">{t('review.oldStock.hint')}</AppText>
        {entries.map(({ line, quantity }) => (
          <SwitchRow
            key={line.key}
            title={line.name}
            subtitle={t('review.oldStock.onRecord', { quantity })}
            leading={<LineImage product={line.product} />}
            isChecked={line.isOldStockFinished}
            onChange={(isOldStockFinished) => updateLine(line.key, { isOldStockFinished })}
          />
        ))}
      </Sheet>
    </>
  );
}
