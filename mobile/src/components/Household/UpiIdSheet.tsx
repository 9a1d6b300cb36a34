import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PatchedUpdateUserRequestSchema } from '@/api/generated/schemas.gen';
import { TextSheet } from '@/components/Shared/TextSheet';
import { usePeople } from '@/lib/hooks/usePeople';
import type { SheetState } from '@/lib/hooks/useSheet';

import { useUpdateProfile } from './useUpdateProfile';

const UPI_ID_PATTERN = new RegExp(PatchedUpdateUserRequestSchema.properties.upiId.oneOf[0].pattern);

/** Edits the current user's UPI ID. */
export function UpiIdSheet({ sheet }: { sheet: SheetState }) {
  const { t } = useTranslation();
  const { currentPerson } = usePeople();
  const updateProfile = useUpdateProfile();
  const schema = z
    .string()
    .trim()
    .refine((text) => text === '' || UPI_ID_PATTERN.test(text), t('settings.upi.invalid'));

  return (
    <TextSheet
      sheet={sheet}
      title={t('settings.upi.title')}
      label={t('settings.upi.label')}
      hint={t('settings.upi.hint')}
      placeholder={t('settings.upi.placeholder')}
      autoCapitalize="none"
      inputMode="email"
      savedText={currentPerson.upiId ?? ''}
      schema={schema}
      onSave={(upiId) => updateProfile({ upiId })}
    />
  );
}
