import { formatInteger, formatRupees } from '.';

test.each([
  [0, '₹0.00'],
  [5, '₹0.05'],
  [99_900, '₹999.00'],
  [8_884_879, '₹88,848.79'],
  [10_000_000, '₹1,00,000.00'],
  [1_000_000_000_000, '₹10,00,00,00,000.00'],
  [-123_456, '-₹1,234.56'],
])('formatRupees(%d) is %s', (paise, expected) => {
  expect(formatRupees(paise)).toBe(expected);
});

test.each([1.5, NaN, Infinity])('formatRupees rejects %p', (paise) => {
  expect(() => formatRupees(paise)).toThrow(`paise must be an integer, got ${paise}`);
});

test('formatInteger groups by lakh and crore', () => {
  expect(formatInteger(123_456_789)).toBe('12,34,56,789');
});
