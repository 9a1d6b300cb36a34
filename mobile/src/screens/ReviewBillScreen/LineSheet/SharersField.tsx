import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PersonToggleGrid } from '@/components/Expenses/PersonToggle';
import { AppText } from '@/components/Shared/AppText';
import { FieldError } from '@/components/Shared/Field';
import { Stack } from '@/components/Shared/Stack';
import type { Person } from '@/lib/domain/people';
import { splitEqually } from '@/lib/domain/split';
import { formatMoney, parseMoney } from '@/lib/format/money';

import type { LineFormValues } from './useLineForm';

export function SharersField({ people }: { people: Person[] }) {
  const { t } = useTranslation();
  const { control } = useFormContext<LineFormValues>();
  const { field, fieldState } = useController({ control, name: 'participantIds' });
  const pricePaise = parseMoney(useWatch({ control, name: 'pricePaise' })) ?? 0;
  const sharers = people.filter((person) => field.value.includes(person.id));
  const amounts = splitEqually(pricePaise, sharers.length);

  function describeShare(person: Person): string {
    const amountPaise = amounts[sharers.indexOf(person)];
    return amountPaise === undefined ? t('expenses.split.notSharing') : formatMoney(amountPaise);
  }

  return (
    <Stack gap="sm">
      <AppText role="heading" variant="label" color="secondary">
        {t('review.line.sharers')}
      </AppText>
      <PersonToggleGrid
        people={people}
        selectedIds={field.value}
        getCaption={describeShare}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </Stack>
  );
}
