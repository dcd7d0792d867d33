import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Toast } from '@/components/ui/Toast';
import { useStoreRegistry } from '@/lib/storage/use-persistent-store';

/** Stays on screen while any store holds changes that could not be written. */
export function SaveFailureToast() {
  const { t } = useTranslation();
  const { saveStatus, retryFailedSaves } = useStoreRegistry();
  const hasUnsavedChanges = useStore(saveStatus, (status) => status.hasUnsavedChanges);

  if (!hasUnsavedChanges) return null;
  return (
    <Toast
      message={t('errors.saveFailed')}
      action={{ label: t('common.retry'), onPress: retryFailedSaves }}
    />
  );
}
