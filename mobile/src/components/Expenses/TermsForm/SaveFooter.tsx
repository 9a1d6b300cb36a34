import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SplitStatus } from '@/components/Expenses/SplitEditor/SplitStatus';
import { Button } from '@/components/Shared/Button';
import { FieldError, FormErrorBanner } from '@/components/Shared/Field';
import type { Person } from '@/lib/domain/people';
import { usePeople } from '@/lib/hooks/usePeople';

import type { TermsValues } from './terms';
import { useTermsPreview } from './useTermsPreview';

interface SaveFooterProps {
  /** When given, a payer or sharer outside this list blocks saving. */
  allowedPeople?: Person[];
  isSaving: boolean;
  onSave: () => void;
}

/** The surrounding form's Save button, and the reason when it is disabled. */
export function SaveFooter({ allowedPeople, isSaving, onSave }: SaveFooterProps) {
  const { t } = useTranslation();
  const { getPerson } = usePeople();
  const { control } = useFormContext<TermsValues>();
  const { amountPaise, split, payerId, preview } = useTermsPreview();
  const namedIds = [payerId, ...preview.shares.map((share) => share.participantId)];
  const disallowedId =
    allowedPeople && namedIds.find((id) => !allowedPeople.some((person) => person.id === id));

  return (
    <>
      <FormErrorBanner control={control} />
      <SplitStatus amountPaise={amountPaise} draft={split} />
      {disallowedId ? (
        <FieldError
          message={t('expenses.form.personLeft', { name: getPerson(disallowedId).shortName })}
        />
      ) : null}
      <Button
        label={t('common.save')}
        isDisabled={preview.problem !== null || disallowedId !== undefined}
        isBusy={isSaving}
        onPress={onSave}
      />
    </>
  );
}
