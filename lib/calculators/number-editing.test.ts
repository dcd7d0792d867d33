import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/tests/fixtures/panchang/helpers';

import { applyTextChange, FIELD_RULES, formatFieldText, parseDecimal } from '.';

const BACKSPACE = 'Backspace';
const DELETE = 'Delete';

/** In `state` and the result, one "|" is the cursor and two enclose the selection. */
function applyInput(state: string, input: string, isCursorReported = true): string {
  const previousText = state.replaceAll('|', '');
  const start = state.indexOf('|');
  const end = Math.max(start, state.lastIndexOf('|') - 1);
  const inserted = input === BACKSPACE || input === DELETE ? '' : input;
  const from = input === BACKSPACE && start === end ? start - 1 : start;
  const to = input === DELETE && start === end ? end + 1 : end;

  const { text, cursor } = applyTextChange(
    {
      previousText,
      previousSelection: { start, end },
      text: previousText.slice(0, from) + inserted + previousText.slice(to),
      cursor: isCursorReported ? from + inserted.length : undefined,
    },
    FIELD_RULES.amount,
  );
  return `${text.slice(0, cursor)}|${text.slice(cursor)}`;
}

function typeKeys(keys: string): string {
  return [...keys].reduce((state, key) => applyInput(state, key), '|').replace('|', '');
}

describe.each([true, false])('with cursor reporting %s', (isCursorReported) => {
  test.each([
    ['100|', '0', '1,000|'],
    ['1,00,000|', '0', '10,00,000|'],
    ['1|,000', '0', '10|,000'],
    ['10,0|00', '0', '1,00,0|00'],
    ['|1,000', '5', '5|1,000'],
    ['10,0|00', '.', '100.|00'],
    ['1,000.|', '5', '1,000.5|'],
    ['100|', '५', '1,005|'],
    ['1,000|', BACKSPACE, '100|'],
    ['1,23|,456', BACKSPACE, '12|,456'],
    ['12,|345', BACKSPACE, '1|,345'],
    ['12|,345', DELETE, '1,2|45'],
    ['123.|45', BACKSPACE, '12,3|45'],
    ['1|,00,000', BACKSPACE, '|00000'],
    ['|00000', '2', '2|,00,000'],
    ['1|,23,|456', BACKSPACE, '1|,456'],
    ['1,|23|,456', '9', '19|,456'],
    ['8,|5', BACKSPACE, '8|5'],
  ])('%s then %s gives %s', (state, input, expected) => {
    expect(applyInput(state, input, isCursorReported)).toBe(expected);
  });

  test.each([
    ['1000000', '10,00,000|'],
    ['1,000,000', '10,00,000|'],
    ['Rs. 500/-', '500|'],
    ['1.5L', '1,50,000|'],
    ['১,০০,০০০', '1,00,000|'],
  ])('pasting %j gives %s', (pastedText, expected) => {
    expect(applyInput('|', pastedText, isCursorReported)).toBe(expected);
  });

  test.each(['8,5', '1,00', '1.2.3', '1,000,00', '-1000', '1e5'])(
    'pasting %j over 1,000 keeps the pasted text',
    (pastedText) => {
      expect(applyInput('|1,000|', pastedText, isCursorReported)).toBe(`${pastedText}|`);
    },
  );
});

test.each(['8,5', '1,00', '1.2.3', '8,50', '12 5'])('typing %j keeps it as typed', (keys) => {
  expect(typeKeys(keys)).toBe(keys);
});

test('a decimal comma after a grouped number is not absorbed', () => {
  expect(parseDecimal(typeKeys('1000,50'))).toEqual({ errorCode: 'ambiguousGrouping' });
});

test.each([
  ['10,00,000', 1_000_000],
  ['100,000,000', 100_000_000],
  ['10 lakh', 1_000_000],
])('typing %j key by key gives %d', (keys, value) => {
  expect(parseDecimal(typeKeys(keys))).toEqual({ value });
});

test('an oversized paste is cut to a length that is still refused', () => {
  const text = applyInput('|', `500${' '.repeat(1_000_000)}0`).replace('|', '');
  expect([text.length, parseDecimal(text)]).toEqual([101, { errorCode: 'tooLong' }]);
});

test('typing never changes the number that the keys spell', () => {
  const keysArbitrary = fc.string({ unit: fc.constantFrom(...'001259,.'), maxLength: 12 });
  const property = fc.property(keysArbitrary, (keys) => {
    const expected = parseDecimal(keys);
    fc.pre('value' in expected);
    expect(parseDecimal(typeKeys(keys))).toEqual(expected);
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 2000 });
});

test.each([
  ['1,000,000', '10,00,000'],
  ['05000', '5,000'],
  ['1234.5', '1,234.50'],
  ['8,5', '8,5'],
])('leaving the field turns %j into %j', (text, expected) => {
  expect(formatFieldText(text, FIELD_RULES.amount)).toBe(expected);
});
