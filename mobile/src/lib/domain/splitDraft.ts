import keyBy from 'lodash/keyBy';
import sum from 'lodash/sum';
import union from 'lodash/union';

import type { CreateExpenseRequest, Share, ShareInputRequest, SplitMode } from '@/api/generated';
import { formatMoneyInput, parseMoney } from '@/lib/format/money';
import { formatBasisPoints, parseBasisPoints } from '@/lib/format/percent';

import { computeProportion, splitByWeights, splitEqually } from './split';

export const TOTAL_BASIS_POINTS = 10_000;

/** One person's input for each mode. Blank text leaves them out of that mode's split. */
export interface SplitEntry {
  participantId: string;
  isIncluded: boolean;
  exactText: string;
  percentText: string;
}

/** A split while it is edited. Changing `mode` keeps what was typed for the other modes. */
export interface SplitDraft {
  mode: SplitMode;
  entries: SplitEntry[];
}

export function getTextKey(mode: SplitMode): 'exactText' | 'percentText' {
  return mode === 'exact' ? 'exactText' : 'percentText';
}

export interface SplitPreview {
  /** Valid to save when `problem` is null. */
  shares: Share[];
  /** Unassigned paise of an exact split, or basis points of a percent split. Negative when over. */
  remaining: number;
  problem: 'noParticipants' | 'invalidNumber' | 'totalMismatch' | null;
}

type SavedSplit = Pick<CreateExpenseRequest, 'splitMode' | 'shares'>;

/** Without digit grouping, the text stays a valid amount while a digit is deleted. */
function formatExactText(amountPaise: number): string {
  return formatMoneyInput(amountPaise).replaceAll(',', '');
}

function createEntry(
  participantId: string,
  mode: SplitMode,
  share: ShareInputRequest | undefined,
): SplitEntry {
  return {
    participantId,
    isIncluded: share !== undefined,
    exactText: share && mode === 'exact' ? formatExactText(share.amountPaise ?? 0) : '',
    percentText: share && mode === 'percent' ? formatBasisPoints(share.basisPoints ?? 0) : '',
  };
}

/** Returns a draft of `savedSplit`, or of an equal split, that offers all of `participantIds`. */
export function createSplitDraft(participantIds: string[], savedSplit?: SavedSplit): SplitDraft {
  const mode = savedSplit?.splitMode ?? 'equal';
  const shares = savedSplit?.shares ?? participantIds.map((participantId) => ({ participantId }));
  const shareById = keyBy(shares, 'participantId');
  // The saved order decides who gets the remainder paise, so it comes first.
  const savedIds = shares.map((share) => share.participantId);
  const entries = union(savedIds, participantIds).map((id) => createEntry(id, mode, shareById[id]));
  return { mode, entries };
}

function buildShares(
  entries: SplitEntry[],
  amounts: (number | null)[],
  basisPoints: number[] = [],
): Share[] {
  return entries.map(({ participantId }, index) => ({
    participantId,
    amountPaise: amounts[index] ?? 0,
    basisPoints: basisPoints[index] ?? null,
  }));
}

function checkTotal(
  values: (number | null)[],
  expectedTotal: number,
): Omit<SplitPreview, 'shares'> {
  const remaining = expectedTotal - sum(values.map((value) => value ?? 0));
  if (values.includes(null)) {
    return { remaining, problem: 'invalidNumber' };
  }
  return { remaining, problem: remaining === 0 ? null : 'totalMismatch' };
}

function previewEqualSplit(amountPaise: number, entries: SplitEntry[]): SplitPreview {
  const sharers = entries.filter((entry) => entry.isIncluded);
  return {
    shares: buildShares(sharers, splitEqually(amountPaise, sharers.length)),
    remaining: 0,
    problem: sharers.length === 0 ? 'noParticipants' : null,
  };
}

function previewExactSplit(amountPaise: number, entries: SplitEntry[]): SplitPreview {
  const sharers = entries.filter((entry) => entry.exactText.trim() !== '');
  const amounts = sharers.map((entry) => parseMoney(entry.exactText));
  return { shares: buildShares(sharers, amounts), ...checkTotal(amounts, amountPaise) };
}

function previewPercentSplit(amountPaise: number, entries: SplitEntry[]): SplitPreview {
  const sharers = entries.filter((entry) => entry.percentText.trim() !== '');
  const parsedValues = sharers.map((entry) => parseBasisPoints(entry.percentText));
  const { remaining, problem } = checkTotal(parsedValues, TOTAL_BASIS_POINTS);
  const basisPoints = parsedValues.map((value) => value ?? 0);
  const amounts = problem
    ? basisPoints.map((weight) => computeProportion(amountPaise, weight, TOTAL_BASIS_POINTS))
    : splitByWeights(amountPaise, basisPoints);
  return { shares: buildShares(sharers, amounts, basisPoints), remaining, problem };
}

export function previewSplit(amountPaise: number, { mode, entries }: SplitDraft): SplitPreview {
  switch (mode) {
    case 'equal':
      return previewEqualSplit(amountPaise, entries);
    case 'exact':
      return previewExactSplit(amountPaise, entries);
    case 'percent':
      return previewPercentSplit(amountPaise, entries);
  }
}

/**
 * Divides what an exact or percent `draft` leaves unassigned equally among its blank entries.
 * Returns null when nothing is left, or no entry is blank.
 */
export function fillBlankShares(amountPaise: number, draft: SplitDraft): SplitDraft | null {
  const { mode, entries } = draft;
  const textKey = getTextKey(mode);
  const { remaining } = previewSplit(amountPaise, draft);
  const blankEntries = entries.filter((entry) => entry[textKey].trim() === '');
  if (remaining <= 0 || blankEntries.length === 0) {
    return null;
  }

  const formatValue = mode === 'exact' ? formatExactText : formatBasisPoints;
  const texts = splitEqually(remaining, blankEntries.length).map(formatValue);
  const filledEntries = entries.map((entry) => ({
    ...entry,
    [textKey]: texts[blankEntries.indexOf(entry)] ?? entry[textKey],
  }));
  return { mode, entries: filledEntries };
}
