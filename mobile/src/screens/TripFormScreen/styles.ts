import { createStyles, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  cover: {
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  selectedCover: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.accentTint },
  guests: { flexWrap: 'wrap' },
  guest: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  guestName: { flexShrink: 1 },
}));
