import { listFestivals } from '@/lib/calendar';
import { DELHI } from '@/tests/reminders-harness';

import { createFestivalSearch } from './festival-search';

const searchFestivals = createFestivalSearch();
const occurrences = listFestivals(2027, DELHI, 'purnimanta');

test.each([
  ['DIWALI', 'diwali'],
  ['दिवाली', 'diwali'],
  ['பொங்கல்', 'pongal'],
  ['ഓണം', 'onam'],
  ['puthandu', 'puthandu'],
])('the query %s finds %s', (query, festivalId) => {
  expect(searchFestivals(occurrences, query)).toContainEqual(
    expect.objectContaining({ festivalId }),
  );
});

test('the name of an Ekadashi finds that one alone', () => {
  expect(searchFestivals(occurrences, 'nirjala').map(({ ekadashiName }) => ekadashiName)).toEqual([
    'nirjala',
  ]);
});

test('a rashi finds its Sankranti', () => {
  expect(searchFestivals(occurrences, 'kumbha sankranti').map(({ rashi }) => rashi)).toEqual([10]);
});

test('an unknown name finds nothing', () => {
  expect(searchFestivals(occurrences, 'zzzz')).toEqual([]);
});
