import clamp from 'lodash/clamp';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';

import type { PantryItem } from '@/api/generated';
import { AppText } from '@/components/Shared/AppText';
import { Card } from '@/components/Shared/Card';
import { ProductImage } from '@/components/Shared/ProductImage';
import { getDaysSince } from '@/lib/domain/forecast';
import { formatQuantity } from '@/lib/format/quantity';

import { useStyles } from './styles';

/** The height of the rest of the screen. The image shrinks so that the answers stay visible. */
const RESERVED_HEIGHT = 620;
const CARD_ENTRANCE = FadeInRight.duration(220);

export function QuestionCard({ item }: { item: PantryItem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const imageSize = clamp(useWindowDimensions().height - RESERVED_HEIGHT, 104, 200);
  const amount = formatQuantity(item.quantity, item.unit);
  const ageDays = getDaysSince(item.lastStockEventAt ?? item.updatedAt);

  return (
    <Animated.View entering={CARD_ENTRANCE} style={styles.question}>
      <Card style={styles.questionCard}>
        <ProductImage imageUrl={item.imageUrl} category={item.category} size={imageSize} />
        <AppText
          role="heading"
          aria-live="polite"
          variant="heading"
          align="center"
          style={styles.questionText}
        >
          {t('stockCheck.question', { name: item.name })}
        </AppText>
        <AppText color="secondary" align="center">
          {ageDays > 0
            ? t('stockCheck.onRecord', { amount, count: ageDays })
            : t('stockCheck.onRecordToday', { amount })}
        </AppText>
      </Card>
    </Animated.View>
  );
}
