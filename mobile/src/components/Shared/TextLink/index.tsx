import { StyleSheet } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { Icon, type IconName } from '@/components/Shared/Icon';
import { Touchable } from '@/components/Shared/Touchable';
import { type ColorName, MIN_TARGET_SIZE, SPACING } from '@/lib/theme';

export interface TextLinkProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  accessibilityLabel?: string;
}

/** A compact text action for a section header or the end of a row. */
export function TextLink({
  label,
  onPress,
  icon,
  color = 'accentText',
  accessibilityLabel = label,
}: TextLinkProps) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.link}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="control" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.xs,
  },
});
