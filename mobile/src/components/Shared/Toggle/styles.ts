import { createStyles, MIN_TARGET_SIZE, RADIUS } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.5 },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.checkbox,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  checkedBox: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
  track: {
    width: 52,
    height: 32,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.controlBorder,
  },
  checkedTrack: { backgroundColor: colors.accentFill },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.pill, backgroundColor: colors.onAccent },
}));
