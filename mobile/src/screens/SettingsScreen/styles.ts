import { StyleSheet } from 'react-native';

import { SPACING } from '@/lib/theme';

export const styles = StyleSheet.create({
  profile: { paddingTop: SPACING.md, paddingBottom: SPACING.xl },
  profileText: { flex: 1, gap: 0 },
  about: { paddingTop: SPACING.xxl },
  appIcon: { width: 32, height: 32, borderRadius: 9 },
});
