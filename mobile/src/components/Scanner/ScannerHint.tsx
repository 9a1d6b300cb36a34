import { View } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { Touchable } from '@/components/Shared/Touchable';

import { styles } from './styles';

/** A line of text that stays readable over the camera. */
export function ScannerHint({ text, onPress }: { text: string; onPress?: () => void }) {
  const label = <AppText align="center">{text}</AppText>;

  return onPress ? (
    <Touchable onPress={onPress} style={[styles.hint, styles.pressableHint]}>
      {label}
    </Touchable>
  ) : (
    <View aria-live="polite" style={styles.hint}>
      {label}
    </View>
  );
}
