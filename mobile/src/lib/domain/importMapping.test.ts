import '@/locales/i18n';

import { describeMappingProblem, GUEST_CHOICE, mapNames } from './importMapping';

const PARTICIPANTS = [
  { name: 'Rohan M', balancePaise: 100, suggestedParticipantId: 'rohan' },
  { name: 'Meeru', balancePaise: -100, suggestedParticipantId: null },
];

function buildMappings(choiceByIndex: Record<number, string>, expectedIds = ['rohan', 'meera']) {
  return mapNames(PARTICIPANTS, { choiceByIndex, candidateIds: ['rohan', 'meera'], expectedIds });
}

test('a choice replaces the suggestion', () => {
  expect(buildMappings({ 0: 'meera' })[0]?.choice).toBe('meera');
});

test('an unmatched name is a guest once everyone who is expected has a name', () => {
  expect(buildMappings({}, ['rohan'])[1]?.choice).toBe(GUEST_CHOICE);
});

test('a choice that the destination does not allow is dropped', () => {
  expect(buildMappings({ 1: 'guest-of-another-trip' })[1]?.choice).toBeUndefined();
});

test('two names cannot be the same person', () => {
  expect(describeMappingProblem(buildMappings({ 1: 'rohan' }))).toBe(
    'Choose different people for Rohan M and Meeru',
  );
});

test('several names can be guests', () => {
  expect(
    describeMappingProblem(buildMappings({ 0: GUEST_CHOICE, 1: GUEST_CHOICE })),
  ).toBeUndefined();
});
