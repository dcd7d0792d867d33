import { countLeadingCells, listPageChoices } from './picker-pages';

const LIMITS = { first: '1900-01-01', last: '2100-12-31' };

test('the day page of February 2028 has 29 days', () => {
  expect(listPageChoices('day', '2028-02-10', LIMITS)).toHaveLength(29);
});

test('the year page covers the decade of its date', () => {
  const choices = listPageChoices('year', '1957-06-01', LIMITS);
  expect([choices[0].first, choices.at(-1).last]).toEqual(['1950-01-01', '1959-12-31']);
});

test('the decade page stops at the decade of the last allowed date', () => {
  const choices = listPageChoices('decade', '2027-01-15', { ...LIMITS, last: '2027-01-15' });
  expect(choices.at(-1).first).toBe('2020-01-01');
});

test('a month that starts on a Friday has five leading cells', () => {
  expect(countLeadingCells('2027-10-29')).toBe(5);
});
