import groupBy from 'lodash/groupBy';
import intersection from 'lodash/intersection';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import unzip from 'lodash/unzip';

import type { Share } from '@/api/generated';

import { splitByWeights, splitEqually } from './split';

export interface SharedLine {
  pricePaise: number;
  participantIds: string[];
}

/** Returns each participant's part of the lines' prices, in the order of `participantIds`. */
function computeSubtotals(lines: SharedLine[], participantIds: string[]): number[] {
  // Lines with the same sharers are split together, so that rounding does not accumulate.
  const linesBySharerIds = groupBy(lines, (line) => {
    const sharerIds = intersection(participantIds, line.participantIds);
    return (sharerIds.length > 0 ? sharerIds : participantIds).join(',');
  });
  const amountsByGroup = Object.entries(linesBySharerIds).map(([joinedIds, groupLines]) => {
    const sharerIds = joinedIds.split(',');
    const weights = participantIds.map((id) => (sharerIds.includes(id) ? 1 : 0));
    return splitByWeights(sumBy(groupLines, 'pricePaise'), weights);
  });
  return unzip(amountsByGroup).map(sum);
}

/**
 * Returns one exact share of `totalPaise` for each of `participantIds`, in proportion to the lines
 * that they share, which spreads fees and discounts. Everyone shares a line that names nobody.
 */
export function splitByItem(
  totalPaise: number,
  lines: SharedLine[],
  participantIds: string[],
): Share[] {
  const subtotals = computeSubtotals(lines, participantIds);
  const amounts =
    sum(subtotals) > 0
      ? splitByWeights(totalPaise, subtotals)
      : splitEqually(totalPaise, participantIds.length);
  return participantIds.map((participantId, index) => ({
    participantId,
    amountPaise: amounts[index] ?? 0,
    basisPoints: null,
  }));
}
