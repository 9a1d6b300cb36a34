import { Text, View } from 'react-native';

import type { Person } from '@/lib/domain/people';
import { AVATAR_COLORS } from '@/lib/theme';

import { useStyles } from './styles';

interface AvatarProps {
  name: string;
  /** The person's index in the household, which selects the colour. */
  colorIndex: number;
  size?: number;
  /** Guests and former members are drawn as a dashed outline. */
  isOutlined?: boolean;
}

export function Avatar({ name, colorIndex, size = 36, isOutlined = false }: AvatarProps) {
  const styles = useStyles();
  const [initial = ''] = Array.from(name.trim().toUpperCase());
  const backgroundColor = AVATAR_COLORS[colorIndex % AVATAR_COLORS.length];

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size },
        isOutlined ? styles.outline : { backgroundColor },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initial, isOutlined && styles.outlinedInitial, { fontSize: size * 0.4 }]}
      >
        {initial}
      </Text>
    </View>
  );
}

export function PersonAvatar({ person, size }: { person: Person; size?: number }) {
  return (
    <Avatar
      name={person.name}
      colorIndex={person.colorIndex}
      isOutlined={person.status !== 'member'}
      size={size}
    />
  );
}
