// Repeats the server's rounding for previews. One file of test vectors checks both sides.
import sum from 'lodash/sum';
import times from 'lodash/times';

/** Returns `amountPaise` × `weight` ÷ `totalWeight`, rounded down. */
export function computeProportion(
  amountPaise: number,
  weight: number,
  totalWeight: number,
): number {
  // The product can exceed Number.MAX_SAFE_INTEGER.
  return Number((BigInt(amountPaise) * BigInt(weight)) / BigInt(totalWeight));
}

/** Floors each share, then adds one paisa each in list order, skipping zero weights. */
export function splitByWeights(amountPaise: number, weights: number[]): number[] {
  const totalWeight = sum(weights);
  const amounts = weights.map((weight) => computeProportion(amountPaise, weight, totalWeight));
  const roundedUpIndexes = weights
    .flatMap((weight, index) => (weight > 0 ? [index] : []))
    .slice(0, amountPaise - sum(amounts));
  return amounts.map((amount, index) => (roundedUpIndexes.includes(index) ? amount + 1 : amount));
}

export function splitEqually(amountPaise: number, participantCount: number): number[] {
  const weights = times(participantCount, () => 1);
  return splitByWeights(amountPaise, weights);
}
