import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Shared/Button';
import { IconButton } from '@/components/Shared/IconButton';
import { Sheet } from '@/components/Shared/Sheet';
import { useSheet } from '@/lib/hooks/useSheet';
import { SPACING } from '@/lib/theme';
import type { LocalFile } from '@/services/types';

const ZOOM_SCALE = 2.5;

function PageImage({ uri, label }: { uri: string; label: string }) {
  const [aspectRatio, setAspectRatio] = useState(1);

  return (
    <Image
      source={uri}
      accessibilityLabel={label}
      cachePolicy="none"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={{ aspectRatio }}
    />
  );
}

function PageList({ pages, scale }: { pages: LocalFile[]; scale: number }) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const viewportWidth = useWindowDimensions().width - 2 * SPACING.xl;

  function scrollToCenter(contentWidth: number): void {
    scrollRef.current?.scrollTo({ x: (contentWidth - viewportWidth) / 2, animated: false });
  }

  return (
    <ScrollView ref={scrollRef} horizontal onContentSizeChange={scrollToCenter}>
      <View style={{ width: viewportWidth * scale }}>
        {pages.map(({ uri }, index) => (
          <PageImage key={uri} uri={uri} label={t('review.pages.page', { number: index + 1 })} />
        ))}
      </View>
    </ScrollView>
  );
}

/** Shows the scanned pages, for comparison with the rows. */
export function PagesButton({ pages }: { pages: LocalFile[] }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <>
      <IconButton icon="image-outline" label={t('review.pages.open')} onPress={sheet.open} />
      <Sheet
        isFullHeight
        title={t('review.pages.title')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        footer={
          <Button
            variant="neutral"
            icon={isZoomed ? 'contract-outline' : 'expand-outline'}
            label={isZoomed ? t('review.pages.zoomOut') : t('review.pages.zoomIn')}
            onPress={() => setIsZoomed(!isZoomed)}
          />
        }
      >
        <PageList pages={pages} scale={isZoomed ? ZOOM_SCALE : 1} />
      </Sheet>
    </>
  );
}
