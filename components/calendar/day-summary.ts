import type { TFunction } from 'i18next';

import type { CalendarDay, Reader } from '@/lib/calendar';
import { createFormatter } from '@/lib/format';
import { createTerms } from '@/lib/i18n/terms';

import { groupOccurrences } from './occurrence-groups';

export type DayMark = 'fullMoon' | 'newMoon' | 'festival' | 'fast';

export type DaySummary = Pick<CalendarDay, 'date' | 'solarDay'> & {
  marks: DayMark[];
  tithiName: string;
  tithiAbbreviation: string;
  /** The reader's own festivals, then the fasting days. */
  occurrenceNames: string[];
  /** What a screen reader announces: the date, the tithi and the festivals. */
  label: string;
};

const MOON_MARKS = { full: 'fullMoon', new: 'newMoon' } as const;

export function summarizeDay(
  day: CalendarDay,
  today: string,
  reader: Reader,
  t: TFunction,
): DaySummary {
  const terms = createTerms(t);
  const { own, fasting } = groupOccurrences(day.occurrences, reader);

  const marks: DayMark[] = day.moonPhase ? [MOON_MARKS[day.moonPhase]] : [];
  if (own.length > 0) marks.push('festival');
  // The moon marks already stand for these two fasting days.
  if (fasting.some(({ festivalId }) => festivalId !== 'purnima' && festivalId !== 'amavasya'))
    marks.push('fast');

  const tithiName = terms.getFullTithiName(day.tithiIndex);
  const occurrenceNames = [...own, ...fasting]
    .map(terms.getFestivalName)
    .filter((name) => name !== tithiName);
  const label = [
    ...(day.date === today ? [t('common.today')] : []),
    createFormatter(t).formatDate(day.date, 'weekdayDayMonth'),
    tithiName,
    ...occurrenceNames,
  ].join(', ');
  const { date, solarDay } = day;
  const tithiAbbreviation = terms.getTithiAbbreviation(day.tithiIndex);
  return { date, solarDay, marks, tithiName, tithiAbbreviation, occurrenceNames, label };
}
