import { useTranslation } from 'react-i18next';

import { useShowError } from '@/components/ui/Toast';
import type { ChangeResult } from '@/lib/reminders/controller';

/** Returns a function that reports a change that failed, and calls `onBlocked` for a blocked one. */
export function useReportChange(onBlocked?: () => void): (result: ChangeResult) => void {
  const { t } = useTranslation();
  const showError = useShowError();
  return (result) => {
    if (result === 'failed') showError(t('reminders.problems.setFailed'));
    if (result === 'blocked') onBlocked?.();
  };
}
