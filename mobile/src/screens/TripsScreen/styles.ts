import { createStyles, RADIUS, SPACING } from '@/lib/theme';

export const TRIP_CARD_HEIGHT = 174;

export const useStyles = createStyles(({ colors }) => ({
  banner: { marginBottom: SPACING.md },
  cardSpacing: { marginTop: SPACING.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TRIP_CARD_HEIGHT,
    paddingRight: SPACING.sm,
  },
  details: { flex: 1 },
  title: { flexWrap: 'wrap', rowGap: 2, marginBottom: 2 },
  name: { maxWidth: '100%' },
  avatars: { flexDirection: 'row', alignItems: 'center', marginLeft: -2 },
  avatar: {
    marginRight: -7,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  hiddenCount: { marginLeft: SPACING.md },
  coverTile: { padding: 2, borderRadius: RADIUS.tile, backgroundColor: colors.tile },
}));
