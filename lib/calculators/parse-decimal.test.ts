import fc from 'fast-check';

import { formatRupees } from '@/lib/format';
import { PROPERTY_OPTIONS } from '@/tests/fixtures/panchang/helpers';

import { parseDecimal } from '.';

test.each([
  ['0', 0],
  ['8.5', 8.5],
  ['.5', 0.5],
  ['500.', 500],
  ['007', 7],
  ['+5', 5],
  ['  500\n', 500],
  ['1,00,000', 100_000],
  ['1,000,000.25', 1_000_000.25],
  ['10,00,00,00,000', 1e10],
  ['1, 00, 000', 100_000],
  ['10 00 000', 1_000_000],
  ['1\u00A0000\u202F000', 1_000_000],
  ['\u200F\u202A1,500\u202C', 1500],
])('the digits %j are %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ value });
});

test.each([
  ['₹1,00,000', 100_000],
  ['₹ 1,00,000/-', 100_000],
  ['Rs. 500/-', 500],
  ['Rs.500', 500],
  ['RS 500.00/- only', 500],
  ['Re. 1', 1],
  ['INR 500', 500],
  ['500 rupees', 500],
  ['रु. ५००', 500],
  ['ரூ.500', 500],
  ['۵۰۰ روپے', 500],
  ['12%', 12],
  ['۸٫۵ ٪', 8.5],
])('the unit in %j is ignored', (text, value) => {
  expect(parseDecimal(text)).toEqual({ value });
});

test.each([
  ['10 lakh', 1_000_000],
  ['1.1 lakh', 110_000],
  ['1.5L', 150_000],
  ['Rs. 25 Lacs/-', 2_500_000],
  ['2 cr', 20_000_000],
  ['₹1.25 Cr.', 12_500_000],
  ['50k', 50_000],
  ['२ लाख रुपये', 200_000],
  ['2 करो\u095C', 20_000_000],
  ['5 லட்சம்', 500_000],
])('the scale word in %j gives %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ value });
});

test.each([
  ['Devanagari', '१,२३,४५,६७,८९०'],
  ['Bengali', '১,২৩,৪৫,৬৭,৮৯০'],
  ['Gurmukhi', '੧੨੩੪੫੬੭੮੯੦'],
  ['Gujarati', '૧૨૩૪૫૬૭૮૯૦'],
  ['Odia', '୧୨୩୪୫୬୭୮୯୦'],
  ['Tamil', '௧௨௩௪௫௬௭௮௯௦'],
  ['Telugu', '౧౨౩౪౫౬౭౮౯౦'],
  ['Kannada', '೧೨೩೪೫೬೭೮೯೦'],
  ['Malayalam', '൧൨൩൪൫൬൭൮൯൦'],
  ['Urdu', '۱٬۲۳٬۴۵٬۶۷٬۸۹۰'],
  ['Arabic', '١،٢٣٤،٥٦٧،٨٩٠'],
])('%s digits are read', (_script, text) => {
  expect(parseDecimal(text)).toEqual({ value: 1_234_567_890 });
});

const REFUSED_TEXTS = {
  empty: ['', ' \t', '\u200B'],
  negative: ['-5', '\u22125', '– 5', '₹-500', '-Rs. 500'],
  ambiguousGrouping: [
    ...['8,5', '1,00', '12,34', '0,500', '1234,567', '1,000,00', '1,,000', ',500', '500,'],
    ...['8 5', '1 000,500', '1.000,50', '12 .5', '۸،۵'],
  ],
  ambiguousPoint: ['1.2.3', '1.00.000', '5..', '₹.50', 'Rs .50'],
  notANumber: [
    ...['abc', '.', '₹', 'NaN', 'Infinity', '1e5', '0x10', '10²', '1½', '1/2', '5-6', '5-'],
    ...['(500)', '$5', '1O0', '₹12%', '1 lakh 50', '2 lakh crore'],
  ],
  tooLong: ['1234567890123456', '0.1234567890123456', '9'.repeat(1_000_000)],
};

describe.each(Object.entries(REFUSED_TEXTS))('the error code %s', (errorCode, texts) => {
  test.each(texts.map((text) => [text.slice(0, 20), text]))('is given for %j', (_name, text) => {
    expect(parseDecimal(text)).toEqual({ errorCode });
  });
});

test.each([
  ['12%', 'rupees'],
  ['₹12', 'percent'],
  ['1k', 'none'],
] as const)('%j is refused for the unit %s', (text, unit) => {
  expect(parseDecimal(text, { unit })).toEqual({ errorCode: 'notANumber' });
});

test('every formatted amount is read back', () => {
  const property = fc.property(fc.integer({ min: 0, max: 1e12 }), (paise) => {
    expect(parseDecimal(formatRupees(paise))).toEqual({ value: paise / 100 });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('no text gives NaN, infinity or a negative value', () => {
  const unit = fc.constantFrom(...'0015५., -+₹%/ekL', 'Rs', 'cr');
  const property = fc.property(fc.string({ unit, maxLength: 6 }), (text) => {
    const result = parseDecimal(text);
    return 'errorCode' in result || (Number.isFinite(result.value) && result.value >= 0);
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 5000 });
});

test('an argument that is not a string is rejected', () => {
  expect(() => parseDecimal(JSON.parse('null'))).toThrow('text must be a string, got null');
});
