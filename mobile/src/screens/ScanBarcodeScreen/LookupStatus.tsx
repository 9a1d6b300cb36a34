import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { Badge } from '@/components/Shared/Badge';
import { Banner } from '@/components/Shared/Banner';
import { ProductImage } from '@/components/Shared/ProductImage';
import { Skeleton, SkeletonBlock } from '@/components/Shared/Skeleton';
import { Inline, Stack } from '@/components/Shared/Stack';
import { getScannedOption } from '@/lib/domain/productOptions';
import { useReplica } from '@/sync/hooks';

import type { ScanBarcodeController } from './useScanBarcodeController';

const IMAGE_SIZE = 72;

export function LookupStatus({ controller }: { controller: ScanBarcodeController }) {
  const { t } = useTranslation();
  const itemById = useReplica((replica) => replica.pantryItems);
  const { lookup, isPending, errorMessage, entrySheet, resetLookup } = controller;

  if (errorMessage && !entrySheet.isOpen) {
    return (
      <Banner
        tone="danger"
        title={errorMessage}
        message={t('scan.barcode.scanAgain')}
        onPress={resetLookup}
      />
    );
  }
  if (isPending) {
    return (
      <Skeleton>
        <Inline gap="lg">
          <SkeletonBlock width={IMAGE_SIZE} height={IMAGE_SIZE} />
          <SkeletonBlock width="50%" height={16} />
        </Inline>
      </Skeleton>
    );
  }
  if (!lookup) {
    return null;
  }

  const option = getScannedOption(lookup, itemById);
  return (
    <Inline accessible aria-live="polite" gap="lg">
      <ProductImage imageUrl={option?.imageUrl} category={option?.category} size={IMAGE_SIZE} />
      <Stack gap="xs" align="flex-start" style={styles.text}>
        {option ? (
          <Badge tone="success" icon="checkmark" label={t('scan.barcode.found')} />
        ) : (
          <Badge label={t('scan.barcode.notFound')} />
        )}
        <AppText variant="title" numberOfLines={1}>
          {option?.name ?? lookup.barcode}
        </AppText>
        <AppText variant="detail" color="secondary">
          {t('scan.barcode.openingForm')}
        </AppText>
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
