import keyBy from 'lodash/keyBy';
import { useTranslation } from 'react-i18next';

import { PersonToggleGrid } from '@/components/Expenses/PersonToggle';
import { PersonAvatar } from '@/components/Shared/Avatar';
import { RowCard } from '@/components/Shared/Card';
import { Row } from '@/components/Shared/Row';
import { TextLink } from '@/components/Shared/TextLink';
import {
  fillBlankShares,
  getTextKey,
  previewSplit,
  type SplitDraft,
  type SplitEntry,
} from '@/lib/domain/splitDraft';
import { formatMoney } from '@/lib/format/money';
import { usePeople } from '@/lib/hooks/usePeople';

import { ShareInput } from './ShareInput';

export interface SplitRowsProps {
  amountPaise: number;
  value: SplitDraft;
  onChange: (draft: SplitDraft) => void;
}

/** The controls of the draft's current mode. Render SplitStatus above the Save button. */
export function SplitRows({ amountPaise, value, onChange }: SplitRowsProps) {
  const { t } = useTranslation();
  const { getPerson } = usePeople();
  const { mode, entries } = value;
  const preview = previewSplit(amountPaise, value);
  const shareById = keyBy(preview.shares, 'participantId');

  function describeShare(participantId: string): string {
    const share = shareById[participantId];
    return share ? formatMoney(share.amountPaise) : t('expenses.split.notSharing');
  }

  function setIncludedIds(includedIds: string[]): void {
    const newEntries = entries.map((entry) => ({
      ...entry,
      isIncluded: includedIds.includes(entry.participantId),
    }));
    onChange({ mode, entries: newEntries });
  }

  function replaceEntry(newEntry: SplitEntry): void {
    const newEntries = entries.map((entry) =>
      entry.participantId === newEntry.participantId ? newEntry : entry,
    );
    onChange({ mode, entries: newEntries });
  }

  if (mode === 'equal') {
    return (
      <PersonToggleGrid
        people={entries.map((entry) => getPerson(entry.participantId))}
        selectedIds={Object.keys(shareById)}
        getCaption={(person) => describeShare(person.id)}
        onChange={setIncludedIds}
      />
    );
  }

  const textKey = getTextKey(mode);
  const filledDraft = fillBlankShares(amountPaise, value);
  return (
    <RowCard>
      {entries.map((entry) => {
        const person = getPerson(entry.participantId);
        return (
          <Row
            key={person.id}
            title={person.label}
            subtitle={describeShare(person.id)}
            leading={<PersonAvatar person={person} size={40} />}
            trailingControl={
              <ShareInput
                mode={mode}
                label={t(`expenses.split.inputLabels.${mode}`, { name: person.label })}
                value={entry[textKey]}
                onChangeText={(text) => replaceEntry({ ...entry, [textKey]: text })}
              />
            }
          />
        );
      })}
      {filledDraft && (
        <TextLink label={t('expenses.split.fillBlanks')} onPress={() => onChange(filledDraft)} />
      )}
    </RowCard>
  );
}
