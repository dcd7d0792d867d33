import { useTranslation } from 'react-i18next';

import { MoonPhase } from '@/components/artwork/MoonPhase';
import { usePanchangDay } from '@/components/panchang/use-panchang-day';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { CalendarDay } from '@/lib/calendar';
import { useFormatter } from '@/lib/i18n/use-formatter';
import { useTerms } from '@/lib/i18n/use-terms';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

const DEGREES_PER_TITHI = 12;

/** The tithi at sunrise, and the one after it if that touches no sunrise. */
export function TithiCard({ day }: { day: CalendarDay }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { getFullTithiName } = useTerms();
  const isLargeText = useIsLargeText();
  const { tithis } = usePanchangDay(day.date);

  return (
    <ListCard>
      {tithis.slice(0, day.skippedTithiIndex === null ? 1 : 2).map(({ index, endsAt }) => {
        const end = t('panchang.until', { time: formatTime(endsAt, day.date) });
        return (
          <ListRow
            key={index}
            leading={
              !isLargeText && (
                <MoonPhase elongationDegrees={(index - 0.5) * DEGREES_PER_TITHI} size={40} />
              )
            }
            title={getFullTithiName(index)}
            subtitle={
              index === day.skippedTithiIndex ? `${end}\n${t('calendar.day.skippedTithi')}` : end
            }
          />
        );
      })}
    </ListCard>
  );
}
