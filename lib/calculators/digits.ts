/** The code point of zero in each script. The other nine digits follow it. */
const ZERO_CODE_POINTS = {
  arabic: 0x0660,
  urdu: 0x06f0,
  devanagari: 0x0966,
  bengali: 0x09e6,
  gurmukhi: 0x0a66,
  gujarati: 0x0ae6,
  odia: 0x0b66,
  tamil: 0x0be6,
  telugu: 0x0c66,
  kannada: 0x0ce6,
  malayalam: 0x0d66,
  fullWidth: 0xff10,
};

const ASCII_BY_CHARACTER = new Map<string, string>([
  ...Object.values(ZERO_CODE_POINTS).flatMap((zero) =>
    Array.from(
      '0123456789',
      (digit) => [String.fromCharCode(zero + Number(digit)), digit] as const,
    ),
  ),
  ['\u060C', ','], // Arabic comma
  ['\u066C', ','], // Arabic thousands separator
  ['\u066B', '.'], // Arabic decimal separator
  ['\u06D4', '.'], // Urdu full stop
]);

// Neither grouping starts with zero: "0,500" is more likely a decimal comma.
const INDIAN_GROUPING_PATTERN = /^[1-9]\d?(,\d{2})*,\d{3}$/;
const WESTERN_GROUPING_PATTERN = /^[1-9]\d{0,2}(,\d{3})+$/;

/**
 * Replaces each digit and separator by its ASCII form, keeping the length. Unicode compatibility
 * normalisation is unsuitable, because it turns "10²" into "102".
 */
export function convertToAsciiDigits(text: string): string {
  return text.replace(/[^ -~]/g, (character) => ASCII_BY_CHARACTER.get(character) ?? character);
}

/** Whether `integerText` is ASCII digits with no grouping, Indian grouping or Western grouping. */
export function hasValidGrouping(integerText: string): boolean {
  return (
    /^\d*$/.test(integerText) ||
    INDIAN_GROUPING_PATTERN.test(integerText) ||
    WESTERN_GROUPING_PATTERN.test(integerText)
  );
}
