import { useTranslation } from 'react-i18next';

import { describeBalance } from '@/components/Balances/describeBalance';
import { AppText } from '@/components/Shared/AppText';
import { Avatar, PersonAvatar } from '@/components/Shared/Avatar';
import { RowCard } from '@/components/Shared/Card';
import { Row } from '@/components/Shared/Row';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import type { NameMapping } from '@/lib/domain/importMapping';
import type { Person } from '@/lib/domain/people';
import { formatMoney } from '@/lib/format/money';

/** `person` is undefined for a new guest, and for a name that is not mapped yet. */
function BalanceRow({ mapping, person }: { mapping: NameMapping; person: Person | undefined }) {
  const { balancePaise, name } = mapping;
  const ownColor = balancePaise < 0 ? 'danger' : 'success';

  return (
    <Row
      title={describeBalance(balancePaise, person ?? { isCurrentUser: false, shortName: name })}
      leading={
        person ? <PersonAvatar person={person} /> : <Avatar isOutlined name={name} colorIndex={0} />
      }
      trailing={
        <AppText variant="amount" color={person?.isCurrentUser ? ownColor : 'text'}>
          {formatMoney(Math.abs(balancePaise))}
        </AppText>
      }
    />
  );
}

export function OpeningBalances({
  mappings,
  candidates,
}: {
  mappings: NameMapping[];
  candidates: Person[];
}) {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t('splitwise.balances.title')} hint={t('splitwise.balances.hint')} />
      <RowCard dividerInset={64}>
        {mappings.map((mapping) => (
          <BalanceRow
            key={mapping.name}
            mapping={mapping}
            person={candidates.find(({ id }) => id === mapping.choice)}
          />
        ))}
      </RowCard>
    </>
  );
}
