import { createI18n } from '@/lib/i18n/create-i18n';

import { createFormatter } from '.';

const english = createFormatter(createI18n('en').t);
const parseIst = (text: string) => Date.parse(`${text}+05:30`);

test('a full date names the weekday and the month', () => {
  expect(english.formatDate('2027-01-15', 'full')).toBe('Friday, 15 January 2027');
});

test.each([
  ['2027-01-15T00:05:00', '12:05\u00A0AM'],
  ['2027-01-15T12:00:00', '12:00\u00A0PM'],
  ['2027-01-15T14:13:29', '2:13\u00A0PM'],
  ['2027-01-15T14:13:30', '2:14\u00A0PM'],
])('%s IST is shown as %s', (time, expected) => {
  expect(english.formatTime(parseIst(time))).toBe(expected);
});

test('a time on another date names that date', () => {
  expect(english.formatTime(parseIst('2027-01-16T07:15:00'), '2027-01-15')).toBe(
    '7:15\u00A0AM, 16 Jan',
  );
});

test('a time that rounds up to midnight belongs to the next date', () => {
  expect(english.formatTime(parseIst('2027-01-15T23:59:45'), '2027-01-15')).toBe(
    '12:00\u00A0AM, 16 Jan',
  );
});

test.each([
  ['2027-01-15T08:34:00', '2027-01-15T09:53:00', '8:34 – 9:53\u00A0AM'],
  ['2027-01-15T11:12:00', '2027-01-15T12:30:00', '11:12\u00A0AM – 12:30\u00A0PM'],
  ['2027-01-15T23:55:00', '2027-01-16T01:23:00', '11:55\u00A0PM – 1:23\u00A0AM, 16 Jan'],
  ['2027-01-16T03:25:00', '2027-01-16T05:09:00', '3:25 – 5:09\u00A0AM, 16 Jan'],
])('the range from %s to %s is shown as %s', (start, end, expected) => {
  expect(english.formatTimeRange(parseIst(start), parseIst(end), '2027-01-15')).toBe(expected);
});

test.each([
  [50, '50 min'],
  [120, '2 hr'],
  [95, '1 hr 35 min'],
])('%d minutes are shown as %s', (minuteCount, expected) => {
  expect(english.formatDuration(minuteCount * 60_000)).toBe(expected);
});

test.each([
  [0, 'Today'],
  [1, 'Tomorrow'],
  [-1, 'Yesterday'],
  [6, 'in 6 days'],
  [-3, '3 days ago'],
])('a distance of %d days is shown as %s', (dayCount, expected) => {
  expect(english.formatRelativeDays(dayCount)).toBe(expected);
});

test('Tamil puts the part of the day before the time', () => {
  const tamil = createFormatter(createI18n('ta').t);
  expect(tamil.formatTime(parseIst('2027-01-15T06:35:00'))).toBe('காலை 6:35');
});
