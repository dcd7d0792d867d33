import MoonStar from 'lucide-react-native/icons/moon-star';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRegionalDate } from '@/components/panchang/use-panchang-day';
import { ReminderSwitchRow } from '@/components/reminders/ReminderSwitchRow';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import {
  computeFastingDetails,
  describeFestivalRule,
  type FestivalOccurrence,
  isFastingDay,
} from '@/lib/calendar';
import { useToday } from '@/lib/clock/use-clock';
import { useTerms } from '@/lib/i18n/use-terms';
import { useCalendarStyle, useCity } from '@/lib/settings/use-settings';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

import { formatFastingTime } from './fasting-text';
import { formatRule } from './rule-text';
import { useCalendarDay } from './use-calendar-month';

type OccurrenceCardProps = { occurrence: FestivalOccurrence; onBlocked: () => void };

/** One festival or fasting day in the Day sheet, with its reminder switch unless it is past. */
export function OccurrenceCard({ occurrence, onBlocked }: OccurrenceCardProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const city = useCity();
  const style = useCalendarStyle();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const { festivalId, date, rashi } = occurrence;
  const regionalDate = useRegionalDate(date);
  const { occurrences } = useCalendarDay(date);

  function getSolarMonthName(monthRashi: number): string {
    if (regionalDate.system === 'lunar') return t(`terms.rashis.${monthRashi}`);
    return terms.getRegionalMonthName({ ...regionalDate, month: monthRashi + 1 }, style);
  }

  // The card of Makar Sankranti replaces that of the Sankranti fast, so it shows that time.
  const replacesSankranti =
    festivalId === 'makar-sankranti' &&
    occurrences.some((other) => other.festivalId === 'sankranti');
  const timedId = replacesSankranti ? 'sankranti' : festivalId;
  const fastingTime = isFastingDay(timedId)
    ? formatFastingTime(computeFastingDetails(timedId, date, city, style), date, t)
    : null;
  const explanation =
    festivalId === 'ekadashi'
      ? t('calendar.fasting.tradition')
      : formatRule(describeFestivalRule(festivalId, city, style, rashi), getSolarMonthName, t);

  return (
    <ListCard>
      <View accessible className="flex-row gap-3 px-3.5 py-2.5">
        {!isLargeText && <IconTile icon={isFastingDay(festivalId) ? MoonStar : Sparkles} />}
        <View className="flex-1">
          <Text weight="semibold">{terms.getFestivalName(occurrence)}</Text>
          {fastingTime !== null && <Text size="small">{fastingTime}</Text>}
          <Text size="small" color="mutedForeground">
            {explanation}
          </Text>
        </View>
      </View>
      {date >= today && <ReminderSwitchRow occurrence={occurrence} onBlocked={onBlocked} />}
    </ListCard>
  );
}
