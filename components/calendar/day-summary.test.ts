import type { CalendarDay, FestivalId } from '@/lib/calendar';
import { createI18n } from '@/lib/i18n/create-i18n';

import { summarizeDay } from './day-summary';

const DATE = '2027-10-29';

function summarize(festivalIds: FestivalId[], overrides: Partial<CalendarDay> = {}, today = '') {
  const day: CalendarDay = {
    date: DATE,
    tithiIndex: 28,
    skippedTithiIndex: null,
    moonPhase: null,
    solarDay: null,
    festivalIds,
    occurrences: festivalIds.map((festivalId) => ({ festivalId, date: DATE })),
    ...overrides,
  };
  return summarizeDay(day, today, { languageCode: 'hi', stateCode: 'IN-DL' }, createI18n('en').t);
}

test('a festival and a fast have separate marks', () => {
  expect(summarize(['dhanteras', 'pradosh']).marks).toEqual(['festival', 'fast']);
});

test("another region's festival has no mark", () => {
  expect(summarize(['kali-puja']).marks).toEqual([]);
});

test('Amavasya has the new moon mark alone', () => {
  expect(summarize(['amavasya'], { moonPhase: 'new' }).marks).toEqual(['newMoon']);
});

test('the label reads the date, the tithi and the festivals', () => {
  expect(summarize(['dhanteras', 'pradosh']).label).toBe(
    'Friday, 29 October, Krishna Trayodashi, Dhanteras, Pradosh Vrat',
  );
});

test("today's label says so first", () => {
  expect(summarize([], {}, DATE).label).toBe('Today, Friday, 29 October, Krishna Trayodashi');
});
