import { useTranslation } from 'react-i18next';

import { type Guest, mergeGuest } from '@/api/generated';
import { useGuestsQuery } from '@/api/guests';
import { buildPersonOption } from '@/components/Expenses/PersonField';
import { getPersonOptions } from '@/components/Expenses/personOptions';
import { Avatar } from '@/components/Shared/Avatar';
import { RowCard } from '@/components/Shared/Card';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { OptionSheet } from '@/components/Shared/OptionSheet';
import { Row } from '@/components/Shared/Row';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { TextLink } from '@/components/Shared/TextLink';
import type { Person } from '@/lib/domain/people';
import { formatMoney } from '@/lib/format/money';
import { useConfirmation } from '@/lib/hooks/useConfirmation';
import { usePeople } from '@/lib/hooks/usePeople';
import { useSheet } from '@/lib/hooks/useSheet';

function requestMerge({ guest, member }: { guest: Guest; member: Person }) {
  return mergeGuest({ path: { id: guest.id }, body: { participantId: member.id } });
}

function GuestRow({
  guest: { name, balancePaise },
  onMerge,
}: {
  guest: Guest;
  onMerge: () => void;
}) {
  const { t } = useTranslation();
  const label = t(usePeople().isOwner ? 'household.guests.hasJoined' : 'household.guests.isMe');
  const direction = balancePaise > 0 ? 'isOwed' : 'owes';
  const amount = formatMoney(Math.abs(balancePaise));

  return (
    <Row
      title={name}
      subtitle={balancePaise !== 0 && t(`household.guests.${direction}`, { amount })}
      leading={<Avatar isOutlined name={name} colorIndex={0} size={40} />}
      trailingControl={
        <TextLink label={label} accessibilityLabel={`${name}: ${label}`} onPress={onMerge} />
      }
    />
  );
}

/** Merges a guest who has joined into their member: any member for the owner, otherwise the user. */
export function GuestSection() {
  const { t } = useTranslation();
  const { members, currentPerson, isOwner, getPerson } = usePeople();
  const guests = useGuestsQuery().data ?? [];
  const memberSheet = useSheet<Guest>();
  const merge = useConfirmation({ sendRequest: requestMerge });
  const selectedGuest = memberSheet.value;
  const nameOptions = merge.subject && {
    ...getPersonOptions(merge.subject.member),
    guestName: merge.subject.guest.name,
  };

  function startMerge(guest: Guest): void {
    if (isOwner) {
      memberSheet.open(guest);
    } else {
      merge.open({ guest, member: currentPerson });
    }
  }

  return (
    <>
      {guests.length > 0 && (
        <>
          <SectionHeader
            title={t('trips.form.guests')}
            detail={guests.length}
            hint={t('household.guests.hint')}
          />
          <RowCard>
            {guests.map((guest) => (
              <GuestRow key={guest.id} guest={guest} onMerge={() => startMerge(guest)} />
            ))}
          </RowCard>
        </>
      )}
      {selectedGuest && (
        <OptionSheet
          title={t('splitwise.mapping.question', { name: selectedGuest.name })}
          options={members.map((member) => buildPersonOption(member))}
          value={undefined}
          isOpen={memberSheet.isOpen}
          onClose={memberSheet.close}
          onChange={(memberId) => merge.open({ guest: selectedGuest, member: getPerson(memberId) })}
        />
      )}
      {nameOptions && (
        <ConfirmSheet
          {...merge.sheetProps}
          tone="warning"
          icon="people-outline"
          title={t('household.guests.merge.title', nameOptions)}
          message={t('household.guests.merge.message', nameOptions)}
          confirmLabel={t('household.guests.merge.confirm')}
        />
      )}
    </>
  );
}
