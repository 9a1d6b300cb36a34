import Svg, { Path } from 'react-native-svg';
import { toQR } from 'toqr';

import { QR_CODE_COLORS } from '@/lib/theme';

/** Draws only the dark modules. The parent supplies the light background and the quiet zone. */
export function QrCode({ value, size }: { value: string; size: number }) {
  const modules = toQR(value);
  const columnCount = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, index) =>
    isDark ? `M${index % columnCount} ${Math.floor(index / columnCount)}h1v1h-1z` : '',
  );

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${columnCount} ${columnCount}`}>
      <Path d={squares.join('')} fill={QR_CODE_COLORS.module} />
    </Svg>
  );
}
