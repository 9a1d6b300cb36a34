import { createStyles, RADIUS, SPACING } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  thumbnails: { marginVertical: SPACING.md },
  thumbnail: { padding: 2, borderRadius: RADIUS.chip, borderWidth: 2, borderColor: 'transparent' },
  currentThumbnail: { borderColor: colors.accent },
  uncountedThumbnail: { opacity: 0.45 },
  countedMark: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.success,
  },
  question: { flexGrow: 1 },
  questionCard: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  questionText: { marginTop: SPACING.md },
  answers: { marginTop: SPACING.lg, marginBottom: SPACING.xs },
  answer: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.raised,
  },
}));
