import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { Footnote } from '@/components/Shared/Footnote';
import { Icon, type IconName } from '@/components/Shared/Icon';
import { Inline } from '@/components/Shared/Stack';
import { Touchable } from '@/components/Shared/Touchable';
import { MAX_BILL_PAGE_COUNT } from '@/lib/constants/limits';

import { useStyles } from './styles';
import type { ScanBillController } from './useScanBillController';

interface SideButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function SideButton({ icon, label, onPress }: SideButtonProps) {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.side}>
      <View style={styles.sideIcon}>
        <Icon name={icon} />
      </View>
      <AppText variant="caption" color="secondary" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

interface CapturePanelProps {
  controller: ScanBillController;
  onPressDocument: () => void;
}

export function CapturePanel({ controller, onPressDocument }: CapturePanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { files, isCapturing } = controller;
  const lastPhoto = files.at(-1);
  const isShutterDisabled = isCapturing || files.length >= MAX_BILL_PAGE_COUNT;
  const shutter = (
    <Touchable
      aria-label={t('scan.bill.takePhoto')}
      disabled={isShutterDisabled}
      onPress={controller.takePhoto}
      style={[styles.shutter, isShutterDisabled && styles.disabledShutter]}
    >
      <View style={styles.shutterFill} />
    </Touchable>
  );

  if (!lastPhoto) {
    return (
      <>
        <Inline style={isCapturing && styles.inert}>
          <SideButton
            icon="images-outline"
            label={t('scan.bill.gallery')}
            onPress={controller.pickImages}
          />
          {shutter}
          <SideButton
            icon="document-text-outline"
            label={t('scan.bill.document')}
            onPress={onPressDocument}
          />
        </Inline>
        <Footnote icon="lock-closed" text={t('scan.bill.privacy')} />
      </>
    );
  }
  return (
    <>
      <Inline style={isCapturing && styles.inert}>
        <View aria-hidden style={styles.side}>
          <Image source={lastPhoto.uri} cachePolicy="none" style={styles.thumbnail} />
        </View>
        {shutter}
        <SideButton
          icon="arrow-undo-outline"
          label={t('scan.bill.retake')}
          onPress={controller.removeLastPhoto}
        />
      </Inline>
      <Button
        label={t('scan.bill.readPhotos', { count: files.length })}
        isDisabled={isCapturing}
        onPress={controller.extractPhotos}
      />
    </>
  );
}
