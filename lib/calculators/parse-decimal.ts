import { assertString } from '@/lib/assertions';

import { convertToAsciiDigits, hasValidGrouping } from './digits';
import numberWords from './number-words.json';

export type DecimalErrorCode =
  'empty' | 'tooLong' | 'negative' | 'ambiguousGrouping' | 'ambiguousPoint' | 'notANumber';

export type DecimalResult = { value: number } | { errorCode: DecimalErrorCode };

/** Selects the signs and words that may accompany the digits. */
export type NumberUnit = 'rupees' | 'percent' | 'none';

export const MAX_TEXT_LENGTH = 100;

/** A double represents every decimal of this many digits distinctly. */
const MAX_SIGNIFICANT_DIGIT_COUNT = 15;

/** Zero-width characters and direction marks, which chat apps add to copied text. */
const INVISIBLE_PATTERN = /[\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;
const MINUS_PATTERN = /[-\u2010-\u2015\u2212]/;
/** The text before the first digit, from there to the last digit, and after it. */
const PARTS_PATTERN = /^(\D*)(\d(?:.*\d)?)(\D*)$/;

function createAlternation(words: string[]): string {
  return `(?:${words.join('|')})`;
}

const CURRENCY = createAlternation(numberWords.currencyMarks);
const SCALE = createAlternation(numberWords.scaleWords.flatMap(({ words }) => words));
const ENDING = createAlternation(numberWords.amountEndings);
const PERCENT = createAlternation(numberWords.percentSigns);

/** What may precede and follow the digits, without spaces. A suffix captures its scale word. */
const AFFIX_PATTERNS: Record<NumberUnit, { prefix: RegExp; suffix: RegExp }> = {
  rupees: {
    prefix: new RegExp(`^(?:${CURRENCY}\\.?)?\\+?$`),
    suffix: new RegExp(`^(?:(${SCALE})\\.?)?(?:${CURRENCY}\\.?)?${ENDING}*$`),
  },
  percent: { prefix: /^\+?$/, suffix: new RegExp(`^${PERCENT}?$`) },
  none: { prefix: /^\+?$/, suffix: /^$/ },
};

/** Moves a decimal point that has digits on one side only (".5", "5.") out of the affixes. */
function splitAffixes(text: string): { prefix: string; digits: string; suffix: string } | null {
  const [, prefix = '', digits, suffix = ''] = PARTS_PATTERN.exec(text) ?? [];
  if (digits === undefined) return null;
  if (prefix === '.') return { prefix: '', digits: `.${digits}`, suffix };
  if (suffix.startsWith('.')) return { prefix, digits: `${digits}.`, suffix: suffix.slice(1) };
  return { prefix, digits, suffix };
}

/** The power of ten that the affixes apply, or `null` when they do not belong to `unit`. */
function findExponent(prefix: string, suffix: string, unit: NumberUnit): number | null {
  const patterns = AFFIX_PATTERNS[unit];
  const suffixMatch = patterns.suffix.exec(suffix.replace(/ /g, ''));
  if (!suffixMatch || !patterns.prefix.test(prefix.replace(/ /g, ''))) return null;
  const scaleWord = suffixMatch[1] ?? '';
  return numberWords.scaleWords.find(({ words }) => words.includes(scaleWord))?.exponent ?? 0;
}

function findAffixError(prefix: string, suffix: string): DecimalErrorCode | null {
  if (MINUS_PATTERN.test(prefix)) return 'negative';
  if (prefix.endsWith(',') || suffix.startsWith(',')) return 'ambiguousGrouping';
  // The dot of "Rs.50" ends an abbreviation, but "₹.50" and "Rs .50" may mean 50 or 0.50.
  if (/[₹₨৳ .+]\.$/.test(prefix) || suffix.startsWith('.')) return 'ambiguousPoint';
  return null;
}

function parseDigits(digits: string, exponent: number): DecimalResult {
  if (!/^[\d,. ]+$/.test(digits)) return { errorCode: 'notANumber' };

  // Spaces group digits only in the absence of commas: "1 000,500" has a decimal comma.
  const groupedDigits = digits.replace(digits.includes(',') ? /, /g : / /g, ',');
  const [integerText = '', fraction = '', ...extraParts] = groupedDigits.split('.');
  if (extraParts.length > 0) return { errorCode: 'ambiguousPoint' };
  if (!hasValidGrouping(integerText) || /\D/.test(fraction)) {
    return { errorCode: 'ambiguousGrouping' };
  }

  const integer = integerText.replace(/,/g, '');
  const significantDigits = `${integer}${fraction.replace(/0+$/, '')}`.replace(/^0+/, '');
  if (significantDigits.length > MAX_SIGNIFICANT_DIGIT_COUNT) return { errorCode: 'tooLong' };
  // Multiplying instead would make 1.1 lakh 110000.00000000001.
  return { value: Number(`${integer}.${fraction}e${exponent}`) };
}

/**
 * Reads a non-negative number as people type or paste it, and refuses text with two readings.
 * Without `unit`, the signs of both rupees and percentages are accepted.
 */
export function parseDecimal(text: string, { unit }: { unit?: NumberUnit } = {}): DecimalResult {
  assertString('text', text);
  if (text.length > MAX_TEXT_LENGTH) return { errorCode: 'tooLong' };

  const normalizedText = convertToAsciiDigits(text.normalize('NFC'))
    .replace(INVISIBLE_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
  if (normalizedText === '') return { errorCode: 'empty' };

  const parts = splitAffixes(normalizedText);
  if (!parts) return { errorCode: 'notANumber' };
  const { prefix, digits, suffix } = parts;

  const errorCode = findAffixError(prefix, suffix);
  if (errorCode) return { errorCode };

  const exponent =
    findExponent(prefix, suffix, unit ?? 'rupees') ??
    findExponent(prefix, suffix, unit ?? 'percent');
  return exponent === null ? { errorCode: 'notANumber' } : parseDigits(digits, exponent);
}
