import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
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

  const limbName = t(`topics.${limb}.name`);
  const rows = spans.map(({ name, endsAt }, position) => {
    const title: DetailLine = position === 0 ? { text: name } : describeLaterSpan(name, position);
    const lines: DetailLine[] = [
      { text: t('panchang.until', { time: formatTime(endsAt, day.date) }) },
    ];
    if (position === spans.length - 1) lines.push(describeLaterSpan(followingName, spans.length));
    return { title, lines };
  });
  const spokenTexts = rows.flatMap(({ title, lines }) => [title, ...lines]).map(({ text }) => text);

  return (
    <Touchable
      label={[limbName, ...spokenTexts].join(', ')}
      onPress={onPress}
      className="gap-0.5 px-3.5 py-2"
    >
      {rows.map(({ title, lines }, position) =>
        position === 0 ? (
          <DetailRow
            key={title.text}
            align="end"
            lines={lines}
            heading={
              <>
                <Text size="small" color="mutedForeground">
                  {limbName}
                </Text>
                <Text weight="semibold">{title.text}</Text>
              </>
            }
          />
        ) : (
          <DetailRow
            key={title.text}
            align="start"
            lines={lines}
            heading={
              <Text size="small" color={title.color}>
                {title.text}
              </Text>
            }
          />
        ),
      )}
    </Touchable>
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
