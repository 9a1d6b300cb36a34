import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/Shared/IconButton';
import { Sheet } from '@/components/Shared/Sheet';
import { useSheet } from '@/lib/hooks/useSheet';
import type { LocalFile } from '@/services/types';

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

/** Shows the scanned pages, for comparison with the rows. */
export function PagesButton({ pages }: { pages: LocalFile[] }) {
  const { t } = useTranslation();
  const sheet = useSheet();

  return (
    <>
      <IconButton icon="image-outline" label={t('review.pages.open')} onPress={sheet.open} />
      <Sheet
        isFullHeight
        title={t('review.pages.title')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      >
        <View>
          {pages.map(({ uri }, index) => (
            <PageImage key={uri} uri={uri} label={t('review.pages.page', { number: index + 1 })} />
          ))}
        </View>
      </Sheet>
    </>
  );
}
