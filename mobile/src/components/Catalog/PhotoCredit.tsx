import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePhotoCredit } from '@/api/catalog';
import { Footnote } from '@/components/Shared/Footnote';
import { isPhotoUrl } from '@/components/Shared/ProductImage';
import { Touchable } from '@/components/Shared/Touchable';
import { useShowError } from '@/context/SnackbarContext';
import { MIN_TARGET_SIZE } from '@/lib/theme';

function CreditLink({ imageUrl }: { imageUrl: string }) {
  const { t } = useTranslation();
  const showError = useShowError();
  const credit = usePhotoCredit(imageUrl).data;

  // The placeholder keeps the controls below from moving when the credit loads.
  if (!credit) {
    return <View style={styles.link} />;
  }
  const { author, license, sourceUrl } = credit;
  return (
    <Touchable role="link" onPress={() => openURL(sourceUrl).catch(showError)} style={styles.link}>
      <Footnote icon="camera-outline" text={t('items.photoCredit', { author, license })} />
    </Touchable>
  );
}

/** Names the author and licence of a photo, and links to its source. An illustration has none. */
export function PhotoCredit({ imageUrl }: { imageUrl: string | null | undefined }) {
  return imageUrl && isPhotoUrl(imageUrl) ? <CreditLink imageUrl={imageUrl} /> : null;
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
