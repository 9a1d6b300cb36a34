import { createStyles, MIN_TARGET_SIZE, RADIUS } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  viewfinder: { flex: 1, width: '88%' },
  inert: { pointerEvents: 'none' },
  side: { flex: 1, alignItems: 'center', gap: 6 },
  sideIcon: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.fill,
  },
  shutter: {
    width: 76,
    height: 76,
    padding: 5,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.onAccent,
  },
  disabledShutter: { opacity: 0.35 },
  shutterFill: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.onAccent },
  thumbnail: { width: 52, height: 68, borderRadius: RADIUS.checkbox },
}));
