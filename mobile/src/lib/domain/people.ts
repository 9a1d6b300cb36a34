import type { TFunction } from 'i18next';
import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';

import type { Participant } from '@/api/generated';

/** A participant as screens show them. */
export interface Person extends Participant {
  isCurrentUser: boolean;
  /** The first name, or the full name when two people share the first name. */
  shortName: string;
  /** "You" for the current user, otherwise `shortName`. */
  label: string;
  colorIndex: number;
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? name;
}

export function isDeletedAccount({ status, userId }: Participant): boolean {
  return status === 'former' && userId === null;
}

/** Returns everyone in the order of joining, which is also the default order of a split. */
export function buildPeople(participants: Participant[], userId: string, t: TFunction): Person[] {
  const countByFirstName = countBy(participants, ({ name }) => getFirstName(name));

  return sortBy(participants, ['createdAt', 'id']).map((participant, colorIndex) => {
    const isCurrentUser = participant.userId === userId;
    const name = isDeletedAccount(participant) ? t('common.formerMember') : participant.name;
    const firstName = getFirstName(name);
    const shortName = participant.userId && countByFirstName[firstName] === 1 ? firstName : name;
    const label = isCurrentUser ? t('common.you') : shortName;
    return { ...participant, name, shortName, label, isCurrentUser, colorIndex };
  });
}

/** Stands for a participant that a query names before the sync that brings them has finished. */
export function buildUnsyncedPerson(participantId: string): Person {
  return {
    id: participantId,
    userId: null,
    upiId: null,
    createdAt: '',
    status: 'guest',
    name: '…',
    shortName: '…',
    label: '…',
    isCurrentUser: false,
    colorIndex: 0,
  };
}
