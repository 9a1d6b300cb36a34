import { createStyles, RADIUS, SPACING, TYPOGRAPHY } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  calories: { alignItems: 'center', paddingTop: SPACING.md },
  calorieInput: { width: 190, textAlign: 'center', letterSpacing: TYPOGRAPHY.figure.letterSpacing },
  aimCard: {
    flexGrow: 1,
    minHeight: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACING.sm,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  selectedAimCard: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  gramInput: { width: 44, paddingRight: SPACING.xs, textAlign: 'right' },
  macroError: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm, marginTop: -SPACING.sm },
}));
