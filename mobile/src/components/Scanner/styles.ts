import { StyleSheet } from 'react-native';

import { applyOpacity, DARK_COLORS, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/lib/theme';

export const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: DARK_COLORS.background },
  headerScrim: { backgroundColor: DARK_COLORS.backdrop },
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
    pointerEvents: 'box-none',
  },
  panel: {
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: DARK_COLORS.background,
  },
  hint: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: applyOpacity(DARK_COLORS.background, 0.85),
  },
  pressableHint: { borderWidth: 1, borderColor: DARK_COLORS.controlBorder },
  viewfinder: { pointerEvents: 'none' },
  corner: {
    position: 'absolute',
    width: 44,
    height: 44,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: RADIUS.chip,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
});
