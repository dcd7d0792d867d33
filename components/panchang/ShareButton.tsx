import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useShowError } from '@/components/ui/Toast';
import type { PanchangDay } from '@/lib/panchang';
import { useServices } from '@/lib/services';

import { composeShareText } from './share-text';
import { useDayHeading } from './use-day-heading';
import { useDayFestivals } from './use-panchang-day';

export function ShareButton({ day, cityName }: { day: PanchangDay; cityName: string }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showError = useShowError();
  const heading = useDayHeading(day.date);
  const festivals = useDayFestivals(day.date).own;

  function shareDay(): void {
    sharing
      .shareText(composeShareText({ day, cityName, heading, festivals }, t))
      .catch(() => showError(t('share.failed')));
  }

  return <IconButton icon={Share2} label={t('share.action')} onPress={shareDay} />;
}
