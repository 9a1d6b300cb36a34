import { createStyles, MIN_TARGET_SIZE, RADIUS, SPACING, TAB_BAR_HEIGHT } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  // The padding gives it the height of a Figure, so that adding the first line moves no row.
  emptySummary: { paddingVertical: SPACING.md },
  emptyState: { paddingTop: '10%' },
  matchingItems: { marginTop: SPACING.sm },
  addPill: {
    alignItems: 'center',
    minWidth: 52,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 5,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.accentTint,
  },
  dismissButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    marginHorizontal: -SPACING.sm,
  },
  amountPill: {
    alignItems: 'center',
    minWidth: 58,
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.fill,
  },
  boughtImage: { opacity: 0.5 },
  orderButton: { marginBottom: TAB_BAR_HEIGHT },
  orderProgress: { flexWrap: 'wrap', rowGap: 0 },
}));
