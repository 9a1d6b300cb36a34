import { t } from 'i18next';

import { PersonAvatar } from '@/components/Shared/Avatar';
import { PressableField } from '@/components/Shared/Field';
import { OptionSheet } from '@/components/Shared/OptionSheet';
import type { Person } from '@/lib/domain/people';
import { usePeople } from '@/lib/hooks/usePeople';
import { useSheet } from '@/lib/hooks/useSheet';

/** Returns `person` as an option of an OptionSheet. */
export function buildPersonOption(person: Person, avatarSize = 40) {
  return {
    value: person.id,
    label: person.label,
    description:
      person.status === 'member' ? undefined : t(`expenses.personStatus.${person.status}`),
    leading: <PersonAvatar person={person} size={avatarSize} />,
  };
}

export interface PersonFieldProps {
  label: string;
  people: Person[];
  /** A participant id. */
  value: string;
  error?: string;
  onChange: (participantId: string) => void;
}

export function PersonField({ label, people, value, error, onChange }: PersonFieldProps) {
  const { getPerson } = usePeople();
  const sheet = useSheet();

  return (
    <>
      <PressableField
        label={label}
        valueText={getPerson(value).label}
        error={error}
        onPress={sheet.open}
      />
      <OptionSheet
        title={label}
        options={people.map((person) => buildPersonOption(person))}
        value={value}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onChange={onChange}
      />
    </>
  );
}
