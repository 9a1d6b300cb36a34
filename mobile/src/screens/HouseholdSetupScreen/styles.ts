import { createStyles, SPACING } from '@/lib/theme';

const CELL_HEIGHT = 56;

export const useStyles = createStyles(({ colors }) => ({
  hint: { maxWidth: 260 },
  cells: { flexDirection: 'row', gap: 6 },
  cell: {
    flex: 1,
    height: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  secondGroupCell: { marginLeft: SPACING.sm },
  activeCell: { borderWidth: 2, borderColor: colors.accent },
  invalidCell: { borderColor: colors.danger },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  codeInput: {
    position: 'absolute',
    width: '100%',
    height: CELL_HEIGHT,
    color: 'transparent',
    opacity: 0.02,
  },
}));
