import { Children } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { SPACING } from '@/lib/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

/** Lays out children vertically. */
export function Stack({ gap = 'md', align, justify, style, ...props }: StackProps) {
  return (
    <View
      style={[{ gap: SPACING[gap], alignItems: align, justifyContent: justify }, style]}
      {...props}
    />
  );
}

/** Lays out children horizontally, at their own widths. */
export function Inline({ gap = 'sm', align = 'center', style, ...props }: StackProps) {
  return <Stack gap={gap} align={align} style={[styles.row, style]} {...props} />;
}

interface ColumnsProps extends StackProps {
  /** For graphics, which do not grow with the text. */
  isAlwaysHorizontal?: boolean;
}

/** Lays out children horizontally, at equal widths. With large text they are stacked. */
export function Columns({ isAlwaysHorizontal, children, style, ...props }: ColumnsProps) {
  const isHorizontal = !useIsLargeText() || isAlwaysHorizontal;

  return (
    <Stack style={[isHorizontal && styles.row, style]} {...props}>
      {Children.map(children, (child) =>
        child ? <View style={isHorizontal && styles.column}>{child}</View> : null,
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, column: { flex: 1 } });
