import { StyleSheet } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { Inline } from '@/components/Shared/Stack';
import { TextLink, type TextLinkProps } from '@/components/Shared/TextLink';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { MIN_TARGET_SIZE, SPACING } from '@/lib/theme';

interface SectionHeaderProps {
  title: string;
  /** A count or qualifier directly after the title. */
  detail?: string | number;
  /** Text at the trailing edge. */
  hint?: string;
  link?: TextLinkProps;
}

export function SectionHeader({ title, detail, hint, link }: SectionHeaderProps) {
  const isLargeText = useIsLargeText();

  return (
    <Inline style={[styles.header, isLargeText && styles.wrappingHeader]}>
      <Inline align="baseline" style={styles.title}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        {detail !== undefined && <AppText color="muted">{detail}</AppText>}
      </Inline>
      {hint ? (
        <AppText variant="detail" color="secondary" align="right" style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
      {link && <TextLink {...link} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TARGET_SIZE, marginTop: SPACING.md },
  wrappingHeader: { flexWrap: 'wrap', rowGap: 0, paddingVertical: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1, flexWrap: 'wrap', rowGap: 0 },
  hint: { flexShrink: 1 },
});
