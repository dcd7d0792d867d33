import { describeFestivalRule, FESTIVAL_IDS, type FestivalId } from '@/lib/calendar';
import { createI18n } from '@/lib/i18n/create-i18n';
import { DELHI } from '@/tests/reminders-harness';

import { formatRule } from './rule-text';

const { t } = createI18n('en');

function formatFestivalRule(festivalId: FestivalId): string {
  const rule = describeFestivalRule(festivalId, DELHI, 'purnimanta', 0);
  return formatRule(rule, (rashi) => t(`terms.rashis.${rashi}`), t);
}

test.each<[FestivalId, string]>([
  ['diwali', 'Date set by Kartika Amavasya at dusk.'],
  ['maha-shivaratri', 'Date set by Phalguna Krishna Chaturdashi at midnight.'],
  ['pradosh', 'Date set by Trayodashi at dusk.'],
  ['onam', 'Date set by Shravana nakshatra of Simha in the morning.'],
  ['vaikuntha-ekadashi', 'Date set by Dhanu Shukla Ekadashi at sunrise.'],
  ['bahuda-yatra', 'Date set by Ashadha Shukla Dwitiya at sunrise. Kept 8 days later.'],
  [
    'varalakshmi-vratam',
    'Date set by Shravana Purnima at sunrise. Kept on the Friday on or before that day.',
  ],
  [
    'lohri',
    "Date set by the Sun's entry into Makara. An entry after sunset counts for the next day. Kept one day earlier.",
  ],
  ['aadi-perukku', 'Always on day 18 of Karka.'],
  ['republic-day', 'On the same date every year.'],
  ['good-friday', 'The Friday before Easter.'],
  ['eid-al-fitr', 'Expected date, subject to moon sighting.'],
])('the rule of %s reads "%s"', (festivalId, expected) => {
  expect(formatFestivalRule(festivalId)).toBe(expected);
});

test('every festival has a rule of whole sentences without a negative day count', () => {
  const malformed = FESTIVAL_IDS.map(formatFestivalRule).filter(
    (text) => !/^[A-Z].+\.$/.test(text) || /\{\{|-\d|terms\./.test(text),
  );
  expect(malformed).toEqual([]);
});
