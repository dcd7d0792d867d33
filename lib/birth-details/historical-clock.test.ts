import { getClockTime, resolveClockTime } from './historical-clock';

// Expected offsets: `zdump -v Asia/Kolkata`.
describe.each([
  ['1900-01-01', '00:00', '1899-12-31T18:38:50Z', 'madras'],
  ['1905-12-31', '23:59', '1905-12-31T18:37:50Z', 'madras'],
  ['1906-01-01', '00:09', '1905-12-31T18:39:00Z', 'standard'],
  ['1941-09-30', '23:59', '1941-09-30T18:29:00Z', 'standard'],
  ['1941-10-01', '01:00', '1941-09-30T18:30:00Z', 'wartime'],
  ['1942-05-14', '22:59', '1942-05-14T16:29:00Z', 'wartime'],
  ['1942-05-15', '00:00', '1942-05-14T18:30:00Z', 'standard'],
  ['1942-08-31', '23:59', '1942-08-31T18:29:00Z', 'standard'],
  ['1942-09-01', '01:00', '1942-08-31T18:30:00Z', 'wartime'],
  ['1945-10-14', '22:59', '1945-10-14T16:29:00Z', 'wartime'],
  ['1945-10-15', '00:00', '1945-10-14T18:30:00Z', 'standard'],
  ['2027-01-15', '11:40', '2027-01-15T06:10:00Z', 'standard'],
])('%s at %s', (date, time, utcTime, clock) => {
  test(`is ${utcTime} on the ${clock} clock`, () => {
    expect(resolveClockTime(date, time)).toEqual({ instant: Date.parse(utcTime), clock });
  });

  test('is read back from its instant', () => {
    const [hour, minute] = time.split(':').map(Number);
    expect(getClockTime(Date.parse(utcTime))).toEqual({ hour, minute });
  });
});

test('a skipped time is read on a clock that was not yet put forward', () => {
  expect(resolveClockTime('1942-09-01', '00:30').instant).toBe(Date.parse('1942-08-31T19:00Z'));
});

test('a repeated time is its first occurrence', () => {
  expect(resolveClockTime('1945-10-14', '23:30').instant).toBe(Date.parse('1945-10-14T17:00Z'));
});

test.each([
  ['1899-12-31', '10:00', /^date must be .* got "1899-12-31"$/],
  ['1990-01-01', '24:00', /^time must be HH:mm, got "24:00"$/],
])('%s at %s is rejected', (date, time, message) => {
  expect(() => resolveClockTime(date, time)).toThrow(message);
});
