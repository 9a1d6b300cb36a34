import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useStyles } from './styles';

/** Where the text of a Row starts after a 40 wide leading tile. */
const DEFAULT_DIVIDER_INSET = 68;

interface CardProps {
  children: ReactNode;
  tone?: 'neutral' | 'accent' | 'warning';
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, tone = 'neutral', style }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, styles[tone], style]}>{children}</View>;
}

export function Divider({ inset }: { inset?: number }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.divider, inset !== undefined && [styles.rowDivider, { marginLeft: inset }]]}
    />
  );
}

/** A card of Rows with a divider between each pair. */
export function RowCard({
  children,
  dividerInset = DEFAULT_DIVIDER_INSET,
  tone,
  style,
}: CardProps & { dividerInset?: number }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card tone={tone} style={[styles.rowCard, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={dividerInset} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface CardSegmentProps extends Omit<CardProps, 'style'> {
  isFirst: boolean;
  isLast: boolean;
  dividerInset?: number;
}

/** One Row of a virtualised list. Adjacent segments look like one RowCard. */
export function CardSegment({
  children,
  isFirst,
  isLast,
  tone = 'neutral',
  dividerInset = DEFAULT_DIVIDER_INSET,
}: CardSegmentProps) {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.segment,
        styles[tone],
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
      ]}
    >
      {!isFirst && <Divider inset={dividerInset} />}
      {children}
    </View>
  );
}
