import { applyOpacity, createStyles, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/lib/theme';

export const useStyles = createStyles(({ colors, accentShadow }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  large: { minHeight: 54, borderRadius: RADIUS.button, paddingHorizontal: SPACING.lg },
  pill: { minHeight: MIN_TARGET_SIZE, borderRadius: RADIUS.pill, paddingHorizontal: 14 },
  accent: { backgroundColor: colors.accentFill, boxShadow: accentShadow },
  neutral: { backgroundColor: colors.fill, borderWidth: 1, borderColor: colors.cardBorder },
  destructive: {
    backgroundColor: colors.dangerTint,
    borderWidth: 1,
    borderColor: applyOpacity(colors.danger, 0.4),
  },
  text: {},
  inverse: { backgroundColor: colors.text, borderRadius: RADIUS.pill },
  disabled: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.divider },
  label: { flexShrink: 1 },
}));
