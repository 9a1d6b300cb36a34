import { useTranslation } from 'react-i18next';

import { describeBalance } from '@/components/Balances/describeBalance';
import { CaptionedAmount } from '@/components/Expenses/CaptionedAmount';
import { getPersonOptions } from '@/components/Expenses/personOptions';
import { PersonAvatar } from '@/components/Shared/Avatar';
import { RowCard } from '@/components/Shared/Card';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Hero, MoneyFigure } from '@/components/Shared/Hero';
import { Row } from '@/components/Shared/Row';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import type { Person } from '@/lib/domain/people';
import type { Statement, StatementSection } from '@/lib/domain/statement';
import { useStackNavigation } from '@/navigation/useStackNavigation';

function LedgerSection({ tripId, ledgerName, balancePaise, payments }: StatementSection) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const label = t('expenses.balances.settleUp');
  const direction = balancePaise > 0 ? 'from' : 'to';

  return (
    <>
      <SectionHeader
        title={ledgerName}
        link={{
          label,
          accessibilityLabel: `${label}: ${ledgerName}`,
          onPress: () => navigation.navigate('SettleUp', { tripId }),
        }}
      />
      <RowCard>
        {payments.map((payment) => {
          const otherParty = direction === 'from' ? payment.payer : payment.payee;
          return (
            <Row
              key={otherParty.id}
              title={t(`household.statement.${direction}`, getPersonOptions(otherParty))}
              leading={<PersonAvatar person={otherParty} size={40} />}
              trailing={<CaptionedAmount amountPaise={payment.amountPaise} />}
            />
          );
        })}
      </RowCard>
    </>
  );
}

export function StatementSections({ statement, person }: { statement: Statement; person: Person }) {
  const { t } = useTranslation();
  const { sections, netPaise } = statement;
  const label = describeBalance(netPaise, person);

  if (sections.length === 0) {
    return (
      <EmptyState illustration="allSettled" title={label} hint={t('household.statement.settled')} />
    );
  }

  return (
    <>
      <Hero
        label={netPaise === 0 ? t('household.statement.zeroNet') : label}
        caption={t('household.statement.scope')}
      >
        <MoneyFigure amountPaise={Math.abs(netPaise)} />
      </Hero>
      {sections.map((section) => (
        <LedgerSection key={section.tripId ?? 'household'} {...section} />
      ))}
    </>
  );
}
