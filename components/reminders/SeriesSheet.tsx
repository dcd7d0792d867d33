import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { REMINDERS_STORE, SERIES_IDS } from '@/lib/reminders/reminders-store';
import { useRemindersController } from '@/lib/reminders/use-reminders';
import { useSetting } from '@/lib/settings/use-settings';
import { useStoredField } from '@/lib/storage/use-persistent-store';

import { ReminderProblemNotice } from './ReminderProblemNotice';
import { getSeriesName } from './series-name';
import { useReminderTimeText } from './use-reminder-time-text';
import { useReportChange } from './use-report-change';

/** One switch for the reader's main festivals, and one for each kind of fasting day. */
export function SeriesSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const time = useReminderTimeText();
  const controller = useRemindersController();
  const isEnabled = useSetting('remindersEnabled');
  const selectedSeries = useStoredField(REMINDERS_STORE, 'series');
  const reportChange = useReportChange();

  return (
    <Sheet
      title={t('reminders.series.title')}
      subtitle={t('reminders.dayBefore', { time })}
      onClose={onClose}
    >
      <ReminderProblemNotice />
      <ListCard>
        {SERIES_IDS.map((seriesId) => (
          <SwitchRow
            key={seriesId}
            title={getSeriesName(seriesId, t)}
            isOn={selectedSeries.includes(seriesId)}
            isDisabled={!isEnabled}
            onChange={(isOn) => void controller.setSeries(seriesId, isOn).then(reportChange)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
