import { groupDigits, parseScaledInteger } from './decimal';

/** Formats the magnitude of `amountPaise` for a text field: 1,08,000.00. */
export function formatMoneyInput(amountPaise: number): string {
  const digits = String(Math.abs(amountPaise)).padStart(3, '0');
  return `${groupDigits(digits.slice(0, -2))}.${digits.slice(-2)}`;
}

/** Formats `amountPaise` for display: ₹1,08,000.00, or −₹35.00. */
export function formatMoney(amountPaise: number): string {
  return `${amountPaise < 0 ? '−' : ''}₹${formatMoneyInput(amountPaise)}`;
}

/** Returns the paise of a typed or pasted amount such as "Rs. 40/-", or null when invalid. */
export function parseMoney(text: string): number | null {
  return parseScaledInteger(text.trim().replace(/^(₹|rs\.?|inr)|\/-$/gi, ''), 2);
}

/** Adds digit grouping and paise to a valid amount, and leaves invalid `text` as typed. */
export function normalizeMoneyInput(text: string): string {
  const amountPaise = parseMoney(text);
  return amountPaise === null ? text : formatMoneyInput(amountPaise);
}

/**
 * Removes the group separators of `previousText` once an edit has misplaced them, so that deleting
 * the last digit of 2,340 gives 234. A comma that the user is typing is kept.
 */
export function removeStaleGrouping(previousText: string, editedText: string): string {
  const hasNewComma = editedText.split(',').length > previousText.split(',').length;
  const isInvalidated = parseMoney(previousText) !== null && parseMoney(editedText) === null;
  return isInvalidated && !hasNewComma ? editedText.replaceAll(',', '') : editedText;
}
