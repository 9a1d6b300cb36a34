import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/Shared/Button';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Header } from '@/components/Shared/Header';
import { ProfileButton } from '@/components/Shared/Header/ProfileButton';
import { IconButton } from '@/components/Shared/IconButton';
import { ListBody, Screen } from '@/components/Shared/Screen';
import { SyncBanner } from '@/components/Sync/SyncBanner';
import { useSnackbarOffset } from '@/context/SnackbarContext';
import { useIsOnline } from '@/lib/hooks/useDeviceState';
import { TAB_BAR_HEIGHT } from '@/lib/theme';
import { useRefreshHousehold } from '@/sync/hooks';

import { CartListRow } from './CartListRow';
import { CartSummary } from './CartSummary';
import type { CartListEntry } from './entries';
import { EntryField } from './EntryField';
import { LineSheet } from './LineSheet';
import { OrderSheet } from './OrderSheet';
import { useStyles } from './styles';
import { useCartController } from './useCartController';

export function CartScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef<FlashListRef<CartListEntry>>(null);
  const controller = useCartController();
  const refreshHousehold = useRefreshHousehold();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { entries, openLines, lineSheet, orderSheet } = controller;
  const hasFooter = openLines.length > 0 && isOnline && !isKeyboardVisible;
  useSnackbarOffset(useIsFocused() && hasFooter ? TAB_BAR_HEIGHT : 0);

  function scrollToSuggestions(): void {
    const index = entries.findIndex(({ key }) => key === 'suggestions');
    // The top of the list is behind the header.
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.2, animated: true });
  }

  const shareButton = openLines.length > 0 && (
    <IconButton
      icon="share-social-outline"
      label={t('cart.share.button')}
      onPress={controller.shareList}
    />
  );
  const orderButton = (
    <Button
      icon="bag-handle-outline"
      label={t('cart.order.button')}
      onPress={orderSheet.open}
      style={styles.orderButton}
    />
  );
  // While typing, the field is first on the screen, where no keyboard reaches it or its button.
  const listHeader = (
    <>
      {!isKeyboardVisible && <SyncBanner />}
      {!isKeyboardVisible && entries.length > 0 && (
        <CartSummary lineCount={openLines.length} {...controller.estimate} />
      )}
      <EntryField />
    </>
  );
  const emptyState = (
    <View style={styles.emptyState}>
      <EmptyState
        illustration="emptyCart"
        title={t('cart.emptyTitle')}
        hint={t('cart.emptyHint')}
      />
    </View>
  );

  return (
    <Screen
      header={
        <Header title={t('common.tabs.Cart')} leading={<ProfileButton />} actions={shareButton} />
      }
      footer={hasFooter && orderButton}
    >
      <ListBody
        ref={listRef}
        data={entries}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        renderItem={({ item }) => (
          <CartListRow
            entry={item}
            controller={controller}
            onShowSuggestions={scrollToSuggestions}
          />
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyState}
        onRefresh={refreshHousehold}
      />
      {lineSheet.value && (
        <LineSheet
          edit={lineSheet.value}
          isOpen={lineSheet.isOpen}
          onClose={lineSheet.close}
          onRemove={controller.lineActions.removeLine}
        />
      )}
      <OrderSheet lines={openLines} isOpen={orderSheet.isOpen} onClose={orderSheet.close} />
    </Screen>
  );
}
