import { useTranslation } from 'react-i18next';

import { PersonAvatar } from '@/components/Shared/Avatar';
import { OptionSheet } from '@/components/Shared/OptionSheet';
import type { Person } from '@/lib/domain/people';
import { usePeople } from '@/lib/hooks/usePeople';
import type { SheetState } from '@/lib/hooks/useSheet';

interface SuccessorSheetProps {
  sheet: SheetState;
  successor?: Person;
  onChange: (successor: Person) => void;
}

/** Chooses the next owner among the other members. */
export function SuccessorSheet({ sheet, successor, onChange }: SuccessorSheetProps) {
  const { t } = useTranslation();
  const { members, getPerson } = usePeople();
  const options = members
    .filter((member) => !member.isCurrentUser)
    .map((member) => ({
      value: member.id,
      label: member.name,
      leading: <PersonAvatar person={member} size={40} />,
    }));

  return (
    <OptionSheet
      title={t('household.chooseOwner')}
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      options={options}
      value={successor?.id}
      onChange={(participantId) => onChange(getPerson(participantId))}
    />
  );
}
