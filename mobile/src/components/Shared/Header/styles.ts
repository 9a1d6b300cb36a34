import {
  applyOpacity,
  createStyles,
  HEADER_HEIGHT,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
} from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, overflow: 'hidden' },
  outline: {
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
    borderBottomWidth: 1,
    borderColor: applyOpacity(colors.accent, 0.16),
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    height: HEADER_HEIGHT,
    paddingHorizontal: SPACING.md,
  },
  side: { flexDirection: 'row', flexGrow: 1, flexBasis: 0, minWidth: MIN_TARGET_SIZE },
  trailingSide: { justifyContent: 'flex-end' },
  actions: { flexDirection: 'row' },
  profileButton: { padding: SPACING.xs },
  title: { flexShrink: 1, paddingHorizontal: SPACING.sm },
}));
