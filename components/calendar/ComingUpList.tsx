import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { useToday } from '@/lib/clock/use-clock';
import { useReader } from '@/lib/settings/use-reader';
import { useCalendarStyle, useCity } from '@/lib/settings/use-settings';

import { DaySheet } from './DaySheet';
import { FestivalList } from './FestivalRow';
import { listNextOwnFestivals } from './occurrence-groups';

const FESTIVAL_COUNT = 3;

/** The reader's next festivals, under their section title. */
export function ComingUpList() {
  const { t } = useTranslation();
  const today = useToday();
  const city = useCity();
  const style = useCalendarStyle();
  const reader = useReader();
  const [openDate, setOpenDate] = useState<string | null>(null);
  const festivals = useMemo(
    () => listNextOwnFestivals(today, FESTIVAL_COUNT, city, style, reader),
    [today, city, style, reader],
  );

  if (festivals.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('calendar.comingUp')}</SectionTitle>
      <FestivalList occurrences={festivals} onOpenDate={setOpenDate} />
      {openDate !== null && <DaySheet date={openDate} onClose={() => setOpenDate(null)} />}
    </>
  );
}
