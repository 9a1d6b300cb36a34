import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Shared/Icon';
import { Touchable } from '@/components/Shared/Touchable';

import { useStyles } from './styles';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'neutral' | 'accent' | 'plain';
  /** The visible diameter. The touch target is at least 44. */
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  size = variant === 'accent' ? 40 : 36,
  isDisabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  const isAccent = variant === 'accent';

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.circle, styles[variant], { width: size, height: size }]}>
        <Icon name={icon} size={isAccent ? 24 : 20} color={isAccent ? 'onAccent' : 'text'} />
      </View>
    </Touchable>
  );
}
