import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import type { PanchangDay, PeriodKind } from '@/lib/panchang';

import { groupPeriodsByKind } from './periods';
import { getPeriodQuality } from './quality-styles';
import { Timeline } from './Timeline';
import { TimingRow } from './TimingRow';

export function PeriodsCard({
  day,
  onExplain,
}: {
  day: PanchangDay;
  onExplain: (kind: PeriodKind) => void;
}) {
  const { t } = useTranslation();
  return (
    <ListCard>
      <Timeline day={day} />
      {groupPeriodsByKind(day.periods).map(({ kind, periods }) => (
        <TimingRow
          key={kind}
          name={t(`topics.${kind}.name`)}
          quality={getPeriodQuality(kind)}
          intervals={periods}
          date={day.date}
          onPress={() => onExplain(kind)}
        />
      ))}
    </ListCard>
  );
}
