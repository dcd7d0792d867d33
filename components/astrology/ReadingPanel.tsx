import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Footnote } from '@/components/forms/Footnote';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/lib/i18n/use-formatter';

import { useReading } from './use-reading';

function ReadingSkeleton() {
  return (
    <Skeleton>
      <Card className="gap-3 p-4">
        <SkeletonBlock className="mb-1 h-6 w-2/5" />
        <SkeletonBlock className="h-3.5" />
        <SkeletonBlock className="h-3.5" />
        <SkeletonBlock className="h-3.5" />
        <SkeletonBlock className="h-3.5 w-3/5" />
      </Card>
    </Skeleton>
  );
}

/** The reading for `rashi`, or the reason why there is none. */
export function ReadingPanel({ rashi }: { rashi: number | null }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { reading, hasDownloadFailed, isLoading, retry } = useReading(rashi);
  const retryAction = { label: t('common.retry'), onPress: retry };

  if (rashi === null) return <Notice icon={Sparkles} message={t('astrology.chooseRashi')} />;
  if (!reading && isLoading) return <ReadingSkeleton />;
  if (!reading) {
    return (
      <Card className="pb-3.5">
        <ListRow
          icon={CloudOff}
          title={t('astrology.noReadingTitle')}
          subtitle={t('astrology.noReadingMessage')}
        />
        <Button {...retryAction} icon={RotateCw} className="mx-3.5 mt-1" />
      </Card>
    );
  }

  return (
    <>
      {hasDownloadFailed && !isLoading && (
        <Notice
          icon={CloudOff}
          message={t('astrology.staleReading', { date: formatDate(reading.date, 'dayMonthYear') })}
          action={retryAction}
        />
      )}
      <Card className="gap-2 p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text role="heading" size="title" weight="semibold">
            {t(`terms.rashis.${rashi}`)}
          </Text>
          <Text size="small" color="mutedForeground" className="shrink">
            {formatDate(reading.date, 'weekdayDayMonth')}
          </Text>
        </View>
        <Text aria-live="polite">{reading.text}</Text>
      </Card>
      <Footnote>{t('astrology.disclaimer')}</Footnote>
    </>
  );
}
