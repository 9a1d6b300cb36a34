import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';

import { applyOpacity, useTheme } from '@/lib/theme';

/** Fills the header or the tab bar: blurred on iOS, solid on Android. */
export function ChromeBackground() {
  const { colors, scheme } = useTheme();

  if (Platform.OS !== 'ios') {
    return <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.chrome }]} />;
  }
  return (
    <BlurView
      intensity={30}
      tint={scheme}
      style={[StyleSheet.absoluteFill, { backgroundColor: applyOpacity(colors.chrome, 0.8) }]}
    />
  );
}
