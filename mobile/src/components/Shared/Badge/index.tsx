import { StyleSheet } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { Icon, type IconName } from '@/components/Shared/Icon';
import { Inline } from '@/components/Shared/Stack';
import { applyOpacity, RADIUS, type Tone, TONES, useTheme } from '@/lib/theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isDashed?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, isDashed = false }: BadgeProps) {
  const { colors } = useTheme();
  const { text, tint } = TONES[tone];
  const solidStyle = {
    backgroundColor: colors[tint],
    borderColor: tone === 'neutral' ? colors.cardBorder : applyOpacity(colors[text], 0.45),
  };
  const dashedStyle = { borderStyle: 'dashed', borderColor: colors.controlBorder } as const;

  return (
    <Inline gap="xs" style={[styles.badge, isDashed ? dashedStyle : solidStyle]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <AppText variant="badge" color={text} style={styles.label}>
        {label}
      </AppText>
    </Inline>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: 24, paddingHorizontal: 9, borderRadius: RADIUS.pill, borderWidth: 1 },
  label: { flexShrink: 1 },
});
