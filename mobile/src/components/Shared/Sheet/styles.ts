import { createStyles, RADIUS, SPACING } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
  fullHeightPanel: { flex: 1, backgroundColor: colors.background },
  header: { gap: 10, paddingHorizontal: SPACING.xl, paddingVertical: 10 },
  handle: {
    alignSelf: 'center',
    width: 48,
    height: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.controlBorder,
  },
  title: { flex: 1 },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  footer: { gap: 10, paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
}));
