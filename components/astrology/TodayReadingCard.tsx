import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useBirthResult, useIsBirthDetailsLoaded } from '@/lib/birth-details/use-birth-details';
import { useFormatter } from '@/lib/i18n/use-formatter';

import { getRashiLabel } from './describe-birth-result';
import { HeroSkeleton } from './HeroSkeleton';
import { RashiIcon } from './RashiIcon';
import { type Summary, SummaryCard } from './SummaryCard';
import { useReading } from './use-reading';

const PREVIEW_LINE_COUNT = 3;

function AstrologyLink({ rashi, ...summary }: Summary & { rashi: number | null }) {
  return (
    <SummaryCard
      {...summary}
      messageLineCount={rashi === null ? undefined : PREVIEW_LINE_COUNT}
      emblem={<RashiIcon rashi={rashi} size={44} color="primary" />}
      onPress={() => router.navigate('/astrology')}
    />
  );
}

function ReadingPreview({ rashi }: { rashi: number }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { reading, isToday, isLoading } = useReading(rashi);
  if (!reading && isLoading) return <HeroSkeleton />;

  return (
    <AstrologyLink
      rashi={rashi}
      overline={reading && formatDate(reading.date, 'weekdayDayMonth')}
      title={
        isToday
          ? t('astrology.todayFor', { rashi: t(`terms.rashis.${rashi}`) })
          : getRashiLabel(t, rashi)
      }
      message={reading?.text ?? t('astrology.noReadingMessage')}
    />
  );
}

/** The saved rashi's reading, or an invitation to add a birth star. It opens Astrology. */
export function TodayReadingCard() {
  const { t } = useTranslation();
  const isLoaded = useIsBirthDetailsLoaded();
  const result = useBirthResult();

  if (!isLoaded) return <HeroSkeleton />;
  if (result && result.rashi !== null) return <ReadingPreview rashi={result.rashi} />;
  return (
    <AstrologyLink
      rashi={null}
      title={t('astrology.inviteTitle')}
      message={t(result ? 'astrology.chooseRashi' : 'astrology.inviteMessage')}
    />
  );
}
