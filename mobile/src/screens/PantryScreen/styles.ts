import { applyOpacity, createStyles, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/lib/theme';

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

export const useStyles = createStyles(({ colors }) => ({
  wrappingRow: { flexWrap: 'wrap' },
  summary: { paddingTop: 10, paddingBottom: SPACING.sm },
  summaryLinks: { rowGap: 0, marginTop: -SPACING.sm },
  stockCheckLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TARGET_SIZE,
  },
  chips: { marginTop: SPACING.md },
  chipImage: { width: 26, height: 26 },

  strip: { marginHorizontal: -SPACING.lg, marginTop: -SPACING.xs },
  stripContent: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  // The padding contains the cart button, because Android ignores touches outside a parent.
  productCard: {
    paddingTop: SPACING.sm,
    paddingRight: SPACING.sm,
  },
  productName: { marginTop: SPACING.sm },
  cartTarget: {
    ...CENTERED,
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
  },
  cartButton: {
    ...CENTERED,
    width: 38,
    height: 38,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.segment,
  },
  addedCartButton: { backgroundColor: colors.accentFill },

  addOption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 15,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  primaryAddOption: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  addOptionIcon: {
    ...CENTERED,
    width: 44,
    height: 44,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.fill,
  },
  primaryAddOptionIcon: { backgroundColor: applyOpacity(colors.onAccent, 0.18) },
  addOptionText: { flex: 1 },
}));
