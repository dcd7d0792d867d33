import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/lib/i18n/use-formatter';
import { isAuspiciousPeriod, type PanchangDay } from '@/lib/panchang';

import { useClockFraction } from './use-clock-fraction';

function toPercent(fraction: number): `${number}%` {
  return `${100 * fraction}%`;
}

type BarProps = { startFraction: number; widthFraction?: number; className: string };

/** A spacer positions the bar, so it follows the layout direction. */
function Bar({ startFraction, widthFraction, className }: BarProps) {
  return (
    <View className="absolute inset-0 flex-row">
      <View style={{ width: toPercent(startFraction) }} />
      <View
        className={className}
        style={widthFraction === undefined ? undefined : { width: toPercent(widthFraction) }}
      />
    </View>
  );
}

function NowMarker({ day }: { day: PanchangDay }) {
  const fraction = useClockFraction(day.sunrise, day.nextSunrise);
  return fraction === null ? null : (
    <Bar startFraction={fraction} className="-my-1 w-0.5 rounded-full bg-foreground" />
  );
}

/** Sunrise to sunrise, with good periods above and bad ones below. The rows announce the times. */
export function Timeline({ day }: { day: PanchangDay }) {
  const { formatTime } = useFormatter();
  const getFraction = (instant: number) =>
    Math.min(1, (instant - day.sunrise) / (day.nextSunrise - day.sunrise));
  const sunsetFraction = getFraction(day.sunset);

  return (
    <View aria-hidden className="gap-1.5 px-3.5 pb-2 pt-4">
      <View className="h-9">
        <View className="flex-1 overflow-hidden rounded-lg bg-muted">
          <Bar startFraction={0} widthFraction={sunsetFraction} className="bg-primary-surface" />
          {day.periods.map(({ kind, start, end }) => (
            <Bar
              key={`${kind} ${start}`}
              startFraction={getFraction(start)}
              widthFraction={getFraction(end) - getFraction(start)}
              className={clsx(
                'h-3 rounded',
                isAuspiciousPeriod(kind) ? 'mt-1 bg-auspicious' : 'mt-5 bg-inauspicious',
              )}
            />
          ))}
        </View>
        <NowMarker day={day} />
      </View>
      <View className="flex-row">
        <View style={{ flex: sunsetFraction }}>
          <Text size="compact" color="mutedForeground">
            {formatTime(day.sunrise)}
          </Text>
        </View>
        <Text size="compact" color="mutedForeground" align="center">
          {formatTime(day.sunset)}
        </Text>
        <View style={{ flex: 1 - sunsetFraction }}>
          <Text size="compact" color="mutedForeground" align="end">
            {formatTime(day.nextSunrise)}
          </Text>
        </View>
      </View>
    </View>
  );
}
