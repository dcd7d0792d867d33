import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useIsDeviceOnIst } from '@/lib/clock/use-clock';

/** Labels the times as IST when the device's time zone differs. */
export function TimeZoneNotice() {
  const { t } = useTranslation();
  return useIsDeviceOnIst() ? null : <Notice icon={Globe} message={t('panchang.istNotice')} />;
}
