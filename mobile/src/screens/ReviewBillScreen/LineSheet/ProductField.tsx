import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProductOptionList } from '@/components/Catalog/ProductOptionList';
import { useProductOptions } from '@/components/Catalog/useProductOptions';
import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { RowCard } from '@/components/Shared/Card';
import { EmptyState } from '@/components/Shared/EmptyState';
import { QueryBoundary } from '@/components/Shared/QueryBoundary';
import { Row } from '@/components/Shared/Row';
import { SearchField } from '@/components/Shared/SearchField';
import { Sheet } from '@/components/Shared/Sheet';
import { Skeleton, SkeletonRows } from '@/components/Shared/Skeleton';
import { MAX_BILL_LINE_NAME_LENGTH } from '@/lib/constants/limits';
import type { ProductOption } from '@/lib/domain/productOptions';
import { useSheet } from '@/lib/hooks/useSheet';

import { LineImage } from '../LineRow';
import type { LineFormValues } from './useLineForm';

const MAX_RESULT_COUNT = 20;

interface ProductSearchProps {
  initialText: string;
  /** An unmatched `initialText` rarely finds the product, so it starts selected for retyping. */
  isMatched: boolean;
  onSelect: (option: ProductOption) => void;
}

function ProductSearch({ initialText, isMatched, onSelect }: ProductSearchProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const { options, searchQuery } = useProductOptions(text, MAX_RESULT_COUNT);
  const skeleton = (
    <Skeleton>
      <SkeletonRows />
    </Skeleton>
  );

  return (
    <>
      <SearchField
        label={t('review.product.search')}
        placeholder={t('review.product.searchPlaceholder')}
        maxLength={MAX_BILL_LINE_NAME_LENGTH}
        autoFocus={!isMatched}
        selectTextOnFocus
        value={text}
        onChangeText={setText}
      />
      {options.length > 0 && <ProductOptionList options={options} onSelect={onSelect} />}
      {options.length === 0 && text.trim() !== '' && (
        <QueryBoundary query={searchQuery} skeleton={skeleton}>
          {() => (
            <EmptyState
              illustration="noResults"
              title={t('review.product.noResults')}
              hint={t('review.product.noResultsHint')}
            />
          )}
        </QueryBoundary>
      )}
    </>
  );
}

/** The line's matched product, which opens a search of the pantry and the catalog. */
export function ProductField({ onSelect }: { onSelect: (option: ProductOption | null) => void }) {
  const { t } = useTranslation();
  const { control } = useFormContext<LineFormValues>();
  const [name, product] = useWatch({ control, name: ['name', 'product'] });
  const sheet = useSheet();

  function selectOption(option: ProductOption | null): void {
    sheet.close();
    onSelect(option);
  }

  return (
    <>
      <RowCard tone={product ? 'neutral' : 'warning'}>
        <Row
          title={product?.name ?? t('review.product.none')}
          subtitle={product ? t('review.product.matched') : t('review.product.noneHint')}
          leading={<LineImage product={product} />}
          trailing={
            <AppText variant="control" color="accentText">
              {product ? t('review.product.change') : t('review.product.pick')}
            </AppText>
          }
          onPress={sheet.open}
        />
      </RowCard>
      <Sheet
        isFullHeight
        title={t('review.issues.product')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        footer={
          product && (
            <Button
              variant="neutral"
              label={t('review.product.clear')}
              onPress={() => selectOption(null)}
            />
          )
        }
      >
        <ProductSearch initialText={name} isMatched={product !== null} onSelect={selectOption} />
      </Sheet>
    </>
  );
}
