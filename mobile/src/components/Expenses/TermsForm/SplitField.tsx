import { useState } from 'react';
import { useController } from 'react-hook-form';

import { SharedMoneyNote } from '@/components/Expenses/SharedMoneyNote';
import { SplitEditor } from '@/components/Expenses/SplitEditor';
import { usePeople } from '@/lib/hooks/usePeople';

import type { TermsValues } from './terms';
import { useTermsPreview } from './useTermsPreview';

/** The split of the surrounding form. It is left out when there is nothing to decide. */
export function SplitField({ isMoneyShared }: { isMoneyShared: boolean }) {
  const { getPerson } = usePeople();
  const { amountPaise, split } = useTermsPreview();
  const { field } = useController<TermsValues, 'split'>({ name: 'split' });

  const hasFormerMember = split.entries.some(
    (entry) => getPerson(entry.participantId).status === 'former',
  );
  // Such a split can block saving, so it must stay editable even when nobody owes anything.
  const isCustomSplit = split.mode !== 'equal' || hasFormerMember;
  const [wasCustomSplit] = useState(isCustomSplit);
  const createsDebts = !isMoneyShared && split.entries.length > 1;

  return (
    <>
      {isMoneyShared && <SharedMoneyNote />}
      {(createsDebts || isCustomSplit || wasCustomSplit) && (
        <SplitEditor amountPaise={amountPaise} value={split} onChange={field.onChange} />
      )}
    </>
  );
}
