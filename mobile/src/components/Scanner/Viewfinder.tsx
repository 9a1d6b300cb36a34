import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type ColorName, useTheme } from '@/lib/theme';

import { styles } from './styles';

const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

interface ViewfinderProps {
  color?: ColorName;
  style: StyleProp<ViewStyle>;
}

/** Four corner marks that show where to hold the bill or barcode. */
export function Viewfinder({ color = 'text', style }: ViewfinderProps) {
  const borderColor = useTheme().colors[color];

  return (
    <View aria-hidden style={[styles.viewfinder, style]}>
      {CORNERS.map((corner) => (
        <View key={corner} style={[styles.corner, styles[corner], { borderColor }]} />
      ))}
    </View>
  );
}
