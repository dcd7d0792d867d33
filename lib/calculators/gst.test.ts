import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/tests/fixtures/panchang/helpers';

import { computeGst, GST_MODES, GST_RATES } from '.';

const paiseArbitrary = fc.oneof(fc.nat(1000), fc.integer({ min: 0, max: 1e12 }));
const rateArbitrary = fc.constantFrom(...GST_RATES);
const gstArbitrary = fc
  .tuple(paiseArbitrary, rateArbitrary, fc.constantFrom(...GST_MODES))
  .map((input) => computeGst(...input));

test.each([
  [0, 100_000],
  [3, 103_000],
  [5, 105_000],
  [12, 112_000],
  [18, 118_000],
  [28, 128_000],
  [40, 140_000],
] as const)('adding %d%% to ₹1,000 gives %d paise', (rate, grossPaise) => {
  expect(computeGst(100_000, rate, 'add').grossPaise).toBe(grossPaise);
});

test('removing 18% from ₹100 gives the odd paisa to CGST', () => {
  expect(computeGst(10_000, 18, 'remove')).toEqual({
    netPaise: 8475,
    taxPaise: 1525,
    cgstPaise: 763,
    sgstPaise: 762,
    grossPaise: 10_000,
  });
});

test('half a paisa of tax rounds up', () => {
  expect(computeGst(10, 5, 'add').taxPaise).toBe(1);
});

test('CGST and SGST add up to the tax', () => {
  const property = fc.property(gstArbitrary, ({ cgstPaise, sgstPaise, taxPaise }) => {
    expect(cgstPaise + sgstPaise).toBe(taxPaise);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('every amount is an integer', () => {
  const property = fc.property(gstArbitrary, (gst) =>
    Object.values(gst).every(Number.isSafeInteger),
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('removing the tax that was added restores the amount', () => {
  const property = fc.property(fc.integer({ min: 0, max: 7e11 }), rateArbitrary, (paise, rate) => {
    const { grossPaise } = computeGst(paise, rate, 'add');
    expect(computeGst(grossPaise, rate, 'remove').netPaise).toBe(paise);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['[0.5, 18, "add"]', 'amountPaise must be an integer from 0 to 1000000000000, got 0.5'],
  ['[100, 17, "add"]', 'ratePercent must be one of 0, 3, 5, 12, 18, 28, 40, got 17'],
  ['[100, 18, "plus"]', 'mode must be "add" or "remove", got "plus"'],
])('the arguments %s are rejected', (json, message) => {
  const input: Parameters<typeof computeGst> = JSON.parse(json);
  expect(() => computeGst(...input)).toThrow(new RangeError(message));
});
