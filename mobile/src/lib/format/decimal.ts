/** Groups `digits` in the Indian system: 1234567 becomes 12,34,567. */
export function groupDigits(digits: string): string {
  return digits.replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}

// A comma is accepted only as a group separator, so "1,5" is refused rather than read as 15.
const DECIMAL_PATTERN = /^(\d{1,3}(?:,\d{2,3})*,\d{3}|\d*)(?:\.(\d*))?$/;

/** Returns `text` × 10^`decimalPlaces` as an exact integer, or null when it is no such number. */
export function parseScaledInteger(text: string, decimalPlaces: number): number | null {
  const [, whole = '', fraction = ''] = DECIMAL_PATTERN.exec(text.trim()) ?? [];
  if (whole + fraction === '' || fraction.length > decimalPlaces) {
    return null;
  }
  const value = Number(whole.replaceAll(',', '') + fraction.padEnd(decimalPlaces, '0'));
  return Number.isSafeInteger(value) ? value : null;
}
