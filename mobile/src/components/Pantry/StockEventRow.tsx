import { useTranslation } from 'react-i18next';

import type { StockEvent, Unit } from '@/api/generated';
import { AppText } from '@/components/Shared/AppText';
import { PersonAvatar } from '@/components/Shared/Avatar';
import { Row } from '@/components/Shared/Row';
import { getDaysSince } from '@/lib/domain/forecast';
import type { Person } from '@/lib/domain/people';
import { formatCompactDate, formatTime } from '@/lib/format/date';
import { formatQuantity } from '@/lib/format/quantity';

interface StockEventRowProps {
  event: StockEvent;
  person: Person;
  unit: Unit;
}

function getMessageKey({ kind, source, countedQuantity }: StockEvent) {
  if (kind === 'purchase') {
    return source === 'manual' ? 'added' : 'bought';
  }
  if (kind === 'correction') {
    return source === 'manual' ? 'corrected' : 'replaced';
  }
  if (countedQuantity !== null) {
    return 'counted';
  }
  return source === 'recipe' ? 'cooked' : 'used';
}

export function StockEventRow({ event, person, unit }: StockEventRowProps) {
  const { t } = useTranslation();
  const ageDays = getDaysSince(event.at);
  const recentDayNames = [t('itemDetail.today'), t('itemDetail.yesterday')];

  return (
    <Row
      title={t(`itemDetail.history.events.${getMessageKey(event)}`, {
        name: person.label,
        amount: formatQuantity(Math.abs(event.delta), unit),
      })}
      subtitle={`${recentDayNames[ageDays] ?? formatCompactDate(event.at)}, ${formatTime(event.at)}`}
      leading={<PersonAvatar person={person} size={40} />}
      trailing={
        <AppText variant="detail" color="secondary">
          {t('pantry.stock.left', { amount: formatQuantity(event.quantityAfter, unit) })}
        </AppText>
      }
    />
  );
}
