import fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import type { SplitMode } from '@/api/generated';
import { buildShares } from '@/testing/expenseFixtures';

import vectors from '../../../../server/samaan/expenses/tests/split_vectors.json';
import { createSplitDraft, fillBlankShares, previewSplit, type SplitDraft } from './splitDraft';

/** `values` are paise for an exact split, and basis points for a percent split. */
function buildSavedDraft(splitMode: string, values: (number | null)[]) {
  const shares = values.map((value, index) => ({
    participantId: `participant-${index}`,
    amountPaise: value,
    basisPoints: value,
  }));
  return createSplitDraft([], { splitMode: splitMode as SplitMode, shares });
}

function buildTypedDraft(mode: SplitMode, texts: string[]): SplitDraft {
  const entries = texts.map((text, index) => ({
    participantId: `participant-${index}`,
    isIncluded: false,
    exactText: text,
    percentText: text,
  }));
  return { mode, entries };
}

test.each(vectors.valid)('the preview agrees with the server: $name', (vector) => {
  const preview = previewSplit(
    vector.amountPaise,
    buildSavedDraft(vector.splitMode, vector.values),
  );

  expect(preview.problem).toBeNull();
  expect(preview.shares.map((share) => share.amountPaise)).toEqual(vector.expectedSharesPaise);
});

test.each(vectors.invalid)('the preview refuses what the server refuses: $name', (vector) => {
  const preview = previewSplit(
    vector.amountPaise,
    buildSavedDraft(vector.splitMode, vector.values),
  );

  expect(preview).toMatchObject({ problem: 'totalMismatch', remaining: vector.expectedRemaining });
});

test('typed percents 33.4, 33.3 and 33.3 are valid', () => {
  const draft = buildTypedDraft('percent', ['33.4', '33.3', '33.3 %']);

  expect(previewSplit(10_000, draft).problem).toBeNull();
});

test.each(['exact', 'percent'] as const)('a blank %s input leaves that person out', (mode) => {
  const { shares } = previewSplit(10_000, buildTypedDraft(mode, [' ', '100']));

  expect(shares).toMatchObject([{ participantId: 'participant-1', amountPaise: 10_000 }]);
});

test.each(['abc', '-5', '0.001'])(
  'the input "%s" is invalid, although the rest adds up',
  (text) => {
    const draft = buildTypedDraft('exact', ['100', text]);

    expect(previewSplit(10_000, draft).problem).toBe('invalidNumber');
  },
);

test('an equal split among nobody is invalid', () => {
  expect(previewSplit(10_000, buildTypedDraft('equal', [''])).problem).toBe('noParticipants');
});

test('a reopened split keeps its order, so the same person has the remainder', () => {
  const shares = buildShares({ meera: 51, ananya: 50 });

  const draft = createSplitDraft(['ananya', 'rohan', 'meera'], { splitMode: 'equal', shares });

  expect(previewSplit(101, draft).shares).toEqual(shares);
});

test('the shares of any valid percent split sum to the amount', () => {
  const amounts = fc.integer({ min: 100, max: 100_000_000 });
  const boundaryLists = fc.array(fc.integer({ min: 0, max: 10_000 }), { maxLength: 11 });

  fc.assert(
    fc.property(amounts, boundaryLists, (amountPaise, innerBoundaries) => {
      const boundaries = [...innerBoundaries, 10_000].sort((first, second) => first - second);
      const basisPoints = boundaries.map((value, index) => value - (boundaries[index - 1] ?? 0));

      const { shares } = previewSplit(amountPaise, buildSavedDraft('percent', basisPoints));

      expect(sumBy(shares, 'amountPaise')).toBe(amountPaise);
    }),
    { seed: 1 },
  );
});

test('blank exact shares divide the unassigned paise equally', () => {
  const draft = fillBlankShares(10_001, buildTypedDraft('exact', ['', '40', '']));

  expect(draft?.entries.map((entry) => entry.exactText)).toEqual(['30.01', '40', '30.00']);
});

test('blank percent shares divide the unassigned percent equally', () => {
  const draft = fillBlankShares(10_000, buildTypedDraft('percent', ['', '', '']));

  expect(draft?.entries.map((entry) => entry.percentText)).toEqual(['33.34', '33.33', '33.33']);
});

test('a fully assigned split has no blank shares to fill', () => {
  expect(fillBlankShares(10_000, buildTypedDraft('exact', ['100', '']))).toBeNull();
});
