import { createStyles, MIN_TARGET_SIZE, RADIUS } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  neutral: { backgroundColor: colors.fill, borderWidth: 1, borderColor: colors.cardBorder },
  accent: { backgroundColor: colors.accentFill },
  plain: {},
  disabled: { opacity: 0.35 },
}));
