import { useWindowDimensions } from 'react-native';

import { createStyles, RADIUS, SPACING } from '@/lib/theme';

/** The screen's width without its gutters and a Card's padding and borders. */
export function useCardContentWidth(): number {
  return useWindowDimensions().width - 4 * SPACING.lg - 2;
}

export const useStyles = createStyles(({ colors }) => ({
  flexible: { flex: 1 },
  summary: { marginTop: SPACING.sm },
  stepper: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: SPACING.xl,
    padding: 5,
    borderRadius: RADIUS.chip + 2,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  stepperButton: { flexGrow: 1, minHeight: 48, borderWidth: 0, backgroundColor: colors.tile },
  stepperAmount: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
  },
  forecastCard: { marginTop: SPACING.lg, gap: SPACING.md },
  statistic: { flexShrink: 1 },
  priceLabels: { flexDirection: 'row', marginTop: SPACING.xs },
  deleteButton: { alignSelf: 'center', marginTop: SPACING.lg },
}));
