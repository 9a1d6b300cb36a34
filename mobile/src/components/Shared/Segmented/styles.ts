import { createStyles, RADIUS, SPACING } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.fill,
  },
  target: { flex: 1, paddingVertical: SPACING.xs },
  segment: {
    flexGrow: 1,
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.tile,
  },
  selected: { backgroundColor: colors.segment },
}));
