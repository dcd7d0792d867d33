import { ReminderBell } from '@/components/reminders/ReminderBell';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { FestivalOccurrence } from '@/lib/calendar';
import { countDaysBetween } from '@/lib/civil-date';
import { useToday } from '@/lib/clock/use-clock';
import { useFormatter } from '@/lib/i18n/use-formatter';
import { useTerms } from '@/lib/i18n/use-terms';
import { getReminderId } from '@/lib/reminders/planner';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

import { DateBadge } from './DateBadge';

/** Beyond this, a date is easier to read than a count of days. */
const MAX_RELATIVE_DAYS = 90;

type FestivalRowProps = {
  occurrence: FestivalOccurrence;
  onOpenDate: (date: string) => void;
  hasBell?: boolean;
};

export function FestivalRow({ occurrence, onOpenDate, hasBell = false }: FestivalRowProps) {
  const { formatDate, formatRelativeDays } = useFormatter();
  const name = useTerms().getFestivalName(occurrence);
  const today = useToday();
  // At a large text size the name takes the width of the badge and the bell.
  const isLargeText = useIsLargeText();
  const { date } = occurrence;
  const dayCount = countDaysBetween(today, date);
  const openDate = () => onOpenDate(date);

  return (
    <ListRow
      leading={!isLargeText && <DateBadge date={date} today={today} />}
      title={name}
      subtitle={
        !isLargeText && Math.abs(dayCount) <= MAX_RELATIVE_DAYS
          ? formatRelativeDays(dayCount)
          : formatDate(date, 'dayMonthYear')
      }
      label={`${name}, ${formatDate(date, 'full')}`}
      onPress={openDate}
      action={
        hasBell && dayCount > 0 && !isLargeText ? (
          <ReminderBell occurrence={occurrence} onBlocked={openDate} />
        ) : undefined
      }
    />
  );
}

type FestivalListProps = Omit<FestivalRowProps, 'occurrence'> & {
  occurrences: FestivalOccurrence[];
};

export function FestivalList({ occurrences, ...rowProps }: FestivalListProps) {
  return (
    <ListCard>
      {occurrences.map((occurrence) => (
        <FestivalRow key={getReminderId(occurrence)} occurrence={occurrence} {...rowProps} />
      ))}
    </ListCard>
  );
}
