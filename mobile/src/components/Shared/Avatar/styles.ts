import { AVATAR_TEXT_COLOR, createStyles, RADIUS, TYPOGRAPHY } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  avatar: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  outline: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    backgroundColor: colors.raised,
  },
  initial: { fontFamily: TYPOGRAPHY.title.fontFamily, color: AVATAR_TEXT_COLOR },
  outlinedInitial: { color: colors.secondary },
}));
