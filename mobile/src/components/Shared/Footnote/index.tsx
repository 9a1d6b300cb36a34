import { StyleSheet } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { Icon, type IconName } from '@/components/Shared/Icon';
import { Inline } from '@/components/Shared/Stack';
import { SPACING } from '@/lib/theme';

export function Footnote({
  icon = 'information-circle-outline',
  text,
}: {
  icon?: IconName;
  text: string;
}) {
  return (
    <Inline justify="center" style={styles.footnote}>
      <Icon name={icon} size={14} color="secondary" />
      <AppText variant="caption" color="secondary" style={styles.text}>
        {text}
      </AppText>
    </Inline>
  );
}

const styles = StyleSheet.create({
  footnote: { gap: 6, paddingTop: SPACING.xs },
  text: { flexShrink: 1 },
});
