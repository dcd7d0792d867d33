import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SwitchRow } from '@/components/ui/ListRow';
import { useRemindersController, useUpcomingReminders } from '@/lib/reminders/use-reminders';
import { useSetting } from '@/lib/settings/use-settings';

import { useReminderTimeText } from './use-reminder-time-text';

/** The Settings card that turns all reminders off, after a confirmation if there are any. */
export function RemindersMasterSwitch() {
  const { t } = useTranslation();
  const time = useReminderTimeText();
  const controller = useRemindersController();
  const isEnabled = useSetting('remindersEnabled');
  const reminders = useUpcomingReminders();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleChange(isOn: boolean): void {
    // Before the first plan, and while the store is unreadable, the count is unknown.
    const mayHaveReminders = reminders === null || reminders.length > 0;
    if (!isOn && mayHaveReminders) setIsConfirming(true);
    else void controller.setEnabled(isOn);
  }

  return (
    <>
      <Card>
        <SwitchRow
          icon={Bell}
          title={t('reminders.master.title')}
          subtitle={t('reminders.dayBefore', { time })}
          isOn={isEnabled}
          onChange={handleChange}
        />
      </Card>
      {isConfirming && (
        <ConfirmSheet
          title={t('reminders.master.confirmTitle')}
          message={t('reminders.master.confirmMessage')}
          confirmLabel={t('reminders.master.confirm')}
          onConfirm={() => void controller.setEnabled(false)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
