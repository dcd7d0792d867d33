import { DELHI } from '@/tests/reminders-harness';

import { listNextOwnFestivals } from './occurrence-groups';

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
