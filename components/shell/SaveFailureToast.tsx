import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Toast } from '@/components/ui/Toast';
import { useStoreRegistry } from '@/lib/storage/use-persistent-store';

/** Shows while any store holds changes that could not be written. Closing hides it until the next change. */
export function SaveFailureToast() {
  const { t } = useTranslation();
  const { saveStatus, retryFailedSaves } = useStoreRegistry();
  // Every change of a store replaces the status object.
  const failedStatus = useStore(saveStatus, (status) => (status.hasUnsavedChanges ? status : null));
  const [closedStatus, setClosedStatus] = useState<typeof failedStatus>(null);

  if (failedStatus === null || failedStatus === closedStatus) return null;
  return (
    <Toast
      message={t('errors.saveFailed')}
      action={{ label: t('common.retry'), onPress: retryFailedSaves }}
      onClose={() => setClosedStatus(failedStatus)}
    />
  );
}
