import { createStyles, MIN_TARGET_SIZE, RADIUS } from '@/lib/theme';

const TRACK_HEIGHT = 5;
const THUMB_SIZE = 28;

export const useStyles = createStyles(({ colors }) => ({
  slider: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: MIN_TARGET_SIZE / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.cardBorder,
  },
  selection: { height: TRACK_HEIGHT, backgroundColor: colors.accent },
  thumbTarget: { position: 'absolute', padding: (MIN_TARGET_SIZE - THUMB_SIZE) / 2 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: colors.accent,
    backgroundColor: colors.onAccent,
  },
}));
