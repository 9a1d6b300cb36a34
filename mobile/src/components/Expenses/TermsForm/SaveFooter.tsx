import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SplitStatus } from '@/components/Expenses/SplitEditor/SplitStatus';
import { Button } from '@/components/Shared/Button';
import { FieldError, FormErrorBanner } from '@/components/Shared/Field';
import { Inline } from '@/components/Shared/Stack';
import { TextLink } from '@/components/Shared/TextLink';
import type { Person } from '@/lib/domain/people';
import { usePeople } from '@/lib/hooks/usePeople';

import type { TermsValues } from './terms';
import { useTermsPreview } from './useTermsPreview';

/** Names someone who has left, and offers to remove their share. */
function FormerMemberError({ participantId }: { participantId: string }) {
  const { t } = useTranslation();
  const name = usePeople().getPerson(participantId).shortName;
  const { setValue } = useFormContext<TermsValues>();
  const { split, payerId } = useTermsPreview();

  function removeShare(): void {
    const entries = split.entries.filter((entry) => entry.participantId !== participantId);
    setValue('split', { ...split, entries }, { shouldDirty: true });
  }

  if (participantId === payerId) {
    return <FieldError message={t('expenses.form.payerLeft', { name })} />;
  }
  return (
    <Inline justify="space-between" style={styles.row}>
      <View style={styles.message}>
        <FieldError message={t('expenses.form.personLeft', { name })} />
      </View>
      <TextLink label={t('expenses.form.removeShare')} onPress={removeShare} />
    </Inline>
  );
}

interface SaveFooterProps {
  /** When given, a payer or sharer outside this list blocks saving. */
  allowedPeople?: Person[];
  isSaving: boolean;
  onSave: () => void;
}

/** The surrounding form's Save button, and the reason when it is disabled. */
export function SaveFooter({ allowedPeople, isSaving, onSave }: SaveFooterProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<TermsValues>();
  const { amountPaise, split, payerId, preview } = useTermsPreview();
  const namedIds = [payerId, ...preview.shares.map((share) => share.participantId)];
  const disallowedId =
    allowedPeople && namedIds.find((id) => !allowedPeople.some((person) => person.id === id));

  return (
    <>
      <FormErrorBanner control={control} />
      <SplitStatus amountPaise={amountPaise} draft={split} />
      {disallowedId ? <FormerMemberError participantId={disallowedId} /> : null}
      <Button
        label={t('common.save')}
        isDisabled={preview.problem !== null || disallowedId !== undefined}
        isBusy={isSaving}
        onPress={onSave}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  // The negative margin cancels the space that FieldError keeps below a field.
  message: { flexShrink: 1, marginTop: -6 },
});
