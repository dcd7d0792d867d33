import {
  addDays,
  countDaysBetween,
  getIstDate,
  getIstMidnight,
  getWeekday,
  isSupportedDate,
} from '.';

test.each(['1900-01-01', '2000-02-29', '2100-12-31'])('%s is a supported date', (date) => {
  expect(isSupportedDate(date)).toBe(true);
});

test.each([
  '1899-12-31',
  '2101-01-01',
  '1900-02-29',
  '2027-13-01',
  '2027-1-5',
  '',
  null,
  ['2027-01-15'],
])('%p is not a supported date', (value) => {
  expect(isSupportedDate(value)).toBe(false);
});

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween is negative for an earlier end date', () => {
  expect(countDaysBetween('2027-01-01', '2026-01-01')).toBe(-365);
});

test('getWeekday handles dates before 1970', () => {
  const friday = 5;
  expect(getWeekday('1947-08-15')).toBe(friday);
});

test('the IST date changes at 18:30 UTC', () => {
  expect(getIstDate(Date.parse('2027-01-14T18:29:59Z'))).toBe('2027-01-14');
  expect(getIstDate(Date.parse('2027-01-14T18:30:00Z'))).toBe('2027-01-15');
});

test('getIstMidnight returns 00:00 at UTC+05:30', () => {
  expect(getIstMidnight('2027-01-15')).toBe(Date.parse('2027-01-15T00:00:00+05:30'));
});
