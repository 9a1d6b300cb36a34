import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SplitMode } from '@/api/generated';
import { PersonField } from '@/components/Expenses/PersonField';
import { SharedMoneyNote } from '@/components/Expenses/SharedMoneyNote';
import { SplitRows } from '@/components/Expenses/SplitEditor/SplitRows';
import { AppText } from '@/components/Shared/AppText';
import { PersonAvatar } from '@/components/Shared/Avatar';
import { RowCard } from '@/components/Shared/Card';
import { Footnote } from '@/components/Shared/Footnote';
import type { Option } from '@/components/Shared/OptionPicker';
import { Row } from '@/components/Shared/Row';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { Segmented } from '@/components/Shared/Segmented';
import { Stack } from '@/components/Shared/Stack';
import { splitByItem } from '@/lib/domain/splitByItem';
import { formatMoney } from '@/lib/format/money';
import { usePeople } from '@/lib/hooks/usePeople';

import type { ReviewSectionProps } from './useReviewBillController';

type BillSplitMode = SplitMode | 'byItem';

function ItemShares({ controller: { lines, people, totalPaise } }: ReviewSectionProps) {
  const { t } = useTranslation();
  const { getPerson } = usePeople();
  const shares = splitByItem(
    totalPaise,
    lines,
    people.map((person) => person.id),
  );

  function describeSharedLines(participantId: string): string {
    const count = lines.length;
    const sharedCount = lines.filter(
      ({ participantIds }) => participantIds.length === 0 || participantIds.includes(participantId),
    ).length;
    return sharedCount === count
      ? t('review.split.allItems', { count })
      : t('review.split.someItems', { sharedCount, count });
  }

  return (
    <>
      <RowCard>
        {shares.map(({ participantId, amountPaise }) => (
          <Row
            key={participantId}
            title={getPerson(participantId).label}
            subtitle={describeSharedLines(participantId)}
            leading={<PersonAvatar person={getPerson(participantId)} size={40} />}
            trailing={<AppText variant="amount">{formatMoney(amountPaise)}</AppText>}
          />
        ))}
      </RowCard>
      <Footnote text={t('review.split.byItemHint')} />
    </>
  );
}

function BillSplitEditor({ controller }: ReviewSectionProps) {
  const { t } = useTranslation();
  const { form, totalPaise, isSplitByItem } = controller;
  const { value: split, onChange: setSplit } = useController({
    control: form.control,
    name: 'split',
  }).field;
  const modeOptions: Option<BillSplitMode>[] = [
    ...Object.values(SplitMode).map((value) => ({
      value,
      label: t(`expenses.split.modes.${value}`),
    })),
    { value: 'byItem', label: t('review.split.byItem') },
  ];

  function selectMode(mode: BillSplitMode): void {
    form.setValue('isSplitByItem', mode === 'byItem', { shouldDirty: true });
    if (mode !== 'byItem') {
      setSplit({ ...split, mode });
    }
  }

  return (
    <>
      <Segmented
        label={t('expenses.fields.split')}
        options={modeOptions}
        value={isSplitByItem ? 'byItem' : split.mode}
        onChange={selectMode}
      />
      {isSplitByItem ? (
        <ItemShares controller={controller} />
      ) : (
        <SplitRows amountPaise={totalPaise} value={split} onChange={setSplit} />
      )}
    </>
  );
}

export function SplitSection({ controller }: ReviewSectionProps) {
  const { t } = useTranslation();
  const { form, people, isMoneyShared } = controller;
  const { field, fieldState } = useController({ control: form.control, name: 'payerId' });

  if (people.length === 1) {
    return null;
  }
  return (
    <Stack>
      <SectionHeader title={t('review.split.title')} />
      <PersonField
        label={t('expenses.fields.payer')}
        people={people}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {isMoneyShared ? <SharedMoneyNote /> : <BillSplitEditor controller={controller} />}
    </Stack>
  );
}
