import { Icon } from '@/components/Shared/Icon';
import { IconTile } from '@/components/Shared/IconTile';
import { ProductImage } from '@/components/Shared/ProductImage';
import { Row } from '@/components/Shared/Row';
import { formatTime } from '@/lib/format/date';
import type { OutboxEntry } from '@/sync/outbox';

import { describeOperation } from './describeOperation';

export function OperationRow({
  entry,
  isRejected = false,
}: {
  entry: OutboxEntry;
  isRejected?: boolean;
}) {
  const { name, imageUrl, category } = entry.subject;

  return (
    <Row
      isFlush={isRejected}
      title={name}
      subtitle={`${describeOperation(entry)} · ${formatTime(entry.occurredAt)}`}
      leading={
        entry.type === 'create_expense' || entry.type === 'discard_expense' ? (
          <IconTile icon="receipt-outline" />
        ) : (
          <ProductImage imageUrl={imageUrl} category={category} size={40} />
        )
      }
      trailing={!isRejected && <Icon name="time-outline" color="warning" />}
    />
  );
}
