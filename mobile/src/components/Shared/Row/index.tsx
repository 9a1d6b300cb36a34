import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { Icon } from '@/components/Shared/Icon';
import { Touchable } from '@/components/Shared/Touchable';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import type { ColorName } from '@/lib/theme';

import { defaultStyles, largeTextStyles } from './styles';

export interface RowProps {
  title: string;
  titleColor?: ColorName;
  isStruckThrough?: boolean;
  /** A string, or nested AppText and Icon elements. */
  subtitle?: ReactNode;
  subtitleIcon?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls are siblings of the pressable area, so a screen reader reaches them separately. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  hasChevron?: boolean;
  /** Removes the horizontal padding, for a row outside a card. */
  isFlush?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function Row({
  title,
  titleColor,
  isStruckThrough = false,
  subtitle,
  subtitleIcon,
  leading,
  trailing,
  leadingControl,
  trailingControl,
  hasChevron = false,
  isFlush = false,
  onPress,
  accessibilityLabel,
}: RowProps) {
  const isLargeText = useIsLargeText();
  const styles = isLargeText ? largeTextStyles : defaultStyles;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText
          variant="rowTitle"
          color={titleColor}
          numberOfLines={isLargeText ? undefined : 2}
          style={isStruckThrough && styles.struckThrough}
        >
          {title}
        </AppText>
        {subtitle ? (
          <View style={styles.subtitle}>
            <AppText variant="detail" color="secondary" style={styles.subtitleText}>
              {subtitle}
            </AppText>
            {subtitleIcon}
          </View>
        ) : null}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );

  return (
    <View style={[styles.row, !isFlush && styles.padded]}>
      {leadingControl ? <View style={styles.leadingControl}>{leadingControl}</View> : null}
      {onPress ? (
        <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={accessibilityLabel} style={styles.content}>
          {content}
        </View>
      )}
      {trailingControl ? <View style={styles.trailingControl}>{trailingControl}</View> : null}
    </View>
  );
}
