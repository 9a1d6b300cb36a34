import { createStyles, RADIUS, SPACING, TYPOGRAPHY } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  input: { flex: 1, fontSize: TYPOGRAPHY.rowTitle.fontSize },
}));
