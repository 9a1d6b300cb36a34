import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { PantryItem, StockEvent } from '@/api/generated';
import { StockEventRow } from '@/components/Pantry/StockEventRow';
import { RowCard } from '@/components/Shared/Card';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { usePeople } from '@/lib/hooks/usePeople';

import { SectionStatus } from './SectionStatus';

const VISIBLE_EVENT_COUNT = 5;

interface HistorySectionProps {
  item: PantryItem;
  query: UseInfiniteQueryResult<StockEvent[]>;
  onSeeAll: () => void;
}

export function HistorySection({ item, query, onSeeAll }: HistorySectionProps) {
  const { t } = useTranslation();
  const { getPerson } = usePeople();
  const events = query.data ?? [];
  const seeAllLink = { label: t('itemDetail.history.seeAll'), onPress: onSeeAll };

  return (
    <>
      <SectionHeader
        title={t('itemDetail.history.title')}
        link={events.length > VISIBLE_EVENT_COUNT ? seeAllLink : undefined}
      />
      {events.length === 0 ? (
        <SectionStatus section="history" query={query} />
      ) : (
        <RowCard>
          {events.slice(0, VISIBLE_EVENT_COUNT).map((event) => (
            <StockEventRow
              key={event.id}
              event={event}
              person={getPerson(event.participantId)}
              unit={item.unit}
            />
          ))}
        </RowCard>
      )}
    </>
  );
}
