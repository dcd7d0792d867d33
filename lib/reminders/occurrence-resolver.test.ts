import { CALENDAR_STYLES, listFestivalsBetween } from '@/lib/calendar';
import { DELHI, KOLKATA } from '@/tests/reminders-harness';

import { createOccurrenceResolver, findOccurrence } from './occurrence-resolver';
import { EMPTY_SELECTION } from './reminders-store';
import { createOccurrenceMatcher } from './selection';

const DIBRUGARH = { lat: 27.48, lon: 94.91, stateCode: 'IN-AS' };
const DWARKA = { lat: 22.24, lon: 68.97, stateCode: 'IN-GJ' };

function createClock(time: string, msPerReading = 0) {
  let now = Date.parse(time);
  return { now: () => (now += msPerReading) };
}

test.each(CALENDAR_STYLES)(
  'every occurrence in the far west matches exactly one in the far east in the %s style',
  (style) => {
    const eastern = listFestivalsBetween('2026-11-01', '2037-02-28', DIBRUGARH, style);
    const unmatched = listFestivalsBetween('2027-01-01', '2036-12-31', DWARKA, 'gujarati')
      // This one is listed only in the years when it differs from Janmashtami.
      .filter(({ festivalId }) => festivalId !== 'janmashtami-smarta')
      .filter((key) => eastern.filter(createOccurrenceMatcher(key)).length !== 1);
    expect(unmatched).toEqual([]);
  },
);

test('an Ekadashi is found with its name', () => {
  const key = { festivalId: 'ekadashi', date: '2027-10-25' } as const;
  expect(findOccurrence(key, DELHI, 'purnimanta')).toEqual({ ...key, ekadashiName: 'rama' });
});

test('a key without an occurrence nearby keeps its date', () => {
  const key = { festivalId: 'diwali', date: '2027-05-01' } as const;
  expect(findOccurrence(key, KOLKATA, 'bengali')).toEqual(key);
});

test('the series horizon ends with the supported range', async () => {
  const resolve = createOccurrenceResolver(DELHI, 'purnimanta', createClock('2100-12-20T10:00Z'));
  const { upcoming } = await resolve({ ...EMPTY_SELECTION, series: ['main-festivals'] });
  expect(upcoming).toContainEqual({ festivalId: 'christmas', date: '2100-12-25' });
});

test('a long computation lets a waiting timer run', async () => {
  const resolve = createOccurrenceResolver(DELHI, 'purnimanta', createClock('2027-10-01', 4));
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);
  await resolve({ ...EMPTY_SELECTION, series: ['ekadashi'] });
  expect(onTimer).toHaveBeenCalled();
});
