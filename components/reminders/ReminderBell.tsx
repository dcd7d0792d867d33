import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import type { FestivalOccurrence } from '@/lib/calendar';
import { useTerms } from '@/lib/i18n/use-terms';
import { useRemindersController, useReminderStatus } from '@/lib/reminders/use-reminders';

import { useReportChange } from './use-report-change';

const ICONS = { on: BellRing, off: Bell, expired: BellOff };

type ReminderBellProps = {
  occurrence: FestivalOccurrence;
  /** Should open a view that says why the reminder cannot be set. */
  onBlocked: () => void;
};

/** The reminder switch of a list row. */
export function ReminderBell({ occurrence, onBlocked }: ReminderBellProps) {
  const { t } = useTranslation();
  const festival = useTerms().getFestivalName(occurrence);
  const controller = useRemindersController();
  const status = useReminderStatus(occurrence);
  const reportChange = useReportChange(onBlocked);
  const isOn = status === 'on';

  function handlePress(): void {
    if (status === 'expired') onBlocked();
    else void controller.setReminder(occurrence, !isOn).then(reportChange);
  }

  return (
    <IconButton
      icon={ICONS[status]}
      variant="plain"
      color={isOn ? 'primaryText' : 'mutedForeground'}
      isFilled={isOn}
      isChecked={isOn}
      label={t('reminders.remindMeOf', { festival })}
      onPress={handlePress}
    />
  );
}
