import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDay } from '@/lib/calendar';
import { useReader } from '@/lib/settings/use-reader';

import { type DaySummary, summarizeDay } from './day-summary';
import { memoizeTranslations } from './memoize-translations';

export function useDaySummaries(days: CalendarDay[], today: string): DaySummary[] {
  const { t } = useTranslation();
  const reader = useReader();
  const memoizedT = useMemo(() => memoizeTranslations(t), [t]);
  return useMemo(
    () => days.map((day) => summarizeDay(day, today, reader, memoizedT)),
    [days, today, reader, memoizedT],
  );
}
