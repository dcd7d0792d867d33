import { router } from 'expo-router';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Orbit from 'lucide-react-native/icons/orbit';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/lib/i18n/use-formatter';
import type { PanchangDay } from '@/lib/panchang';
import { useCalendarStyle } from '@/lib/settings/use-settings';

import { listSlotTables, type SlotTable } from './slot-tables';
import { useCurrentSlot } from './use-current-slot';

const TABLE_ICONS = { gowri: Hourglass, choghadiya: ChartPie, hora: Orbit };

function SlotTableRow({ table, date }: { table: SlotTable; date: string }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const slot = useCurrentSlot(table, date);
  return (
    <ListRow
      icon={TABLE_ICONS[table]}
      title={t(`topics.${table}.name`)}
      subtitle={
        slot && t('panchang.nameUntil', { name: t(slot.name), time: formatTime(slot.end, date) })
      }
      onPress={() => router.navigate({ pathname: '/good-times', params: { date, table } })}
    />
  );
}

export function GoodTimesCard({ day }: { day: PanchangDay }) {
  const tables = listSlotTables(useCalendarStyle());
  return (
    <ListCard>
      {tables.map((table) => (
        <SlotTableRow key={table} table={table} date={day.date} />
      ))}
    </ListCard>
  );
}
