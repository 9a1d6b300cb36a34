import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Shared/Card';
import { ProductImage } from '@/components/Shared/ProductImage';
import { Row } from '@/components/Shared/Row';
import { getOptionKey, type ProductOption } from '@/lib/domain/productOptions';

interface ProductOptionListProps {
  options: ProductOption[];
  onSelect: (option: ProductOption) => void;
}

export function ProductOptionList({ options, onSelect }: ProductOptionListProps) {
  const { t } = useTranslation();

  return (
    <RowCard>
      {options.map((option) => (
        <Row
          key={getOptionKey(option)}
          title={option.name}
          subtitle={option.itemId ? t('items.inPantry') : t(`common.categories.${option.category}`)}
          leading={<ProductImage imageUrl={option.imageUrl} category={option.category} size={40} />}
          onPress={() => onSelect(option)}
        />
      ))}
    </RowCard>
  );
}
