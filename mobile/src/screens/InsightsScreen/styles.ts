import { createStyles, RADIUS, SPACING } from '@/lib/theme';

export const PLOT_HEIGHT = 100;

export const useStyles = createStyles(({ colors }) => ({
  report: { flexGrow: 1 },
  updating: { opacity: 0.4 },
  legend: { marginTop: -SPACING.sm, paddingLeft: SPACING.sm },
  plot: { position: 'absolute', top: SPACING.sm, left: 0, right: 0, pointerEvents: 'none' },
  bar: { transformOrigin: 'bottom' },
  column: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  selectedColumn: { backgroundColor: colors.accentTint },
  categories: { gap: 14 },
  category: { gap: 6 },
  categoryText: { flexWrap: 'wrap', rowGap: 0 },
  categoryAmount: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
}));
