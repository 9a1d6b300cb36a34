import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PersonField } from '@/components/Expenses/PersonField';
import { Columns } from '@/components/Shared/Stack';
import type { Person } from '@/lib/domain/people';

import type { SettlementForm } from './useSettlementForm';

const FIELD_NAMES = ['fromId', 'toId'] as const;

/** Chooses the payer and the payee of a payment that is not in the plan. */
export function PartyFields({ form, people }: { form: SettlementForm; people: Person[] }) {
  const { t } = useTranslation();

  return (
    <Columns gap="xl">
      {FIELD_NAMES.map((name) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          rules={{ deps: 'toId' }}
          render={({ field, fieldState }) => (
            <PersonField
              label={t(`settle.unplanned.${name}`)}
              people={people}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      ))}
    </Columns>
  );
}
