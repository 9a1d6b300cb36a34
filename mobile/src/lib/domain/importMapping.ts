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
  isTrip: boolean;
}

/**
 * Applies the user's choices, then the server's suggestions. Any other name is a guest on a trip.
 * In the household it stays unchosen, since it may be a member's nickname.
 */
export function mapNames(
  participants: PreviewParticipant[],
  { choiceByIndex, candidateIds, isTrip }: MappingOptions,
): NameMapping[] {
  const allowedChoices = [...candidateIds, GUEST_CHOICE];
  const defaultChoice = isTrip ? GUEST_CHOICE : undefined;

  return participants.map((participant, index) => {
    const choice = choiceByIndex[index] ?? participant.suggestedParticipantId;
    return {
      ...participant,
      choice: choice && allowedChoices.includes(choice) ? choice : defaultChoice,
    };
  });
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
