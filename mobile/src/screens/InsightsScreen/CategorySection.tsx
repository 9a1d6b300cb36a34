import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CategoryTotal } from '@/api/generated';
import { AppText } from '@/components/Shared/AppText';
import { Card } from '@/components/Shared/Card';
import { ProgressBar } from '@/components/Shared/ProgressBar';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { Inline } from '@/components/Shared/Stack';
import { getSpendingChange } from '@/lib/domain/insights';
import { formatMonthName } from '@/lib/format/date';
import { groupDigits } from '@/lib/format/decimal';
import { formatMoney } from '@/lib/format/money';
import { EXPENSE_TYPE_COLORS } from '@/lib/theme';

import { ChangeText } from './ChangeText';
import { useStyles } from './styles';

/** A shorter bar would be narrower than its rounded ends. */
const MIN_BAR_FRACTION = 0.04;

function formatPercent(percent: number): string {
  return percent === 0 ? '<1%' : `${groupDigits(String(percent))}%`;
}

function CategoryRow({
  category,
  largestPaise,
}: {
  category: CategoryTotal;
  largestPaise: number;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { type, totalPaise } = category;
  const name = t(`common.expenseTypes.${type}`);
  const amount = formatMoney(totalPaise);
  const change = getSpendingChange(category);
  const percent = 'percent' in change ? formatPercent(change.percent) : '';
  const changeLabel = t(`insights.categoryChange.${change.direction}`, { percent });

  return (
    <View accessible aria-label={`${name}, ${amount}, ${changeLabel}`} style={styles.category}>
      <Inline style={styles.categoryText}>
        <AppText variant="rowTitle">{name}</AppText>
        {'percent' in change ? (
          <ChangeText direction={change.direction} variant="caption" text={percent} />
        ) : (
          <AppText variant="caption" color="secondary">
            {changeLabel}
          </AppText>
        )}
        <AppText variant="rowTitle" style={styles.categoryAmount}>
          {amount}
        </AppText>
      </Inline>
      <ProgressBar
        height={12}
        fraction={totalPaise === 0 ? 0 : Math.max(totalPaise / largestPaise, MIN_BAR_FRACTION)}
        hexColor={EXPENSE_TYPE_COLORS[type]}
      />
    </View>
  );
}

interface CategorySectionProps {
  categories: CategoryTotal[];
  previousMonth: string;
}

export function CategorySection({ categories, previousMonth }: CategorySectionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const largestPaise = Math.max(...categories.map((category) => category.totalPaise));

  return (
    <>
      <SectionHeader
        title={t('insights.byCategory')}
        hint={t('insights.against', { month: formatMonthName(previousMonth) })}
      />
      <Card style={styles.categories}>
        {categories.map((category) => (
          <CategoryRow key={category.type} category={category} largestPaise={largestPaise} />
        ))}
      </Card>
    </>
  );
}
