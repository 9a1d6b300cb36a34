import keyBy from 'lodash/keyBy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useHouseholdContext } from '@/context/HouseholdContext';
import { buildPeople, buildUnsyncedPerson, type Person } from '@/lib/domain/people';
import { useReplica } from '@/sync/hooks';

export interface People {
  /** Members, former members and guests. */
  people: Person[];
  members: Person[];
  currentPerson: Person;
  isOwner: boolean;
  getPerson: (participantId: string) => Person;
}

export function usePeople(): People {
  const { t } = useTranslation();
  const { userId } = useHouseholdContext();
  const participants = useReplica((replica) => replica.participants);
  const isOwner = useReplica((replica) => replica.household.ownerId === userId);

  return useMemo(() => {
    const people = buildPeople(Object.values(participants), userId, t);
    const personById = keyBy(people, 'id');
    const currentPerson = people.find((person) => person.isCurrentUser);
    if (!currentPerson) {
      throw new Error(`The replica has no participant with userId ${userId}`);
    }
    return {
      people,
      members: people.filter((person) => person.status === 'member'),
      currentPerson,
      isOwner,
      getPerson: (participantId) => personById[participantId] ?? buildUnsyncedPerson(participantId),
    };
  }, [isOwner, participants, t, userId]);
}
