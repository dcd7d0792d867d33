import { useTerms } from '@/lib/i18n/use-terms';
import { useCalendarStyle } from '@/lib/settings/use-settings';

import { useRegionalDate } from './use-panchang-day';

/** The date as the reader's almanac leads with it: the solar day, or the tithi in a lunar style. */
export function useDayHeading(date: string): { title: string; subtitle: string } {
  const terms = useTerms();
  const style = useCalendarStyle();
  const regionalDate = useRegionalDate(date);
  const monthDay = terms.getRegionalMonthDay(regionalDate, style);
  const tithi = terms.getFullTithiName(regionalDate.tithiIndex);
  const year = terms.getRegionalYearName(regionalDate);

  if (regionalDate.system === 'lunar') return { title: tithi, subtitle: `${monthDay} · ${year}` };
  const lunarMonths = regionalDate.lunarMonth
    ? [terms.getLunarMonthName(regionalDate.lunarMonth)]
    : [];
  return { title: monthDay, subtitle: [...lunarMonths, tithi, year].join(' · ') };
}
