import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/lib/theme';

export const styles = StyleSheet.create({
  ring: { alignSelf: 'center', marginTop: SPACING.sm },
  ringCenter: {
    position: 'absolute',
    inset: SPACING.xxl,
    alignItems: 'center',
    justifyContent: 'center',
  },
  targetCard: { flexGrow: 1, padding: 10, borderRadius: RADIUS.chip },
  flexibleText: { flex: 1 },
  mealLog: { marginTop: SPACING.sm, paddingVertical: 0, borderRadius: RADIUS.chip },
  carousel: { marginHorizontal: -SPACING.lg },
  carouselContent: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  recipeTitle: { marginTop: SPACING.sm },
});
