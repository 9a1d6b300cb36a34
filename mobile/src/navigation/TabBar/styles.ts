import { applyOpacity, createStyles, RADIUS, SPACING, TAB_BAR_HEIGHT } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    borderTopWidth: 1,
    borderColor: applyOpacity(colors.accent, 0.16),
  },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2 },
  capsule: {
    width: 46,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedCapsule: {
    backgroundColor: applyOpacity(colors.accent, 0.19),
    borderColor: applyOpacity(colors.accent, 0.45),
  },
}));
