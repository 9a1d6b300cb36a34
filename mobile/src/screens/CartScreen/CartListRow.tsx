import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/Shared/SectionHeader';

import type { CartListEntry, CartSection } from './entries';
import { LineRow } from './LineRow';
import { OldStockSection } from './OldStockSection';
import { SuggestionRow } from './SuggestionRow';
import type { CartController } from './useCartController';

interface CartRowProps {
  controller: CartController;
  onShowSuggestions: () => void;
}

function CartSectionHeader({
  section,
  controller,
  onShowSuggestions,
}: CartRowProps & { section: CartSection }) {
  const { t } = useTranslation();
  const { suggestionCount } = controller;
  const suggestionsLink = {
    icon: 'arrow-down',
    label: t('cart.suggestions.count', { count: suggestionCount }),
    onPress: onShowSuggestions,
  } as const;

  switch (section) {
    case 'suggestions':
      return (
        <SectionHeader
          title={t('cart.suggestions.title')}
          detail={suggestionCount}
          link={{ label: t('cart.suggestions.addAll'), onPress: controller.addAllSuggestions }}
        />
      );
    case 'open':
      return (
        <SectionHeader
          title={t('cart.toBuy')}
          detail={controller.openLines.length}
          link={suggestionCount > 0 ? suggestionsLink : undefined}
        />
      );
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
  onShowSuggestions,
}: CartRowProps & { entry: CartListEntry }) {
  if (entry.type === 'header') {
    return (
      <CartSectionHeader
        section={entry.key}
        controller={controller}
        onShowSuggestions={onShowSuggestions}
      />
    );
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
