import appIcon from '@assets/brand/icon.png';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { Banner } from '@/components/Shared/Banner';
import { Button } from '@/components/Shared/Button';
import { Footnote } from '@/components/Shared/Footnote';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import { Stack } from '@/components/Shared/Stack';

import { ProductMosaic } from './ProductMosaic';
import { useStyles } from './styles';
import { useSignInController } from './useSignInController';

export function SignInScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { signIn, isSigningIn, hasFailed } = useSignInController();

  return (
    <Screen>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      <ScrollBody>
        <ProductMosaic />
        <Stack align="center" gap="xs" style={styles.brand}>
          <Image accessibilityLabel="" source={appIcon} style={styles.appIcon} />
          <AppText role="heading" variant="figure" allowFontScaling={false}>
            {t('onboarding.signIn.appName')}
          </AppText>
          <AppText variant="input" color="secondary" align="center">
            {t('onboarding.signIn.tagline')}
          </AppText>
        </Stack>
        <Stack>
          {hasFailed && <Banner tone="danger" title={t('onboarding.signIn.failed')} />}
          <Button
            variant="inverse"
            icon="logo-google"
            label={t('onboarding.signIn.continueWithGoogle')}
            isBusy={isSigningIn}
            onPress={signIn}
          />
          <Footnote icon="lock-closed" text={t('onboarding.signIn.privacy')} />
        </Stack>
      </ScrollBody>
    </Screen>
  );
}
