import { useIsFocused } from '@react-navigation/native';
import { openSettings } from 'expo-linking';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Shared/Button';
import { CloseButton, Header } from '@/components/Shared/Header';
import { IconButton } from '@/components/Shared/IconButton';
import { useServices } from '@/context/ServicesContext';
import { useShowError } from '@/context/SnackbarContext';
import { HEADER_HEIGHT, SPACING, ThemeContext, THEMES } from '@/lib/theme';
import type { CameraPreviewProps } from '@/services/types';

import { ScanNotice } from './ScanNotice';
import { styles } from './styles';
import { useCameraPermission } from './useCameraPermission';

interface ScannerProps extends Pick<CameraPreviewProps, 'ref' | 'onBarcodeRead'> {
  title: string;
  /** Drawn over the camera. */
  children: ReactNode;
  /** The controls below the camera. */
  panel: ReactNode;
  deniedHint: string;
  /** The actions that need no camera. */
  fallbackActions: ReactNode;
}

/** A full-screen camera with a torch, dark in both themes, or the notice that it cannot be used. */
export function Scanner({
  title,
  children,
  panel,
  deniedHint,
  fallbackActions,
  ...previewProps
}: ScannerProps) {
  const { t } = useTranslation();
  const { Preview } = useServices().camera;
  const insets = useSafeAreaInsets();
  const showError = useShowError();
  const isFocused = useIsFocused();
  const isGranted = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasMountError, setHasMountError] = useState(false);

  if (isGranted === false || hasMountError) {
    return (
      <ScanNotice
        screenTitle={title}
        illustration="cameraDenied"
        title={hasMountError ? t('scan.camera.unavailable') : t('scan.camera.denied')}
        hint={hasMountError ? t('scan.camera.unavailableHint') : deniedHint}
      >
        {fallbackActions}
        {!hasMountError && (
          <Button
            variant="neutral"
            label={t('scan.camera.openSettings')}
            onPress={() => openSettings().catch(showError)}
          />
        )}
      </ScanNotice>
    );
  }

  const torchButton = (
    <IconButton
      icon={isTorchOn ? 'flash' : 'flash-outline'}
      variant={isTorchOn ? 'accent' : 'neutral'}
      label={isTorchOn ? t('scan.camera.torchOff') : t('scan.camera.torchOn')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <ThemeContext value={THEMES.dark}>
      <View style={styles.screen}>
        {isFocused && <StatusBar style="light" />}
        {isFocused && isGranted && (
          <Preview
            isTorchOn={isTorchOn}
            onMountError={() => setHasMountError(true)}
            {...previewProps}
          />
        )}
        <View style={[styles.headerScrim, { height: insets.top + HEADER_HEIGHT }]} />
        <Header isTransparent title={title} leading={<CloseButton />} actions={torchButton} />
        <View style={styles.overlay}>{children}</View>
        <View style={[styles.panel, { paddingBottom: insets.bottom + SPACING.md }]}>{panel}</View>
      </View>
    </ThemeContext>
  );
}
