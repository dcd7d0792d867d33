import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useClockValue } from '@/lib/clock/use-clock';
import { roundToMinute } from '@/lib/format';
import { useFormatter } from '@/lib/i18n/use-formatter';
import type { PanchangDay } from '@/lib/panchang';

import { type DetailLine, DetailRow } from './DetailRow';
import { describeLimbs, type Limb, type LimbDescription } from './limbs';

type LimbRowProps = LimbDescription & { day: PanchangDay; onPress: () => void };

function LimbRow({ limb, spans, followingName, day, onPress }: LimbRowProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  // The position of the running span; 0 outside this day, so that nothing is marked.
  const runningPosition = useClockValue((now) =>
    now < day.nextSunrise ? spans.filter(({ endsAt }) => roundToMinute(endsAt) <= now).length : 0,
  );

  function describeLaterSpan(name: string, position: number): DetailLine {
    if (position === runningPosition)
      return { text: t('panchang.nowName', { name }), color: 'primaryText' };
    return { text: t('panchang.thenName', { name }), color: 'mutedForeground' };
  }

  const lines = spans.map(({ name, endsAt }, position): DetailLine => {
    const time = formatTime(endsAt, day.date);
    if (position === 0) return { text: t('panchang.until', { time }) };
    return describeLaterSpan(t('panchang.nameUntil', { name, time }), position);
  });
  lines.push(describeLaterSpan(followingName, spans.length));

  const limbName = t(`topics.${limb}.name`);
  const sunriseName = spans[0]?.name ?? '';
  const heading = (
    <>
      <Text size="small" color="mutedForeground">
        {limbName}
      </Text>
      <Text weight="semibold">{sunriseName}</Text>
    </>
  );

  return (
    <DetailRow
      label={`${limbName}, ${sunriseName}`}
      heading={heading}
      lines={lines}
      onPress={onPress}
    />
  );
}

export function LimbsCard({
  day,
  onExplain,
}: {
  day: PanchangDay;
  onExplain: (limb: Limb) => void;
}) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {describeLimbs(day, t).map((description) => (
        <LimbRow
          key={description.limb}
          {...description}
          day={day}
          onPress={() => onExplain(description.limb)}
        />
      ))}
    </ListCard>
  );
}
