import type { Unit } from '@/api/generated';
import { parseQuantity } from '@/lib/format/quantity';

import { roundQuantity } from './quantity';

export interface Amount {
  quantity: number;
  unit: Unit;
}

export interface CartEntry {
  /** Empty when the text is only an amount. */
  name: string;
  /** Null when none was typed. Its quantity is not validated, and is NaN for a malformed number. */
  amount: Amount | null;
}

const UNIT_SPELLINGS: { unit: Unit; factor?: number; pattern: string }[] = [
  { unit: 'kg', pattern: 'kgs?|kilos?|kilograms?|किलो' },
  { unit: 'g', pattern: 'g|gms?|grams?|ग्राम' },
  { unit: 'l', pattern: 'l|ltrs?|lt|litres?|liters?|लीटर' },
  { unit: 'ml', pattern: 'ml|मिली|मि\\.ली' },
  { unit: 'pc', pattern: 'x|×|pcs?|pieces?|packs?|packets?|pkts?|bottles?|नग|पैकेट' },
  { unit: 'pc', factor: 12, pattern: 'dozens?|darjan|दर्जन' },
];

const NUMBER_WORDS: Record<string, number> = {
  '¼': 0.25,
  '½': 0.5,
  half: 0.5,
  aadha: 0.5,
  adha: 0.5,
  आधा: 0.5,
  '1½': 1.5,
  '1 1/2': 1.5,
  dedh: 1.5,
  डेढ़: 1.5,
};

const NUMBER_PATTERN = `${Object.keys(NUMBER_WORDS).join('|')}|\\d+/\\d+|-?\\.?\\d[\\d.,]*`;
const UNIT_PATTERN = UNIT_SPELLINGS.map(({ pattern }) => pattern).join('|');
const MEASURE_PATTERN = `(${NUMBER_PATTERN}) ?(${UNIT_PATTERN})\\.?`;

/** In order of precedence, so that "7 Up 2 l" is two litres. Each captures a number and a unit. */
const AMOUNT_EXPRESSIONS = [
  `^${MEASURE_PATTERN}(?: of | |$)`,
  ` ${MEASURE_PATTERN}$`,
  ` [x×] ?(${NUMBER_PATTERN})$`,
  `^(${NUMBER_PATTERN})(?: |$)`,
  ` (${NUMBER_PATTERN})$`,
].map((pattern) => new RegExp(pattern, 'i'));

const DEVANAGARI_DIGITS = '०१२३४५६७८९';

function parseNumber(text: string): number {
  const [numerator = '', denominator = '1'] = text.split('/');
  return (
    NUMBER_WORDS[text.toLowerCase()] ?? (parseQuantity(numerator) ?? NaN) / Number(denominator)
  );
}

function parseAmount(numberText = '', unitText = ''): Amount {
  const { unit = 'pc', factor = 1 } =
    UNIT_SPELLINGS.find(({ pattern }) => new RegExp(`^(${pattern})$`, 'i').test(unitText)) ?? {};
  return { quantity: roundQuantity(parseNumber(numberText) * factor), unit };
}

/** Splits text such as "2 kg aloo" or "dahi 500g" into a name and an amount. */
export function parseCartEntry(typedText: string): CartEntry {
  const text = typedText
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)));
  const match = AMOUNT_EXPRESSIONS.map((expression) => expression.exec(text)).find(Boolean);
  if (!match) {
    return { name: text, amount: null };
  }
  const [amountText, numberText, unitText] = match;
  const name = match.index === 0 ? text.slice(amountText.length) : text.slice(0, match.index);
  return { name: name.replace(/ ?[,:-]$/, ''), amount: parseAmount(numberText, unitText) };
}
