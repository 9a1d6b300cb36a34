import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { hasErrorCode } from '@/api/errors';
import { createHousehold, joinHousehold } from '@/api/generated';
import { useSessionStore } from '@/context/SessionContext';
import { MAX_HOUSEHOLD_NAME_LENGTH } from '@/lib/constants/limits';
import { INVITE_CODE_LENGTH } from '@/lib/domain/inviteCode';
import { createTextSchema } from '@/lib/forms/schemas';
import { showServerError } from '@/lib/forms/serverErrors';

const createSchema = z.object({
  name: createTextSchema(MAX_HOUSEHOLD_NAME_LENGTH),
  isMoneyShared: z.boolean(),
});

const joinSchema = z.object({
  inviteCode: z.string().length(INVITE_CODE_LENGTH, {
    error: () => t('onboarding.setup.inviteCodeLength', { length: INVITE_CODE_LENGTH }),
  }),
});

export function useHouseholdSetupController(linkedInviteCode: string | null) {
  const { setHouseholdId, signOut } = useSessionStore();
  const [mode, setMode] = useState<'create' | 'join'>(linkedInviteCode ? 'join' : 'create');
  const createForm = useForm({
    resolver: zodResolver(createSchema),
    defaultValues: { name: '', isMoneyShared: false },
  });
  const joinForm = useForm({
    resolver: zodResolver(joinSchema),
    defaultValues: { inviteCode: linkedInviteCode ?? '' },
  });

  const submitCreateForm = createForm.handleSubmit(async (body) => {
    try {
      const { data: household } = await createHousehold({ body });
      await setHouseholdId(household.id);
    } catch (error) {
      showServerError(createForm, error);
    }
  });

  const submitJoinForm = joinForm.handleSubmit(async (body) => {
    try {
      const { data: household } = await joinHousehold({ body });
      await setHouseholdId(household.id);
    } catch (error) {
      if (hasErrorCode(error, 'invalid_invite')) {
        joinForm.setError('inviteCode', { message: t('onboarding.setup.invalidInvite') });
      } else {
        showServerError(joinForm, error);
      }
    }
  });

  const isCreating = createForm.formState.isSubmitting;
  const isJoining = joinForm.formState.isSubmitting;

  return {
    mode,
    setMode,
    createControl: createForm.control,
    joinControl: joinForm.control,
    submitForm: mode === 'create' ? submitCreateForm : submitJoinForm,
    isSubmitting: isCreating || isJoining,
    signOut,
  };
}
