import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useClockValue } from '@/lib/clock/use-clock';
import { useFormatter } from '@/lib/i18n/use-formatter';
import type { Quality } from '@/lib/panchang';
import { useColors } from '@/lib/theme/use-colors';

import { type DetailLine, DetailRow } from './DetailRow';
import { isActiveAt } from './periods';
import { QUALITY_STYLES } from './quality-styles';

type TimingRowProps = {
  name: string;
  quality: Quality;
  intervals: { start: number; end: number }[];
  date: string;
  /** False below a heading that already says "Now". */
  hasNowLabel?: boolean;
  onPress?: () => void;
};

/** A named good or bad time, highlighted while one of its intervals is active. */
export function TimingRow({
  name,
  quality,
  intervals,
  date,
  hasNowLabel = true,
  onPress,
}: TimingRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatTimeRange } = useFormatter();
  const isActive = useClockValue((now) => intervals.some((interval) => isActiveAt(interval, now)));
  const { icon, color, surface } = QUALITY_STYLES[quality];

  const lines: DetailLine[] =
    intervals.length > 0
      ? intervals.map(({ start, end }) => ({ text: formatTimeRange(start, end, date) }))
      : [{ text: t('panchang.noneToday'), color: 'mutedForeground' }];

  const heading = (
    <View className="flex-row items-center gap-2">
      <Icon icon={icon} size={18} color={color} />
      <View className="shrink">
        <Text weight="semibold">{name}</Text>
        {isActive && hasNowLabel && (
          <Text size="small" weight="semibold" color={color}>
            {t('common.now')}
          </Text>
        )}
      </View>
    </View>
  );
  const label = [
    name,
    t(`panchang.quality.${quality}`),
    ...(isActive ? [t('common.now')] : []),
    ...lines.map(({ text }) => text),
  ].join(', ');

  const content = (
    <View
      className="min-h-14 justify-center px-3.5 py-2"
      style={{ backgroundColor: colors[isActive ? surface : 'card'] }}
    >
      <DetailRow align="center" heading={heading} lines={lines} />
    </View>
  );

  if (!onPress)
    return (
      <View accessible aria-label={label}>
        {content}
      </View>
    );
  return (
    <Touchable label={label} onPress={onPress}>
      {content}
    </Touchable>
  );
}
