import { createStyles, MIN_TARGET_SIZE, SPACING } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE + 2,
    paddingBottom: 1,
    borderBottomWidth: 1,
    borderColor: colors.controlBorder,
  },
  focused: { paddingBottom: 0, borderBottomWidth: 2, borderColor: colors.accent },
  invalid: { paddingBottom: 0, borderBottomWidth: 2, borderColor: colors.danger },
  value: { flex: 1, minWidth: 0 },
  currencySign: { marginRight: -6 },
  note: { marginTop: 6 },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  errorText: { flexShrink: 1 },
}));
