import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RecipeDeduction } from '@/api/generated';
import { AppText } from '@/components/Shared/AppText';
import { AppTextInput } from '@/components/Shared/AppTextInput';
import { FieldError } from '@/components/Shared/Field';
import { ProductImage } from '@/components/Shared/ProductImage';
import { Row } from '@/components/Shared/Row';
import { Inline } from '@/components/Shared/Stack';
import { Checkbox } from '@/components/Shared/Toggle';
import { getBaseUnit } from '@/lib/domain/quantity';
import { formatQuantity } from '@/lib/format/quantity';
import { CHROME_MAX_FONT_SCALE } from '@/lib/theme';
import { useReplica } from '@/sync/hooks';

import { useStyles } from './styles';
import type { CookControl } from './useCookForm';

interface DeductionRowProps {
  control: CookControl;
  deduction: RecipeDeduction;
  index: number;
}

export function DeductionRow({ control, deduction, index }: DeductionRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { itemId, name, unit, availableQuantity } = deduction;
  const imageUrl = useReplica((replica) => replica.pantryItems[itemId]?.imageUrl ?? null);
  const { field: inclusion } = useController({ control, name: `uses.${index}.isIncluded` });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: `uses.${index}.quantity` });
  const isIncluded = inclusion.value;

  const amountField = (
    <Inline gap="xs" style={[styles.amountField, fieldState.invalid && styles.invalidField]}>
      <AppTextInput
        ref={ref}
        aria-label={name}
        variant="rowTitle"
        inputMode="decimal"
        selectTextOnFocus
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        value={value}
        onChangeText={onChange}
        style={styles.amountInput}
      />
      <AppText color="secondary" style={styles.amountUnit}>
        {t(`common.units.${getBaseUnit(unit)}`)}
      </AppText>
    </Inline>
  );

  return (
    <View>
      <Row
        isFlush
        title={name}
        titleColor={isIncluded ? 'text' : 'muted'}
        subtitle={t('nutrition.cook.available', {
          quantity: formatQuantity(availableQuantity, unit),
        })}
        leading={<ProductImage imageUrl={imageUrl} size={40} />}
        leadingControl={
          <Checkbox
            label={t('nutrition.cook.include', { name })}
            isChecked={isIncluded}
            onChange={inclusion.onChange}
          />
        }
        trailingControl={isIncluded && amountField}
      />
      {isIncluded && <FieldError message={fieldState.error?.message} />}
    </View>
  );
}
