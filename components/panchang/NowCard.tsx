import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentMinute } from '@/lib/clock/use-clock';
import { roundToMinute } from '@/lib/format';
import { useFormatter } from '@/lib/i18n/use-formatter';
import type { PanchangDay, Period } from '@/lib/panchang';
import { useColors } from '@/lib/theme/use-colors';

import { isActiveAt, mergeAdjacentPeriods } from './periods';
import { getPeriodQuality, QUALITY_STYLES } from './quality-styles';
import { useSurroundingDays } from './use-panchang-day';

type PeriodBannerProps = { period: Period; date: string; now: number; onPress: () => void };

function PeriodBanner({ period, date, now, onPress }: PeriodBannerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatTime, formatDuration } = useFormatter();
  const isActive = isActiveAt(period, now);
  const { icon, color, surface } = QUALITY_STYLES[getPeriodQuality(period.kind)];

  const boundary = roundToMinute(isActive ? period.end : period.start);
  const title = t(isActive ? 'panchang.periodNow' : 'panchang.periodNext', {
    name: t(`topics.${period.kind}.name`),
  });
  const detail = t(isActive ? 'panchang.periodEnds' : 'panchang.periodStarts', {
    time: formatTime(boundary, date),
    duration: formatDuration(boundary - now),
  });

  return (
    <Touchable label={`${title}, ${detail}`} onPress={onPress}>
      <View
        className="flex-row items-center gap-3 px-3.5 py-2.5"
        style={{ backgroundColor: colors[isActive ? surface : 'muted'] }}
      >
        <Icon icon={isActive ? icon : Clock} size={22} color={color} />
        <View className="flex-1">
          <Text weight="semibold" color={isActive ? color : 'foreground'}>
            {title}
          </Text>
          <Text size="small" color="mutedForeground">
            {detail}
          </Text>
        </View>
        <Icon icon={ChevronDown} size={18} color="mutedForeground" />
      </View>
    </Touchable>
  );
}

/** The periods that are active, or else the next one. Yesterday's can run past midnight. */
export function NowCard({ day, onPress }: { day: PanchangDay; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const periods = mergeAdjacentPeriods(
    useSurroundingDays(day.date).flatMap((eachDay) => eachDay.periods),
  );
  const now = useCurrentMinute();

  const activePeriods = periods.filter((period) => isActiveAt(period, now));
  const shownPeriods =
    activePeriods.length > 0
      ? activePeriods
      : periods.filter(({ start }) => roundToMinute(start) > now).slice(0, 1);

  return (
    <>
      {now < roundToMinute(day.sunrise) && (
        <Notice
          icon={Sunrise}
          message={t('panchang.beforeSunrise', {
            vara: t(`terms.varas.${(day.vara + 6) % 7}`),
            time: formatTime(day.sunrise),
          })}
        />
      )}
      <View className="gap-px overflow-hidden rounded-card">
        {shownPeriods.map((period) => (
          <PeriodBanner
            key={period.kind}
            period={period}
            date={day.date}
            now={now}
            onPress={onPress}
          />
        ))}
      </View>
    </>
  );
}
