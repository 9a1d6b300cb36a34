import { useTranslation } from 'react-i18next';

import { SplitMode } from '@/api/generated';
import { Segmented } from '@/components/Shared/Segmented';
import { Stack } from '@/components/Shared/Stack';

import { SplitRows, type SplitRowsProps } from './SplitRows';

/** Chooses how an amount is split, and previews each share. */
export function SplitEditor({ amountPaise, value, onChange }: SplitRowsProps) {
  const { t } = useTranslation();
  const modeOptions = Object.values(SplitMode).map((mode) => ({
    value: mode,
    label: t(`expenses.split.modes.${mode}`),
  }));

  return (
    <Stack>
      <Segmented
        label={t('expenses.fields.split')}
        options={modeOptions}
        value={value.mode}
        onChange={(mode) => onChange({ ...value, mode })}
      />
      <SplitRows amountPaise={amountPaise} value={value} onChange={onChange} />
    </Stack>
  );
}
