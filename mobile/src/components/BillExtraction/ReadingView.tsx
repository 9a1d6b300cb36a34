import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { CloseButton, Header } from '@/components/Shared/Header';
import { Icon } from '@/components/Shared/Icon';
import { IconTile } from '@/components/Shared/IconTile';
import { ProgressBar } from '@/components/Shared/ProgressBar';
import { Screen } from '@/components/Shared/Screen';
import { Pulse } from '@/components/Shared/Skeleton';
import { Inline, Stack } from '@/components/Shared/Stack';
import { HEADER_HEIGHT, SPACING } from '@/lib/theme';

import { ScanLine } from './ScanLine';
import { useStyles } from './styles';
import type { ExtractionProgress } from './useBillExtraction';

const STEPS = ['preparing', 'uploading', 'reading'] as const;

function getStepIndex(uploadedFraction: number | null): number {
  if (uploadedFraction === null) {
    return STEPS.indexOf('preparing');
  }
  return STEPS.indexOf(uploadedFraction < 1 ? 'uploading' : 'reading');
}

function StepList({ currentIndex }: { currentIndex: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const labels = STEPS.map((step) => t(`scan.reading.steps.${step}`));

  return (
    <Stack accessible role="progressbar" aria-live="polite" aria-label={labels[currentIndex]}>
      {labels.map((label, index) => (
        <Inline key={label} gap="md">
          {index < currentIndex && <Icon name="checkmark-circle" size={22} color="success" />}
          {index === currentIndex && <Icon name="radio-button-on" size={22} color="accentText" />}
          {index > currentIndex && <Icon name="radio-button-off" size={22} color="muted" />}
          <AppText color={index > currentIndex ? 'muted' : 'text'} style={styles.stepLabel}>
            {label}
          </AppText>
        </Inline>
      ))}
    </Stack>
  );
}

interface ReadingViewProps {
  progress: ExtractionProgress;
  onCancel: () => void;
}

export function ReadingView({ progress, onCancel }: ReadingViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { uploadedFraction, previewUri } = progress;
  const completedStepCount = uploadedFraction === null ? 0 : 1 + uploadedFraction;

  return (
    <Screen
      header={<Header isTransparent title={t('scan.bill.title')} leading={<CloseButton />} />}
    >
      <View aria-hidden style={[styles.preview, { marginTop: insets.top + HEADER_HEIGHT }]}>
        {previewUri ? (
          <>
            <Image
              source={previewUri}
              cachePolicy="none"
              contentFit="contain"
              style={styles.image}
            />
            <ScanLine />
          </>
        ) : null}
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.panel, { marginBottom: insets.bottom + SPACING.md }]}
        contentContainerStyle={styles.panelContent}
      >
        <Stack align="center" gap="sm">
          <Pulse>
            <IconTile icon="scan-outline" tone="accent" size={52} />
          </Pulse>
          <AppText role="heading" variant="heading" align="center">
            {t('scan.reading.title')}
          </AppText>
          <AppText color="secondary" align="center">
            {t('scan.reading.hint')}
          </AppText>
        </Stack>
        <ProgressBar fraction={completedStepCount / STEPS.length} />
        <StepList currentIndex={getStepIndex(uploadedFraction)} />
        <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
      </ScrollView>
    </Screen>
  );
}
