import { Platform } from 'react-native';

import { createStyles, PAPER_COLORS, RADIUS, SPACING } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  oldStockCard: { marginTop: SPACING.lg },
  printedLine: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: PAPER_COLORS.background,
  },
  printedText: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    color: PAPER_COLORS.text,
  },
  flexible: { flex: 1 },
}));
