import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import type { PantryItem } from '@/api/generated';
import { useAddToCart } from '@/components/Cart/useAddToCart';
import { useCartItemIds } from '@/components/Cart/useCartItemIds';
import { useCardWidth } from '@/components/Catalog/useCardWidth';
import { describeShortage } from '@/components/Pantry/describeStock';
import { AppText } from '@/components/Shared/AppText';
import { Icon } from '@/components/Shared/Icon';
import { ProductImage } from '@/components/Shared/ProductImage';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { Touchable } from '@/components/Shared/Touchable';
import { buildItemLine } from '@/lib/domain/cart';
import { isLow } from '@/lib/domain/forecast';
import { formatQuantity } from '@/lib/format/quantity';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { useStyles } from './styles';

const CARD_WIDTH = 104;

interface ProductCardProps {
  item: PantryItem;
  isInCart: boolean;
}

const ProductCard = memo(function ProductCard({ item, isInCart }: ProductCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const addToCart = useAddToCart();
  const width = useCardWidth(CARD_WIDTH);
  const shortage = describeShortage(item);

  function handleCartPress(): void {
    if (isInCart) {
      navigation.navigate('Tabs', { screen: 'Cart' });
    } else {
      void addToCart([buildItemLine(item)]);
    }
  }

  return (
    <View style={styles.productCard}>
      <Touchable
        onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
        style={{ width }}
      >
        <ProductImage imageUrl={item.imageUrl} category={item.category} size={width} />
        <AppText variant="control" numberOfLines={2} style={styles.productName}>
          {item.name}
        </AppText>
        <AppText variant="detail" color="secondary">
          <AppText variant="detail" color={shortage.color}>
            {shortage.text}
          </AppText>
          {isLow(item) && item.quantity > 0 && ` · ${formatQuantity(item.quantity, item.unit)}`}
        </AppText>
      </Touchable>
      <Touchable
        aria-label={t(isInCart ? 'cart.viewNamed' : 'cart.addNamed', { name: item.name })}
        onPress={handleCartPress}
        style={styles.cartTarget}
      >
        <View style={[styles.cartButton, isInCart && styles.addedCartButton]}>
          <Icon
            name={isInCart ? 'checkmark' : 'cart-outline'}
            size={18}
            color={isInCart ? 'onAccent' : 'accentText'}
          />
        </View>
      </Touchable>
    </View>
  );
});

export function RunningLowStrip({ items }: { items: PantryItem[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const addToCart = useAddToCart();
  const cartItemIds = useCartItemIds();
  const isAllInCart = items.every((item) => cartItemIds.has(item.id));
  const addAllLink = {
    label: t('pantry.low.addAll'),
    onPress: () => addToCart(items.map(buildItemLine)),
  };

  return (
    <>
      <SectionHeader
        title={t('pantry.low.title')}
        detail={items.length}
        hint={isAllInCart ? t('pantry.low.allInCart') : undefined}
        link={isAllInCart ? undefined : addAllLink}
      />
      <FlatList
        horizontal
        data={items}
        extraData={cartItemIds}
        renderItem={({ item }) => <ProductCard item={item} isInCart={cartItemIds.has(item.id)} />}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      />
    </>
  );
}
