import { createStyles, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    minWidth: 52,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  row: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
