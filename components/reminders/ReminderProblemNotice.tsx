import BellOff from 'lucide-react-native/icons/bell-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import {
  useReminderProblem,
  useRemindersController,
  useRemindersState,
} from '@/lib/reminders/use-reminders';
import { useServices } from '@/lib/services';

/** Says what keeps reminders from working, with the action that fixes it. */
export function ReminderProblemNotice() {
  const { t } = useTranslation();
  const { links } = useServices();
  const controller = useRemindersController();
  const problem = useReminderProblem();
  // iOS lists an app's notifications in its settings only after the app has shown the prompt.
  const shouldPrompt = useRemindersState(
    ({ permission, wasPromptRefused }) => permission === 'requestable' && !wasPromptRefused,
  );

  function openSettings(): void {
    links.openSystemSettings().catch((error: unknown) => {
      console.warn('Opening the system settings failed', error);
    });
  }

  switch (problem) {
    case null:
      return null;
    case 'disabled':
      return (
        <Notice
          icon={BellOff}
          message={t('reminders.problems.disabled')}
          action={{
            label: t('reminders.problems.turnOn'),
            onPress: () => void controller.setEnabled(true),
          }}
        />
      );
    case 'permission':
      return (
        <Notice
          tone="error"
          icon={BellOff}
          message={t('reminders.problems.permission')}
          action={
            shouldPrompt
              ? {
                  label: t('reminders.problems.allow'),
                  onPress: () => void controller.promptForPermission(),
                }
              : { label: t('reminders.problems.openSettings'), onPress: openSettings }
          }
        />
      );
    case 'unreadable':
    case 'outOfSync':
      return (
        <Notice
          tone="error"
          icon={CircleAlert}
          message={t(`reminders.problems.${problem}`)}
          action={{ label: t('common.retry'), onPress: () => void controller.retry() }}
        />
      );
  }
}
