import type { Person } from '@/lib/domain/people';

/** Translation options for a sentence about `person`. The current user selects its `_you` form. */
export function getPersonOptions(person: Person) {
  return { name: person.shortName, context: person.isCurrentUser ? 'you' : undefined } as const;
}
