import { ActivityIndicator } from 'react-native';

import type { IconName } from '@/components/Shared/Icon';
import { IconTile } from '@/components/Shared/IconTile';
import { Row, type RowProps } from '@/components/Shared/Row';
import { useTheme } from '@/lib/theme';

interface MenuRowProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'trailingControl' | 'onPress'
> {
  icon: IconName;
  isDestructive?: boolean;
  isBusy?: boolean;
}

export function MenuRow({
  icon,
  isDestructive = false,
  isBusy = false,
  onPress,
  ...props
}: MenuRowProps) {
  const { colors } = useTheme();
  const tone = isDestructive ? 'danger' : undefined;

  return (
    <Row
      leading={<IconTile icon={icon} tone={tone} />}
      titleColor={tone}
      trailing={isBusy && <ActivityIndicator color={colors.accentText} />}
      hasChevron={onPress !== undefined && !isBusy}
      onPress={isBusy ? undefined : onPress}
      {...props}
    />
  );
}
