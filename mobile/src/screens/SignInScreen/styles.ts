import { applyOpacity, createStyles, RADIUS, SPACING } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  circle: {
    position: 'absolute',
    borderRadius: RADIUS.pill,
    backgroundColor: applyOpacity(colors.accent, 0.07),
  },
  topCircle: { width: 320, height: 320, top: -90, right: -125 },
  bottomCircle: { width: 380, height: 380, bottom: -120, left: -190 },
  mosaic: { marginBottom: -SPACING.sm },
  tile: {
    width: 92,
    height: 92,
    padding: 6,
    borderRadius: RADIUS.card,
    backgroundColor: colors.tile,
  },
  tileImage: { flex: 1 },
  brand: { flexGrow: 1, paddingBottom: SPACING.lg },
  appIcon: { width: 68, height: 68, marginBottom: SPACING.md, borderRadius: 20 },
}));
