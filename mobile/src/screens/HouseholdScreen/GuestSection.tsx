import { useTranslation } from 'react-i18next';

import { type Guest, mergeGuest } from '@/api/generated';
import { useGuestsQuery } from '@/api/guests';
import { buildPersonOption } from '@/components/Expenses/PersonField';
import { getPersonOptions } from '@/components/Expenses/personOptions';
import { RowCard } from '@/components/Shared/Card';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { OptionSheet } from '@/components/Shared/OptionSheet';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import type { Person } from '@/lib/domain/people';
import { useConfirmation } from '@/lib/hooks/useConfirmation';
import { usePeople } from '@/lib/hooks/usePeople';
import { useSheet } from '@/lib/hooks/useSheet';

import { GuestRow } from './GuestRow';

function requestMerge({ guest, member }: { guest: Guest; member: Person }) {
  return mergeGuest({ path: { id: guest.id }, body: { participantId: member.id } });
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
