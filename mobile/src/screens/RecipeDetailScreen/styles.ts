import { createStyles, RADIUS, SPACING } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  illustration: { width: 212, height: 212, alignSelf: 'center', marginBottom: -SPACING.lg },
  photo: { width: '100%', aspectRatio: 3 / 2, borderRadius: RADIUS.card },
  badges: { flexWrap: 'wrap', marginBottom: SPACING.lg },
  nutrientCard: { gap: SPACING.md },
  nutrientGrid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    rowGap: SPACING.md,
  },
  nutrientCell: { flexGrow: 1, flexBasis: '40%' },
  nutrientHeading: { flexWrap: 'wrap', rowGap: 0 },
  stepNumber: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
  stepText: { flex: 1, paddingTop: 2, fontSize: 16, lineHeight: 24 },
  sourceNote: { marginTop: SPACING.lg },
  flexible: { flex: 1 },
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  amountField: {
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  invalidField: { borderColor: colors.danger },
  amountInput: { width: 60, textAlign: 'right' },
  amountUnit: { minWidth: 20 },
}));
