import { StyleSheet } from 'react-native';

import { SPACING } from '@/lib/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  padded: { paddingHorizontal: SPACING.lg },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 60,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  subtitleText: { flexShrink: 1 },
  trailing: { alignItems: 'flex-end', maxWidth: '55%' },
  // The negative margins align a control's visible part, not its touch target, with the padding.
  leadingControl: { marginLeft: -10, marginRight: 2 },
  trailingControl: { marginLeft: SPACING.sm, marginRight: -SPACING.xs },
});
