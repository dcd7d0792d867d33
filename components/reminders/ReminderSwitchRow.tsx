import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SwitchRow } from '@/components/ui/ListRow';
import type { FestivalOccurrence } from '@/lib/calendar';
import { addDays } from '@/lib/civil-date';
import { useFormatter } from '@/lib/i18n/use-formatter';
import { useTerms } from '@/lib/i18n/use-terms';
import { useRemindersController, useReminderStatus } from '@/lib/reminders/use-reminders';
import { useSetting } from '@/lib/settings/use-settings';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

import { useReminderTimeText } from './use-reminder-time-text';
import { useReportChange } from './use-report-change';

type ReminderSwitchRowProps = {
  occurrence: FestivalOccurrence;
  /** Should show a ReminderProblemNotice near the switch. */
  onBlocked: () => void;
};

export function ReminderSwitchRow({ occurrence, onBlocked }: ReminderSwitchRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const festival = useTerms().getFestivalName(occurrence);
  const time = useReminderTimeText();
  const isLargeText = useIsLargeText();
  const isEnabled = useSetting('remindersEnabled');
  const controller = useRemindersController();
  const status = useReminderStatus(occurrence);
  const reportChange = useReportChange(onBlocked);

  const subtitle =
    status === 'expired'
      ? t('reminders.timePassed', { time })
      : t('reminders.dateAtTime', {
          date: formatDate(addDays(occurrence.date, -1), 'dayMonth'),
          time,
        });

  return (
    <SwitchRow
      leading={
        !isLargeText && (
          <View className="w-10 items-center">
            <Icon icon={Bell} color="mutedForeground" />
          </View>
        )
      }
      title={t('reminders.remindMe')}
      subtitle={subtitle}
      label={`${t('reminders.remindMeOf', { festival })}, ${subtitle}`}
      isOn={status === 'on'}
      isDisabled={status === 'expired' || !isEnabled}
      onChange={(isOn) => void controller.setReminder(occurrence, isOn).then(reportChange)}
    />
  );
}
