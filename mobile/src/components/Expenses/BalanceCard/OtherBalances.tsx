import orderBy from 'lodash/orderBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Balance } from '@/api/generated';
import { AppText } from '@/components/Shared/AppText';
import { PersonAvatar } from '@/components/Shared/Avatar';
import { ProgressBar } from '@/components/Shared/ProgressBar';
import { Columns, Inline, Stack } from '@/components/Shared/Stack';
import { TextLink } from '@/components/Shared/TextLink';
import { formatMoney } from '@/lib/format/money';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { usePeople } from '@/lib/hooks/usePeople';
import { useTheme } from '@/lib/theme';

const MAX_COLUMN_COUNT = 2;
const COLLAPSED_ROW_COUNT = 5;

/** Everyone else's open balance, largest first: side by side for a few, and as bars for more. */
export function OtherBalances({ balances }: { balances: Balance[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getPerson } = usePeople();
  const isLargeText = useIsLargeText();
  const [isExpanded, setIsExpanded] = useState(false);
  const unorderedRows = balances.map(({ participantId, amountPaise }) => ({
    person: getPerson(participantId),
    magnitudePaise: Math.abs(amountPaise),
    direction: t(amountPaise > 0 ? 'expenses.balances.isOwed' : 'expenses.balances.owes'),
    hexColor: amountPaise > 0 ? colors.success : colors.danger,
  }));
  const rows = orderBy(unorderedRows, 'magnitudePaise', 'desc');
  const largestPaise = Math.max(...rows.map((row) => row.magnitudePaise));

  // With large text, Columns stacks its children and there is no room for bars.
  if (rows.length <= MAX_COLUMN_COUNT || isLargeText) {
    return (
      <Columns>
        {rows.map(({ person, magnitudePaise, direction }) => (
          <Inline accessible key={person.id}>
            <PersonAvatar person={person} size={28} />
            <View style={styles.flexible}>
              <BalanceLabel name={person.shortName} direction={direction} />
              <AppText variant="control">{formatMoney(magnitudePaise)}</AppText>
            </View>
          </Inline>
        ))}
      </Columns>
    );
  }

  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Stack gap="sm">
      {visibleRows.map(({ person, magnitudePaise, direction, hexColor }) => (
        <Inline accessible key={person.id}>
          <PersonAvatar person={person} size={24} />
          <View style={styles.flexible}>
            <BalanceLabel name={person.shortName} direction={direction} />
          </View>
          <View style={styles.bar}>
            <ProgressBar fraction={magnitudePaise / largestPaise} hexColor={hexColor} />
          </View>
          <AppText variant="control" align="right" style={styles.amount}>
            {formatMoney(magnitudePaise)}
          </AppText>
        </Inline>
      ))}
      {visibleRows.length < rows.length && (
        <TextLink
          label={t('expenses.showMore', { hiddenCount: rows.length - visibleRows.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Stack>
  );
}

/** A long `name` is truncated, and `direction` never is. */
function BalanceLabel({ name, direction }: { name: string; direction: string }) {
  return (
    <Inline gap="xs" style={styles.label}>
      <AppText variant="detail" numberOfLines={1}>
        {name}
      </AppText>
      <AppText variant="detail" color="secondary">
        {direction}
      </AppText>
    </Inline>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  label: { flexWrap: 'wrap', rowGap: 0 },
  bar: { width: '20%' },
  amount: { minWidth: 84, fontVariant: ['tabular-nums'] },
});
