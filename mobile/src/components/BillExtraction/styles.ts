import { createStyles, RADIUS, SPACING } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  preview: { flex: 1, marginHorizontal: 48, paddingVertical: SPACING.md },
  image: { flex: 1, opacity: 0.45 },
  scanLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentText,
    boxShadow: `0 0 18px 3px ${colors.accent}`,
  },
  panel: {
    flexGrow: 0,
    marginHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
  panelContent: { gap: SPACING.lg, padding: SPACING.xxl, paddingBottom: SPACING.md },
  stepLabel: { flex: 1 },
}));
