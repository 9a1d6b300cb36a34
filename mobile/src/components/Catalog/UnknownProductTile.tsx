import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Shared/Icon';
import { createStyles, RADIUS } from '@/lib/theme';

/** Replaces a ProductImage while no product is chosen. */
export function UnknownProductTile({ icon, size = 48 }: { icon: IconName; size?: number }) {
  const styles = useStyles();
  const isLarge = size > 48;
  const borderRadius = isLarge ? RADIUS.card : RADIUS.tile;

  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius }]}>
      <Icon name={icon} size={isLarge ? 32 : 22} color="secondary" />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    backgroundColor: colors.fill,
  },
}));
