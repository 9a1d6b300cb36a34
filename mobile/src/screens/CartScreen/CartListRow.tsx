import { useTranslation } from 'react-i18next';

import { CardSegment } from '@/components/Shared/Card';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { TextLink } from '@/components/Shared/TextLink';

import type { CartListEntry, CartSection } from './entries';
import { LineRow } from './LineRow';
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
          link={{ label: t('cart.suggestions.addAll'), onPress: controller.addAllSuggestions }}
        />
      );
    case 'open':
      return <SectionHeader title={t('cart.toBuy')} detail={controller.openLines.length} />;
    case 'bought':
      return (
        <SectionHeader
          title={t('cart.bought.title')}
          detail={controller.boughtCount}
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
  const { t } = useTranslation();

  if (entry.type === 'header') {
    return <CartSectionHeader section={entry.key} controller={controller} />;
  }
  const { people, lineActions } = controller;
  const position = { isFirst: entry.isFirst, isLast: entry.isLast };
  switch (entry.type) {
    case 'line':
      return <LineRow line={entry.line} people={people} actions={lineActions} {...position} />;
    case 'suggestion':
      return <SuggestionRow suggestion={entry.suggestion} item={entry.item} {...position} />;
    case 'moreSuggestions':
      return (
        <CardSegment tone="accent" dividerInset={16} {...position}>
          <TextLink
            label={t('cart.suggestions.showMore', { hiddenCount: entry.hiddenCount })}
            onPress={controller.expandSuggestions}
          />
        </CardSegment>
      );
  }
}
