import { useTranslation } from 'react-i18next';

import type { CartLine } from '@/api/generated';
import { AppText } from '@/components/Shared/AppText';
import { Badge } from '@/components/Shared/Badge';
import { Banner } from '@/components/Shared/Banner';
import { Button } from '@/components/Shared/Button';
import { RowCard } from '@/components/Shared/Card';
import { Chip, ChipRow } from '@/components/Shared/Chip';
import { Icon } from '@/components/Shared/Icon';
import { ProductImage } from '@/components/Shared/ProductImage';
import { ProgressBar } from '@/components/Shared/ProgressBar';
import { Row } from '@/components/Shared/Row';
import { Sheet } from '@/components/Shared/Sheet';
import { Inline, Stack } from '@/components/Shared/Stack';
import { STORES } from '@/lib/domain/stores';
import { formatQuantity } from '@/lib/format/quantity';
import { STORE_COLORS } from '@/lib/theme';

import { useStyles } from './styles';
import { useOrderSteps } from './useOrderSteps';

const VISIBLE_LINE_COUNT = 4;

interface OrderSheetProps {
  lines: CartLine[];
  isOpen: boolean;
  onClose: () => void;
}

/** Returns the lines around `nextLine`, so that it stays in view in a long list. */
function selectVisibleLines(lines: CartLine[], nextLine: CartLine | undefined): CartLine[] {
  const previousIndex = nextLine ? lines.indexOf(nextLine) - 1 : lines.length;
  const startIndex = Math.max(0, Math.min(previousIndex, lines.length - VISIBLE_LINE_COUNT));
  return lines.slice(startIndex, startIndex + VISIBLE_LINE_COUNT);
}

export function OrderSheet({ lines, isOpen, onClose }: OrderSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { store, nextLine, openedCount, ...steps } = useOrderSteps(lines);

  function renderStatus(line: CartLine) {
    if (steps.isOpened(line)) {
      return <Badge tone="success" icon="checkmark" label={t('cart.order.opened')} />;
    }
    return line === nextLine ? (
      <Badge tone="accent" label={t('cart.order.next')} />
    ) : (
      <Icon name="open-outline" color="secondary" />
    );
  }

  const footer = (
    <>
      {steps.errorMessage ? <Banner tone="danger" title={steps.errorMessage} /> : null}
      {nextLine ? (
        <Button
          icon="open-outline"
          label={t('cart.order.find', { name: nextLine.name, store })}
          onPress={() => steps.openLine(nextLine)}
        />
      ) : (
        <Button label={t('common.done')} onPress={onClose} />
      )}
      <Button
        variant="text"
        icon={steps.isCopied ? 'checkmark' : undefined}
        label={t(steps.isCopied ? 'cart.order.copied' : 'cart.order.copy')}
        onPress={steps.copyList}
      />
    </>
  );

  return (
    <Sheet
      title={t('cart.order.button')}
      isOpen={isOpen}
      onClose={onClose}
      onClosed={steps.handleClosed}
      footer={footer}
    >
      <ChipRow>
        {STORES.map((storeName) => (
          <Chip
            key={storeName}
            label={storeName}
            leading={<Icon name="ellipse" size={9} hexColor={STORE_COLORS[storeName]} />}
            isSelected={storeName === store}
            onPress={() => steps.selectStore(storeName)}
          />
        ))}
      </ChipRow>
      <Stack gap="sm">
        <Inline justify="space-between" style={styles.orderProgress}>
          <AppText variant="control">
            {nextLine
              ? t('cart.order.progress', { position: openedCount + 1, lineCount: lines.length })
              : t('cart.order.complete')}
          </AppText>
          <AppText variant="detail" color="secondary">
            {t(nextLine ? 'cart.order.hint' : 'cart.order.completeHint')}
          </AppText>
        </Inline>
        <ProgressBar fraction={nextLine ? (openedCount + 1) / lines.length : 1} />
      </Stack>
      <RowCard dividerInset={76}>
        {selectVisibleLines(lines, nextLine).map((line) => (
          <Row
            key={line.id}
            title={line.name}
            subtitle={formatQuantity(line.quantity, line.unit)}
            leading={<ProductImage imageUrl={line.imageUrl} category={line.category} />}
            trailing={renderStatus(line)}
            onPress={() => steps.openLine(line)}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
