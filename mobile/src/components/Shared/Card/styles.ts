import { applyOpacity, createStyles, RADIUS, SPACING } from '@/lib/theme';

export const useStyles = createStyles(({ colors, cardShadow }) => ({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card, borderWidth: 1, boxShadow: cardShadow },
  neutral: { backgroundColor: colors.card, borderColor: colors.cardBorder },
  accent: { backgroundColor: colors.accentTint, borderColor: applyOpacity(colors.accent, 0.32) },
  warning: { backgroundColor: colors.card, borderColor: applyOpacity(colors.warning, 0.45) },
  rowCard: { padding: 0, paddingVertical: SPACING.xs },
  divider: { height: 1, backgroundColor: colors.divider },
  rowDivider: { marginRight: SPACING.lg },
  segment: { borderLeftWidth: 1, borderRightWidth: 1 },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    paddingTop: SPACING.xs,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    paddingBottom: SPACING.xs,
  },
}));
