import { StyleSheet } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { Card } from '@/components/Shared/Card';
import { Illustration } from '@/components/Shared/Illustration';
import { Touchable } from '@/components/Shared/Touchable';
import type { IllustrationName } from '@/lib/constants/illustrations';
import { SPACING } from '@/lib/theme';

interface DestinationCardProps {
  illustration: IllustrationName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export function DestinationCard({ illustration, title, subtitle, onPress }: DestinationCardProps) {
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <Card style={styles.card}>
        <Illustration name={illustration} maxSize={108} />
        <AppText variant="title" align="center">
          {title}
        </AppText>
        <AppText variant="detail" color="secondary" align="center">
          {subtitle}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
});
