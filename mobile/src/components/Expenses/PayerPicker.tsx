import { useTranslation } from 'react-i18next';

import { PersonAvatar } from '@/components/Shared/Avatar';
import { PressableField } from '@/components/Shared/Field';
import { OptionSheet } from '@/components/Shared/OptionSheet';
import type { Person } from '@/lib/domain/people';
import { usePeople } from '@/lib/hooks/usePeople';
import { useSheet } from '@/lib/hooks/useSheet';

interface PayerPickerProps {
  people: Person[];
  /** The payer's participant id. */
  value: string;
  onChange: (payerId: string) => void;
}

export function PayerSheet({
  people,
  ...props
}: PayerPickerProps & { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const options = people.map((person) => ({
    value: person.id,
    label: person.label,
    description:
      person.status === 'member' ? undefined : t(`expenses.personStatus.${person.status}`),
    leading: <PersonAvatar person={person} size={40} />,
  }));

  return <OptionSheet title={t('expenses.fields.payer')} options={options} {...props} />;
}

export function PayerField({ error, ...props }: PayerPickerProps & { error?: string }) {
  const { t } = useTranslation();
  const { getPerson } = usePeople();
  const sheet = useSheet();

  return (
    <>
      <PressableField
        label={t('expenses.fields.payer')}
        valueText={getPerson(props.value).label}
        error={error}
        onPress={sheet.open}
      />
      <PayerSheet isOpen={sheet.isOpen} onClose={sheet.close} {...props} />
    </>
  );
}
