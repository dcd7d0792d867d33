import Sun from 'lucide-react-native/icons/sun';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRegionalDate } from '@/components/panchang/use-panchang-day';
import { ReminderProblemNotice } from '@/components/reminders/ReminderProblemNotice';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { FestivalId, FestivalOccurrence } from '@/lib/calendar';
import { splitDate } from '@/lib/civil-date';
import { useIsDeviceOnIst, useToday } from '@/lib/clock/use-clock';
import { useFormatter } from '@/lib/i18n/use-formatter';
import { useTerms } from '@/lib/i18n/use-terms';
import { useReader } from '@/lib/settings/use-reader';
import { useCalendarStyle } from '@/lib/settings/use-settings';

import { groupOccurrences } from './occurrence-groups';
import { OccurrenceCard } from './OccurrenceCard';
import { openTab } from './open-tab';
import { TithiCard } from './TithiCard';
import { useCalendarDay } from './use-calendar-month';

const FASTING_ID_BY_TITHI_INDEX: Record<number, FestivalId> = { 15: 'purnima', 30: 'amavasya' };

/** Open while it is mounted. `date` must be a supported date. */
export function DaySheet({ date, onClose }: { date: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const terms = useTerms();
  const style = useCalendarStyle();
  const today = useToday();
  const isDeviceOnIst = useIsDeviceOnIst();
  const day = useCalendarDay(date);
  const regionalDate = useRegionalDate(date);
  const { own, fasting, other } = groupOccurrences(day.occurrences, useReader());
  const [blockedId, setBlockedId] = useState<FestivalId | null>(null);
  const hasSwitches = date > today && day.occurrences.length > 0;
  const isThisYear = splitDate(date).year === splitDate(today).year;
  // The card of a Purnima or Amavasya fast already has that tithi's name and end.
  const isTithiOnFastingCard =
    day.skippedTithiIndex === null &&
    fasting.some(({ festivalId }) => festivalId === FASTING_ID_BY_TITHI_INDEX[day.tithiIndex]);
  const { lunarMonth } = regionalDate;
  const regionalNames = [
    terms.getRegionalMonthDay(regionalDate, style),
    ...(lunarMonth ? [terms.getLunarMonthName(lunarMonth)] : []),
    terms.getRegionalYearName(regionalDate),
  ];

  // The notice moves to the switch that was blocked, because the top may be scrolled away.
  function renderCard(occurrence: FestivalOccurrence) {
    const { festivalId } = occurrence;
    return (
      <Fragment key={festivalId}>
        <OccurrenceCard occurrence={occurrence} onBlocked={() => setBlockedId(festivalId)} />
        {festivalId === blockedId && <ReminderProblemNotice />}
      </Fragment>
    );
  }

  function openPanchang(): void {
    onClose();
    openTab('/', date);
  }

  return (
    <Sheet
      title={formatDate(date, isThisYear ? 'weekdayDayMonth' : 'full')}
      subtitle={regionalNames.join(' · ')}
      onClose={onClose}
    >
      {hasSwitches && blockedId === null && <ReminderProblemNotice />}
      {!isTithiOnFastingCard && <TithiCard day={day} />}
      {[...own, ...fasting].map(renderCard)}
      {!isDeviceOnIst && (
        <Text size="small" color="mutedForeground" className="mx-1">
          {t('calendar.day.istNote')}
        </Text>
      )}
      <Button icon={Sun} label={t('calendar.day.openPanchang')} onPress={openPanchang} />
      {other.length > 0 && <SectionTitle>{t('calendar.otherFestivals')}</SectionTitle>}
      {other.map(renderCard)}
    </Sheet>
  );
}
