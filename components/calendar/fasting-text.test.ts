import type { FastingDetails } from '@/lib/calendar';
import { createI18n } from '@/lib/i18n/create-i18n';

import { formatFastingTime } from './fasting-text';

function parseTime(dayAndTime: string): number {
  return Date.parse(`2027-10-${dayAndTime}:00+05:30`);
}

function parseSpan(start: string, end: string) {
  return { start: parseTime(start), end: parseTime(end) };
}

test.each<[string, FastingDetails]>([
  [
    'Break the fast: 6:20 – 8:40\u00A0AM, 12 Oct',
    { festivalId: 'ekadashi', parana: parseSpan('12T06:20', '12T08:40') },
  ],
  [
    'Puja time: 5:55 – 8:25\u00A0PM',
    { festivalId: 'pradosh', window: parseSpan('11T17:55', '11T20:25') },
  ],
  [
    'Moonrise: 7:20\u00A0PM',
    { festivalId: 'sankashti-chaturthi', moonrise: parseTime('11T19:20') },
  ],
  [
    'Tithi: 8:49\u00A0PM, 10 Oct – 7:07\u00A0PM',
    { festivalId: 'amavasya', tithi: parseSpan('10T20:49', '11T19:07') },
  ],
  [
    'The Sun enters Tula:\n2:12\u00A0AM',
    { festivalId: 'sankranti', rashi: 6, instant: parseTime('11T02:12') },
  ],
])('a fast on 11 October reads "%s"', (expected, details) => {
  expect(formatFastingTime(details, '2027-10-11', createI18n('en').t)).toBe(expected);
});
