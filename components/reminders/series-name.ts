import type { TFunction } from 'i18next';

import type { SeriesId } from '@/lib/reminders/reminders-store';

export function getSeriesName(seriesId: SeriesId, t: TFunction): string {
  if (seriesId === 'main-festivals') return t('reminders.series.mainFestivals');
  return t(`festivals.${seriesId}`);
}
