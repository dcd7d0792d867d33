import type { TFunction } from 'i18next';

import type { FastingDetails } from '@/lib/calendar';
import { createFormatter } from '@/lib/format';

/** The time that matters on the fasting day `date`. A time on another date says so. */
export function formatFastingTime(details: FastingDetails, date: string, t: TFunction): string {
  const { formatTime, formatTimeRange } = createFormatter(t);

  function formatSpan({ start, end }: { start: number; end: number }): string {
    return formatTimeRange(start, end, date);
  }

  switch (details.festivalId) {
    case 'ekadashi':
      return t('calendar.fasting.parana', { time: formatSpan(details.parana) });
    case 'pradosh':
      return t('calendar.fasting.pradosh', { time: formatSpan(details.window) });
    case 'sankashti-chaturthi':
      return t('calendar.fasting.moonrise', { time: formatTime(details.moonrise, date) });
    case 'purnima':
    case 'amavasya':
      return t('calendar.fasting.tithi', { time: formatSpan(details.tithi) });
    case 'sankranti':
      return t('calendar.fasting.sankranti', {
        rashi: t(`terms.rashis.${details.rashi}`),
        time: formatTime(details.instant, date),
      });
  }
}
