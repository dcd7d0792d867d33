import { listFestivalsBetween } from '@/lib/calendar';
import { DELHI } from '@/tests/reminders-harness';

import { groupOccurrences, listNextOwnFestivals } from './occurrence-groups';

function listNextIds(date: string): string[] {
  const reader = { languageCode: 'en', stateCode: 'IN-DL' };
  return listNextOwnFestivals(date, 3, DELHI, 'purnimanta', reader).map(
    ({ festivalId }) => festivalId,
  );
}

test('the next festivals include today and continue into the next year', () => {
  expect(listNextIds('2026-12-25')).toEqual(['christmas', 'lohri', 'makar-sankranti']);
});

test('the next festivals end with the supported range', () => {
  expect(listNextIds('2100-12-20')).toEqual(['christmas']);
});

test.each([
  ['hi', 'IN-DL', 'makar-sankranti'],
  ['ta', 'IN-TN', 'sankranti'],
])('a reader of %s in %s sees Makar Sankranti once, as %s', (languageCode, stateCode, expected) => {
  const occurrences = listFestivalsBetween('2027-01-01', '2027-01-31', DELHI, 'purnimanta');
  const ids = Object.values(groupOccurrences(occurrences, { languageCode, stateCode }))
    .flat()
    .map(({ festivalId }) => festivalId);
  expect(ids.filter((id) => id.endsWith('sankranti'))).toEqual([expected]);
});
