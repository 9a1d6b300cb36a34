import { useState } from 'react';

import type { ImportPreview } from '@/api/generated';
import { requestImport } from '@/api/imports';
import { useTrip } from '@/components/Expenses/ledgerHooks';
import { useServices } from '@/context/ServicesContext';
import { describeMappingProblem, mapNames } from '@/lib/domain/importMapping';
import { playHaptic } from '@/lib/haptics';
import { usePeople } from '@/lib/hooks/usePeople';
import type { LocalFile } from '@/services/types';
import { useHouseholdMutation } from '@/sync/hooks';

export function useImportReview(
  file: LocalFile,
  preview: ImportPreview,
  initialTripId: string | undefined,
) {
  const { files } = useServices();
  const { people, members } = usePeople();
  const [tripId, selectTripId] = useState(initialTripId);
  const [choiceByIndex, setChoiceByIndex] = useState<Record<number, string>>({});
  const trip = useTrip(tripId);

  // A former member who still has an account can be in an old Splitwise group.
  const candidates = people.filter(
    (person) => person.userId !== null || trip?.participantIds.includes(person.id),
  );
  const mappings = mapNames(preview.participants, {
    choiceByIndex,
    candidateIds: candidates.map((person) => person.id),
    expectedIds: tripId ? [] : members.map((member) => member.id),
  });

  const mutation = useHouseholdMutation(async () => {
    const participantIds = mappings.flatMap(({ choice }) => choice ?? []);
    return { tripId, result: await requestImport(files, file, { participantIds, tripId }) };
  });

  return {
    tripId,
    selectTripId,
    candidates,
    mappings,
    selectChoice: (index: number, choice: string) =>
      setChoiceByIndex({ ...choiceByIndex, [index]: choice }),
    problem: describeMappingProblem(mappings),
    isImporting: mutation.isPending,
    error: mutation.error,
    outcome: mutation.data,
    importFile: () =>
      mutation.mutate(undefined, {
        onSuccess: () => playHaptic('success'),
        onError: () => playHaptic('error'),
      }),
  };
}
