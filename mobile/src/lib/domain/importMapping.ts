import { t } from 'i18next';

import type { PreviewParticipant } from '@/api/generated';

/** The API's value for a name that becomes a guest. */
export const GUEST_CHOICE = 'guest';

export interface NameMapping extends PreviewParticipant {
  /** A participant id or GUEST_CHOICE, and undefined until one is chosen. */
  choice: string | undefined;
}

interface MappingOptions {
  /** What the user chose, by the index of the name. */
  choiceByIndex: Record<number, string>;
  /** The participants that the destination allows. */
  candidateIds: string[];
  /** The participants who are expected in the file, under one name or another. */
  expectedIds: string[];
}

/**
 * Applies the user's choices, then the server's suggestions. Any other name stays unchosen while one
 * of `expectedIds` has no name, since it may be their nickname, and then becomes a guest.
 */
export function mapNames(
  participants: PreviewParticipant[],
  { choiceByIndex, candidateIds, expectedIds }: MappingOptions,
): NameMapping[] {
  const allowedChoices = [...candidateIds, GUEST_CHOICE];
  const choices = participants
    .map((participant, index) => choiceByIndex[index] ?? participant.suggestedParticipantId)
    .map((choice) => (choice && allowedChoices.includes(choice) ? choice : undefined));
  const defaultChoice = expectedIds.every((id) => choices.includes(id)) ? GUEST_CHOICE : undefined;
  return participants.map((participant, index) => ({
    ...participant,
    choice: choices[index] ?? defaultChoice,
  }));
}

/** Says why `mappings` cannot be imported, or returns undefined when they can. */
export function describeMappingProblem(mappings: NameMapping[]): string | undefined {
  const nameByChoice = new Map<string, string>();
  for (const { name, choice } of mappings) {
    if (choice === undefined) {
      return t('splitwise.errors.unchosen', { name });
    }
    const otherName = nameByChoice.get(choice);
    if (otherName !== undefined && choice !== GUEST_CHOICE) {
      return t('splitwise.errors.repeated', { name, otherName });
    }
    nameByChoice.set(choice, name);
  }
  return undefined;
}
