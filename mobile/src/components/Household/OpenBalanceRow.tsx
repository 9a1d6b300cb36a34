import { useTranslation } from 'react-i18next';

import { useBalancesQuery } from '@/api/balances';
import { IconTile } from '@/components/Shared/IconTile';
import { Row } from '@/components/Shared/Row';
import { TextLink } from '@/components/Shared/TextLink';
import type { Person } from '@/lib/domain/people';
import { formatMoney } from '@/lib/format/money';
import { useStackNavigation } from '@/navigation/useStackNavigation';

interface OpenBalanceRowProps {
  person: Person;
  /** Closes the sheet that contains the row, before Settle Up opens. */
  onNavigate: () => void;
}

/** States the household balance of someone who is about to leave. */
export function OpenBalanceRow({ person, onNavigate }: OpenBalanceRowProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { data, isFetching } = useBalancesQuery();

  if (!data) {
    return (
      <Row
        title={t(isFetching ? 'common.loading' : 'household.balance.unknown')}
        leading={<IconTile icon="wallet-outline" />}
      />
    );
  }
  const amountPaise =
    data.balances.find(({ participantId }) => participantId === person.id)?.amountPaise ?? 0;
  if (amountPaise === 0) {
    return (
      <Row
        title={t('household.balance.settled')}
        subtitle={t('household.balance.settledHint')}
        leading={<IconTile icon="checkmark" tone="success" />}
      />
    );
  }

  function openSettleUp(): void {
    onNavigate();
    navigation.navigate('SettleUp');
  }

  const subject = person.isCurrentUser ? 'you' : 'other';
  const direction = amountPaise < 0 ? 'owes' : 'isOwed';
  return (
    <Row
      title={t(`household.balance.${subject}.${direction}`, {
        name: person.shortName,
        amount: formatMoney(Math.abs(amountPaise)),
      })}
      subtitle={t('household.balance.staysOnRecord')}
      leading={<IconTile icon="wallet-outline" tone="warning" />}
      trailingControl={<TextLink label={t('household.balance.settleUp')} onPress={openSettleUp} />}
    />
  );
}
