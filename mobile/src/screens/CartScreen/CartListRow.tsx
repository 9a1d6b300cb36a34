import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/Shared/SectionHeader';

import type { CartListEntry, CartSection } from './entries';
import { LineRow } from './LineRow';
import { OldStockSection } from './OldStockSection';
import { SuggestionRow } from './SuggestionRow';
import type { CartController } from './useCartController';

function CartSectionHeader({
  section,
  controller,
}: {
  section: CartSection;
  controller: CartController;
}) {
  const { t } = useTranslation();

  switch (section) {
    case 'suggestions':
      return (
        <SectionHeader
          title={t('cart.suggestions.title')}
          detail={controller.suggestionCount}
          link={{ label: t('cart.suggestions.addAll'), onPress: controller.addAllSuggestions }}
        />
      );
    case 'open':
      return <SectionHeader title={t('cart.toBuy')} detail={controller.openLines.length} />;
    case 'bought':
      return (
        <SectionHeader
          title={t('cart.bought.title')}
          detail={controller.boughtLines.length}
          link={{
            label: t('common.clear'),
            accessibilityLabel: t('cart.bought.clear'),
            onPress: controller.clearBoughtLines,
          }}
        />
      );
  }
}

export function CartListRow({
  entry,
  controller,
}: {
  entry: CartListEntry;
  controller: CartController;
}) {
  if (entry.type === 'header') {
    return <CartSectionHeader section={entry.key} controller={controller} />;
  }
  if (entry.type === 'oldStock') {
    return <OldStockSection boughtLines={controller.boughtLines} />;
  }
  const { people, lineActions } = controller;
  const position = { isFirst: entry.isFirst, isLast: entry.isLast };
  return entry.type === 'line' ? (
    <LineRow line={entry.line} people={people} actions={lineActions} {...position} />
  ) : (
    <SuggestionRow suggestion={entry.suggestion} item={entry.item} {...position} />
  );
}
