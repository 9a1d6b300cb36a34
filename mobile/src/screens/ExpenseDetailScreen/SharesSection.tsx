import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import type { Share } from '@/api/generated';
import { type AmountCaption, CaptionedAmount } from '@/components/Expenses/CaptionedAmount';
import { SharedMoneyNote } from '@/components/Expenses/SharedMoneyNote';
import { PersonAvatar } from '@/components/Shared/Avatar';
import { RowCard } from '@/components/Shared/Card';
import { Row } from '@/components/Shared/Row';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import type { ExpenseContent } from '@/lib/domain/pendingExpenses';
import { formatBasisPoints } from '@/lib/format/percent';
import { usePeople } from '@/lib/hooks/usePeople';

function ShareRow({ share, payerId }: { share: Share; payerId: string }) {
  const { t } = useTranslation();
  const { getPerson, currentPerson } = usePeople();
  const person = getPerson(share.participantId);
  const subtitleParts = compact([
    share.basisPoints !== null && `${formatBasisPoints(share.basisPoints)}%`,
    person.status !== 'member' && t(`expenses.personStatus.${person.status}`),
  ]);

  function getCaption(): AmountCaption | undefined {
    if (person.isCurrentUser) {
      return { text: t('expenses.detail.yourShare') };
    }
    const isLent = payerId === currentPerson.id && share.amountPaise > 0;
    return isLent ? { text: t('expenses.detail.youLent'), color: 'success' } : undefined;
  }

  return (
    <Row
      title={person.label}
      subtitle={subtitleParts.join(' · ')}
      leading={<PersonAvatar person={person} size={40} />}
      trailing={<CaptionedAmount amountPaise={share.amountPaise} caption={getCaption()} />}
    />
  );
}

export function SharesSection({ expense }: { expense: ExpenseContent }) {
  const { t } = useTranslation();
  const { isMoneyShared, splitMode, shares, payerId } = expense;

  return (
    <>
      <SectionHeader
        title={t('expenses.detail.shares')}
        detail={isMoneyShared ? undefined : t(`expenses.detail.splitModes.${splitMode}`)}
      />
      {isMoneyShared ? (
        <SharedMoneyNote />
      ) : (
        <RowCard>
          {shares.map((share) => (
            <ShareRow key={share.participantId} share={share} payerId={payerId} />
          ))}
        </RowCard>
      )}
    </>
  );
}
