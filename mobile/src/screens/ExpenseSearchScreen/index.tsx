import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExpenseList } from '@/components/Expenses/ExpenseList';
import { useExpenseList } from '@/components/Expenses/useExpenseList';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Header } from '@/components/Shared/Header';
import { Screen } from '@/components/Shared/Screen';
import { SearchField } from '@/components/Shared/SearchField';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { MAX_EXPENSE_TITLE_LENGTH } from '@/lib/constants/limits';
import { formatMoney } from '@/lib/format/money';
import { useDebouncedValue } from '@/lib/hooks/useDebouncedValue';

/** Searches the household's expenses of every month. */
export function ExpenseSearchScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim());
  const list = useExpenseList({ q: searchQuery });

  const listHeader = (
    <>
      <SearchField
        autoFocus
        label={t('expenses.search.title')}
        placeholder={t('expenses.search.placeholder')}
        maxLength={MAX_EXPENSE_TITLE_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      <View style={styles.summary}>
        {list.count > 0 && (
          <SectionHeader
            title={t('expenses.search.count', { count: list.count })}
            hint={formatMoney(list.totalPaise)}
          />
        )}
      </View>
    </>
  );
  const emptyState = (
    <EmptyState
      illustration="noResults"
      title={
        searchQuery
          ? t('expenses.search.noMatch', { query: searchQuery })
          : t('expenses.search.noBills')
      }
      hint={t('expenses.search.hint')}
    />
  );

  return (
    <Screen header={<Header title={t('expenses.search.title')} />}>
      <ExpenseList
        list={list}

        header={listHeader}
        emptyState={emptyState}
      />
    </Screen>
  );
}

// The reserved height keeps the list still while a search loads.
const styles = StyleSheet.create({ summary: { minHeight: 56 } });
