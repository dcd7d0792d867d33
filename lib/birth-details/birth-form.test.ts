import {
  type BirthForm,
  chooseHalfDay,
  createBirthForm,
  isBeforeDawn,
  isHourComplete,
  validateBirthForm,
} from './birth-form';

const NOW = Date.parse('2027-01-15T11:40:00+05:30');
const DETAILS = { date: '1950-01-26', time: '18:30', cityId: '1264527' };

function createForm(change: Partial<BirthForm>): BirthForm {
  return { ...createBirthForm(DETAILS), ...change };
}

test.each([
  ['12', '05', 'beforeNoon', '00:05'],
  ['12', '5', 'afterNoon', '12:05'],
  ['6', '30', 'beforeNoon', '06:30'],
  ['06', '30', 'afterNoon', '18:30'],
  ['18', '30', null, '18:30'],
  ['18', '30', 'beforeNoon', '18:30'],
  ['0', '15', null, '00:15'],
  ['६', '३०', 'afterNoon', '18:30'],
] as const)('hour %s, minute %s and %s is %s', (hourText, minuteText, halfDay, time) => {
  const form = createForm({ hourText, minuteText, halfDay });
  expect(validateBirthForm(form, NOW).details?.time).toBe(time);
});

test.each<[Partial<BirthForm>, object]>([
  [{ date: null }, { date: 'missingDate' }],
  [{ date: '2027-01-16' }, { date: 'futureDate' }],
  [{ date: '2027-01-16', isTimeUnknown: true }, { date: 'futureDate' }],
  [
    { date: '2027-01-15', hourText: '11', minuteText: '41', halfDay: 'beforeNoon' },
    { time: 'futureTime' },
  ],
  [{ hourText: '' }, { time: 'invalidHour' }],
  [{ hourText: '24' }, { time: 'invalidHour' }],
  [{ minuteText: '' }, { time: 'invalidMinute' }],
  [{ minuteText: '60' }, { time: 'invalidMinute' }],
  [{ halfDay: null }, { time: 'missingHalfDay' }],
  [{ cityId: null }, { city: 'missingCity' }],
])('%j is refused with %j', (change, errors) => {
  expect(validateBirthForm(createForm(change), NOW)).toEqual({ details: null, errors });
});

test.each([
  DETAILS,
  { ...DETAILS, time: '00:00' },
  { ...DETAILS, time: '12:00' },
  { ...DETAILS, time: null },
  { ...DETAILS, date: '2027-01-15', time: '11:40' },
])('the details %j pass through the form unchanged', (details) => {
  expect(validateBirthForm(createBirthForm(details), NOW).details).toEqual(details);
});

test('an unknown time ignores what was typed', () => {
  const form = createForm({ hourText: '99', isTimeUnknown: true });
  expect(validateBirthForm(form, NOW).details).toEqual({ ...DETAILS, time: null });
});

test('choosing the morning overrides a 24-hour entry', () => {
  const form = chooseHalfDay(createForm({ hourText: '18' }), 'beforeNoon');
  expect(validateBirthForm(form, NOW).details?.time).toBe('06:30');
});

test('an hour is complete when no further digit could extend it', () => {
  expect(['', '0', '1', '2', '3', '01', '12', '24'].filter(isHourComplete)).toEqual([
    '3',
    '01',
    '12',
  ]);
});

test.each([
  ['12', true],
  ['5', true],
  ['6', false],
])('for %s AM, isBeforeDawn is %s', (hourText, expected) => {
  expect(isBeforeDawn(createForm({ hourText, halfDay: 'beforeNoon' }))).toBe(expected);
});
