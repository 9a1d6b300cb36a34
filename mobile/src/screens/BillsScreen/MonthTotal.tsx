import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ExpenseListState } from '@/components/Expenses/useExpenseList';
import { Hero, MoneyFigure } from '@/components/Shared/Hero';
import { Pulse, SkeletonHero } from '@/components/Shared/Skeleton';
import { SPACING } from '@/lib/theme';

export function MonthTotal({ list: { query, count, totalPaise } }: { list: ExpenseListState }) {
  const { t } = useTranslation();

  if (query.isLoading) {
    return (
      <Pulse>
        <SkeletonHero />
      </Pulse>
    );
  }
  // Without the server's rows, the sum of the pending ones is not the month's total.
  if (!query.data || count === 0) {
    return null;
  }
  return (
    <View style={styles.total}>
      <Hero caption={t('expenses.month.spentAcross', { count })}>
        <MoneyFigure amountPaise={totalPaise} />
      </Hero>
    </View>
  );
}

const styles = StyleSheet.create({ total: { marginTop: -SPACING.md } });
