import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAddToCart } from '@/components/Cart/useAddToCart';
import type { CardPosition } from '@/components/Pantry/cardPositions';
import { AppText } from '@/components/Shared/AppText';
import { CardSegment } from '@/components/Shared/Card';
import { Icon } from '@/components/Shared/Icon';
import { ProductImage } from '@/components/Shared/ProductImage';
import { Row } from '@/components/Shared/Row';
import { Touchable } from '@/components/Shared/Touchable';
import { useShowSnackbar } from '@/context/SnackbarContext';
import { buildSuggestedLine, type SuggestedItem } from '@/lib/domain/suggestions';
import { formatQuantity } from '@/lib/format/quantity';
import { useEnqueueOperations } from '@/sync/hooks';

import { describeSuggestion } from './describeSuggestion';
import { useStyles } from './styles';

const DIVIDER_INSET = 76;

export const SuggestionRow = memo(function SuggestionRow({
  suggestion,
  item,
  ...position
}: SuggestedItem & CardPosition) {
  const { t } = useTranslation();
  const styles = useStyles();
  const addToCart = useAddToCart();
  const enqueueOperations = useEnqueueOperations();
  const showSnackbar = useShowSnackbar();
  const { name } = item;
  const reason = describeSuggestion({ suggestion, item });
  const amount = formatQuantity(suggestion.quantity, suggestion.unit);

  async function dismissSuggestion(): Promise<void> {
    if (await enqueueOperations({ type: 'dismiss_suggestion', payload: { itemId: item.id } })) {
      showSnackbar({ message: t('cart.suggestions.dismissed', { name }) });
    }
  }

  return (
    <CardSegment tone="accent" dividerInset={DIVIDER_INSET} {...position}>
      <Row
        title={name}
        subtitle={
          <AppText variant="detail" color={reason.color}>
            {reason.text}
          </AppText>
        }
        accessibilityLabel={`${t('cart.addNamed', { name })}, ${amount}. ${reason.text}`}
        leading={<ProductImage imageUrl={item.imageUrl} category={item.category} />}
        trailing={
          <View style={styles.addPill}>
            <Icon name="add" color="accentText" />
            <AppText variant="badge" color="accentText">
              {amount}
            </AppText>
          </View>
        }
        trailingControl={
          <Touchable
            aria-label={t('cart.suggestions.dismiss', { name })}
            onPress={dismissSuggestion}
            style={styles.dismissButton}
          >
            <Icon name="close" size={18} color="muted" />
          </Touchable>
        }
        onPress={() => addToCart([buildSuggestedLine({ item, suggestion })])}
      />
    </CardSegment>
  );
});
