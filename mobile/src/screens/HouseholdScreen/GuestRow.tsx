import { useTranslation } from 'react-i18next';

import type { Guest } from '@/api/generated';
import { Avatar } from '@/components/Shared/Avatar';
import { Row } from '@/components/Shared/Row';
import { TextLink } from '@/components/Shared/TextLink';
import { formatMoney } from '@/lib/format/money';
import { usePeople } from '@/lib/hooks/usePeople';
import { useReplica } from '@/sync/hooks';

export function GuestRow({ guest, onMerge }: { guest: Guest; onMerge: () => void }) {
  const { t } = useTranslation();
  const { isOwner } = usePeople();
  const trips = Object.values(useReplica((replica) => replica.trips));
  const { id, name, balancePaise } = guest;

  const label = t(isOwner ? 'household.guests.hasJoined' : 'household.guests.isMe');
  const direction = balancePaise > 0 ? 'isOwed' : 'owes';
  const amount = formatMoney(Math.abs(balancePaise));
  // Guests of different trips can have the same name.
  const trip = trips.find(({ participantIds }) => participantIds.includes(id));

  return (
    <Row
      title={trip ? `${name} · ${trip.name}` : name}
      subtitle={balancePaise !== 0 && t(`household.guests.${direction}`, { amount })}
      leading={<Avatar isOutlined name={name} colorIndex={0} size={40} />}
      trailingControl={
        <TextLink label={label} accessibilityLabel={`${name}: ${label}`} onPress={onMerge} />
      }
    />
  );
}
