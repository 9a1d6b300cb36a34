import { StyleSheet } from 'react-native';

import { SPACING } from '@/lib/theme';

export const defaultStyles = StyleSheet.create({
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

/** The text keeps most of the width, and a wide trailing element wraps below it. */
export const largeTextStyles = StyleSheet.create({
  ...defaultStyles,
  row: { ...defaultStyles.row, flexWrap: 'wrap', justifyContent: 'flex-end' },
  content: {
    ...defaultStyles.content,
    flexBasis: '75%',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    rowGap: SPACING.xs,
  },
  text: { flexGrow: 1, flexBasis: '65%' },
  trailing: { ...defaultStyles.trailing, maxWidth: '100%' },
  trailingControl: { ...defaultStyles.trailingControl, paddingBottom: SPACING.sm },
});
