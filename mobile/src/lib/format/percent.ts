import { parseScaledInteger } from './decimal';

/** Formats hundredths of a percent without the sign: 3340 becomes 33.4. */
export function formatBasisPoints(basisPoints: number): string {
  return String(basisPoints / 100);
}

/** Returns the basis points of a typed percent, or null when invalid. */
export function parseBasisPoints(text: string): number | null {
  return parseScaledInteger(text.replace(/%\s*$/, ''), 2);
}
