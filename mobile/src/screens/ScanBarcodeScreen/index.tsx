import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Scanner } from '@/components/Scanner';
import { ScannerHint } from '@/components/Scanner/ScannerHint';
import { OfflineNotice } from '@/components/Scanner/ScanNotice';
import { Viewfinder } from '@/components/Scanner/Viewfinder';
import { Button } from '@/components/Shared/Button';
import { useIsOnline } from '@/lib/hooks/useDeviceState';
import type { StackScreenProps } from '@/navigation/types';

import { BarcodeEntrySheet } from './BarcodeEntrySheet';
import { LookupStatus } from './LookupStatus';
import { useScanBarcodeController } from './useScanBarcodeController';

export function ScanBarcodeScreen({ navigation }: StackScreenProps<'ScanBarcode'>) {
  const { t } = useTranslation();
  const controller = useScanBarcodeController();
  const isOnline = useIsOnline();
  const title = t('scan.barcode.title');
  const hasRead = controller.isPending || controller.lookup !== undefined;
  const entryButtonProps = {
    icon: 'keypad-outline',
    label: t('scan.barcode.typeCode'),
    onPress: controller.openEntrySheet,
  } as const;

  return (
    <>
      {isOnline ? (
        <Scanner
          title={title}
          onBarcodeRead={controller.handleBarcodeRead}
          panel={
            <>
              <LookupStatus controller={controller} />
              <Button variant="neutral" {...entryButtonProps} />
            </>
          }
          deniedHint={t('scan.barcode.deniedHint')}
          fallbackActions={<Button isBusy={hasRead} {...entryButtonProps} />}
        >
          <Viewfinder color={hasRead ? 'success' : 'text'} style={styles.viewfinder} />
          <ScannerHint text={t('scan.barcode.hint')} />
        </Scanner>
      ) : (
        <OfflineNotice screenTitle={title} hint={t('scan.barcode.offlineHint')}>
          <Button
            variant="neutral"
            label={t('scan.barcode.addManually')}
            onPress={() => navigation.replace('AddItem')}
          />
        </OfflineNotice>
      )}
      <BarcodeEntrySheet controller={controller} />
    </>
  );
}

const styles = StyleSheet.create({ viewfinder: { width: '86%', height: 184, flexShrink: 1 } });
