import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import difference from 'lodash/difference';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, UserFacingError } from '@/api/errors';
import { createTrip, deleteTrip, updateTrip, type UpdateTripRequest } from '@/api/generated';
import { useTripSummariesQuery } from '@/api/trips';
import { useTrip } from '@/components/Expenses/ledgerHooks';
import { useDiscardGuard } from '@/components/Shared/DiscardGuard';
import { useShowSnackbar } from '@/context/SnackbarContext';
import { showServerError } from '@/lib/forms/serverErrors';
import { playHaptic } from '@/lib/haptics';
import { useConfirmation } from '@/lib/hooks/useConfirmation';
import { usePeople } from '@/lib/hooks/usePeople';
import { useToday } from '@/lib/hooks/useToday';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { useHouseholdMutation } from '@/sync/hooks';

import { buildTripRequest, buildTripValues, countPeople, tripSchema } from './tripForm';

export function useTripFormController(editedTripId: string | undefined) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showSnackbar = useShowSnackbar();
  const today = useToday();
  const { people, members, getPerson } = usePeople();
  const trip = useTrip(editedTripId);
  const isEditing = editedTripId !== undefined;
  const [id] = useState(() => editedTripId ?? randomUUID());
  const summary = useTripSummariesQuery().data?.find(({ tripId }) => tripId === id);

  const [defaultValues] = useState(() =>
    buildTripValues(trip, trip?.participantIds.map(getPerson) ?? members, today),
  );
  const form = useForm({ resolver: zodResolver(tripSchema), defaultValues });
  const [memberIds, guests, newGuestName] = useWatch({
    control: form.control,
    name: ['memberIds', 'guests', 'newGuestName'],
  });
  const discardGuard = useDiscardGuard(form.formState.isDirty);

  const saveMutation = useHouseholdMutation((body: UpdateTripRequest) =>
    isEditing ? updateTrip({ path: { id }, body }) : createTrip({ body: { ...body, id } }),
  );

  function handleSaved(): void {
    playHaptic('success');
    discardGuard.allowLeaving();
    if (isEditing) {
      navigation.goBack();
    } else {
      navigation.replace('TripDetail', { tripId: id });
    }
  }

  function handleSaveError(error: unknown, { participantIds }: UpdateTripRequest): void {
    if (!hasErrorCode(error, 'participant_has_expenses')) {
      showServerError(form, error);
      return;
    }
    const removedPeople = difference(trip?.participantIds, participantIds).map(getPerson);
    const names = removedPeople.map((person) => person.shortName).join(', ');
    const message = t('trips.errors.mustStay', { names, count: removedPeople.length });
    showServerError(form, new UserFacingError(message));
  }

  const saveTrip = form.handleSubmit((values) =>
    saveMutation.mutate(buildTripRequest(values, defaultValues.guests), {
      onSuccess: handleSaved,
      onError: handleSaveError,
    }),
  );

  const deletion = useConfirmation({
    sendRequest: () =>
      deleteTrip({ path: { id } }).catch((error: unknown) => {
        throw hasErrorCode(error, 'trip_has_expenses')
          ? new UserFacingError(t('trips.errors.hasExpenses'))
          : error;
      }),
    onSuccess() {
      discardGuard.allowLeaving();
      navigation.popTo('Tabs', { screen: 'Trips' });
      showSnackbar({ message: t('trips.delete.done') });
    },
  });

  return {
    form,
    isEditing,
    /** The members, and former members who are on the trip. */
    selectablePeople: people.filter(
      (person) => person.status === 'member' || defaultValues.memberIds.includes(person.id),
    ),
    personCount: countPeople({ memberIds, guests, newGuestName }),
    hasExpenses: Boolean(summary?.expenseCount),
    isSaving: saveMutation.isPending,
    saveTrip,
    deletion,
    discardGuard,
  };
}
