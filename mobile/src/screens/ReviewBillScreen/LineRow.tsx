import compact from 'lodash/compact';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { UnknownProductTile } from '@/components/Catalog/UnknownProductTile';
import type { CardPosition } from '@/components/Pantry/cardPositions';
import { AppText } from '@/components/Shared/AppText';
import { CardSegment } from '@/components/Shared/Card';
import { ProductImage } from '@/components/Shared/ProductImage';
import { Row } from '@/components/Shared/Row';
import { Checkbox } from '@/components/Shared/Toggle';
import type { BillLine, LineIssue } from '@/lib/domain/billLines';
import { formatMoney } from '@/lib/format/money';
import { formatQuantity } from '@/lib/format/quantity';
import { usePeople } from '@/lib/hooks/usePeople';
import { SPACING } from '@/lib/theme';

/** Where the text starts after a checkbox and an image. */
const STOCKED_DIVIDER_INSET = 112;

export interface LineRowData extends CardPosition {
  line: BillLine;
  issue: LineIssue | null;
}

interface LineRowProps extends LineRowData {
  canStock: boolean;
  isSplitByItem: boolean;
  onOpen: (line: BillLine) => void;
  onUpdate: (key: string, changes: Partial<BillLine>) => void;
}

export function LineImage({ product }: Pick<BillLine, 'product'>) {
  return product ? (
    <ProductImage imageUrl={product.imageUrl} category={product.category} />
  ) : (
    <UnknownProductTile icon="help" />
  );
}

export const LineRow = memo(function LineRow({
  line,
  issue,
  canStock,
  isSplitByItem,
  onOpen,
  onUpdate,
  ...segmentProps
}: LineRowProps) {
  const { t } = useTranslation();
  const { getPerson } = usePeople();
  const isStocked = canStock && line.addToPantry;
  const details = compact([
    formatQuantity(line.quantity, line.unit),
    isSplitByItem && line.participantIds.map((id) => getPerson(id).label).join(', '),
    isStocked && line.isAlreadyAdded && t('review.line.alreadyAdded'),
  ]);

  return (
    <CardSegment
      tone={issue ? 'warning' : 'neutral'}
      dividerInset={canStock ? STOCKED_DIVIDER_INSET : SPACING.lg}
      {...segmentProps}
    >
      <Row
        title={line.name}
        subtitle={
          <>
            {details.join(' · ')}
            {issue && ' · '}
            {issue && (
              <AppText variant="detail" color={issue === 'rejected' ? 'danger' : 'warning'}>
                {issue === 'rejected' ? line.errorMessage : t(`review.issues.${issue}`)}
              </AppText>
            )}
          </>
        }
        leadingControl={
          canStock && (
            <Checkbox
              label={t('review.line.addNamedToPantry', { name: line.name })}
              isChecked={line.addToPantry}
              onChange={(addToPantry) => onUpdate(line.key, { addToPantry })}
            />
          )
        }
        leading={canStock && <LineImage product={line.product} />}
        trailing={
          <AppText variant="amount" color={issue === 'price' ? 'warning' : 'text'}>
            {formatMoney(line.pricePaise)}
          </AppText>
        }
        onPress={() => onOpen(line)}
      />
    </CardSegment>
  );
});
