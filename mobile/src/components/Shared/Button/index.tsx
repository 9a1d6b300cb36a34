import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { Icon, type IconName } from '@/components/Shared/Icon';
import { Touchable } from '@/components/Shared/Touchable';
import { type ColorName, useTheme } from '@/lib/theme';

import { useStyles } from './styles';

const LABEL_COLORS = {
  accent: 'onAccent',
  neutral: 'text',
  destructive: 'danger',
  text: 'accentText',
  inverse: 'background',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'large' | 'pill';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'accent',
  size = variant === 'text' ? 'pill' : 'large',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = isDisabled ? 'muted' : LABEL_COLORS[variant];
  const labelVariant = size === 'large' || variant === 'text' ? 'title' : 'control';
  const variantStyle = isDisabled && variant !== 'text' ? styles.disabled : styles[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[size], variantStyle, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[labelColor]} />
      ) : (
        <>
          {icon && <Icon name={icon} size={size === 'large' ? 20 : 18} color={labelColor} />}
          <AppText variant={labelVariant} color={labelColor} align="center" style={styles.label}>
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
}
