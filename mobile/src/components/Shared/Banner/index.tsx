import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { AlertRegion } from '@/components/Shared/AlertRegion';
import { AppText } from '@/components/Shared/AppText';
import { Icon, type IconName } from '@/components/Shared/Icon';
import { Touchable } from '@/components/Shared/Touchable';
import { RADIUS, SPACING, type Tone, TONES, useTheme } from '@/lib/theme';

interface BannerProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  onPress?: () => void;
}

export function Banner({ tone, title, message, icon = 'alert-circle', onPress }: BannerProps) {
  const { colors } = useTheme();
  const { text, tint } = TONES[tone];
  const style = [styles.banner, { backgroundColor: colors[tint] }];
  const content = (
    <>
      <Icon name={icon} color={text} />
      <View style={styles.text}>
        <AppText variant="control" color={text}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="detail" color="secondary">
            {message}
          </AppText>
        ) : null}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <AlertRegion message={title} style={style}>
        {content}
      </AlertRegion>
    );
  }
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-forward" size={18} color={text} />
    </Touchable>
  );
}

/** Shows why a request failed, and nothing while `error` is null. */
export function ErrorBanner({ error }: { error: unknown }) {
  return error ? <Banner tone="danger" title={getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.chip,
  },
  text: { flex: 1 },
});
