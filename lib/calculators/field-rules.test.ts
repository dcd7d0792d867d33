import { describeLargeAmount, FIELD_RULES, parseField } from '.';

test.each([
  ['principal', '1', 1],
  ['principal', '1000 crore', 1e10],
  ['amount', '0.01', 0.01],
  ['amount', '19.990', 19.99],
  ['annualRate', '0', 0],
  ['annualRate', '50%', 50],
  ['monthCount', '600', 600],
  ['personCount', '2', 2],
] as const)('the %s field accepts %j', (field, text, value) => {
  expect(parseField(text, FIELD_RULES[field])).toEqual({ value });
});

test.each([
  ['principal', '0.99', 'outOfRange'],
  ['principal', '10,00,00,00,000.01', 'outOfRange'],
  ['annualRate', '50.01', 'outOfRange'],
  ['monthCount', '0', 'outOfRange'],
  ['monthCount', '601', 'outOfRange'],
  ['personCount', '1', 'outOfRange'],
  ['personCount', '51', 'outOfRange'],
  ['weight', '0', 'outOfRange'],
  ['monthCount', '12.5', 'notWhole'],
  ['amount', '10.005', 'tooManyDecimals'],
  ['amount', '18%', 'notANumber'],
] as const)('the %s field refuses %j as %s', (field, text, errorCode) => {
  expect(parseField(text, FIELD_RULES[field])).toEqual({ errorCode });
});

test.each([
  [99_999.99, null],
  [100_000, { count: 1, unit: 'lakh', isExact: true }],
  [1_050_000, { count: 10.5, unit: 'lakh', isExact: true }],
  [9_999_999, { count: 99.99, unit: 'lakh', isExact: false }],
  [10_000_000, { count: 1, unit: 'crore', isExact: true }],
  [1e10, { count: 1000, unit: 'crore', isExact: true }],
])('%d rupees is described as %j', (rupees, expected) => {
  expect(describeLargeAmount(rupees)).toEqual(expected);
});
