import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/lib/i18n/use-formatter';
import type { PanchangDay } from '@/lib/panchang';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

import { SunArc } from './SunArc';

/** An event that does not occur has no `icon`, which leaves the width to its sentence. */
type EventCellProps = { icon: LucideIcon | null; name: string; value: string };

function EventCell({ icon, name, value }: EventCellProps) {
  const isLargeText = useIsLargeText();
  return (
    <View
      accessible
      aria-label={`${name}, ${value}`}
      className="pe-1"
      style={{ width: isLargeText ? '100%' : '50%' }}
    >
      <Text size="small" color="mutedForeground">
        {name}
      </Text>
      <View className="flex-row items-center gap-1.5">
        {icon && <Icon icon={icon} size={18} color="primaryText" />}
        <Text size="small" weight="semibold" className="flex-1">
          {value}
        </Text>
      </View>
    </View>
  );
}

export function SunMoonCard({ day }: { day: PanchangDay }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  return (
    <Card className="gap-2 p-3.5">
      <SunArc day={day} />
      <View className="flex-row flex-wrap gap-y-2.5">
        <EventCell icon={Sunrise} name={t('panchang.sunrise')} value={formatTime(day.sunrise)} />
        <EventCell icon={Sunset} name={t('panchang.sunset')} value={formatTime(day.sunset)} />
        <EventCell
          icon={day.moonrise === null ? null : Moon}
          name={t('panchang.moonrise')}
          value={
            day.moonrise === null ? t('panchang.noMoonrise') : formatTime(day.moonrise, day.date)
          }
        />
        <EventCell
          icon={day.moonset === null ? null : MoonStar}
          name={t('panchang.moonset')}
          value={day.moonset === null ? t('panchang.noMoonset') : formatTime(day.moonset, day.date)}
        />
      </View>
    </Card>
  );
}
