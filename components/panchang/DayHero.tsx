import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MoonPhase } from '@/components/artwork/MoonPhase';
import { DaySheet } from '@/components/calendar/DaySheet';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/lib/i18n/use-formatter';
import { useTerms } from '@/lib/i18n/use-terms';
import { computeMoonElongation, type PanchangDay } from '@/lib/panchang';
import { useColors } from '@/lib/theme/use-colors';

import { useDayHeading } from './use-day-heading';
import { useDayFestivals } from './use-panchang-day';

/** Longer titles wrap or break mid-word at the display size. */
const MAX_DISPLAY_TITLE_LENGTH = 11;

function FestivalPill({ text, isOwn }: { text: string; isOwn: boolean }) {
  const colors = useColors();
  return (
    <View
      className={'max-w-full flex-row items-center gap-1.5 rounded-2xl px-2.5 py-0.5'}
      style={{ backgroundColor: isOwn ? colors.primary : colors.heroOverlay }}
    >
      {isOwn && <Icon icon={Sparkles} size={15} color="primaryForeground" />}
      <Text
        size="small"
        weight="semibold"
        color={isOwn ? 'primaryForeground' : 'heroForeground'}
        className="shrink"
      >
        {text}
      </Text>
    </View>
  );
}

export function DayHero({ day }: { day: PanchangDay }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { getFestivalName } = useTerms();
  const { title, subtitle } = useDayHeading(day.date);
  const { own, otherCount } = useDayFestivals(day.date);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const pills = own.map((occurrence) => ({ text: getFestivalName(occurrence), isOwn: true }));
  if (otherCount > 0)
    pills.push({ text: t('panchang.otherFestivals', { count: otherCount }), isOwn: false });

  const footer = pills.length > 0 && (
    <Touchable
      label={pills.map(({ text }) => text).join(', ')}
      onPress={() => setIsSheetOpen(true)}
      className="-my-3 flex-row flex-wrap content-center gap-1.5 py-3"
    >
      {pills.map((pill) => (
        <FestivalPill key={pill.text} {...pill} />
      ))}
    </Touchable>
  );

  return (
    <>
      <HeroCard
        emblem={<MoonPhase size={76} elongationDegrees={computeMoonElongation(day.sunset)} />}
        footer={footer}
      >
        <Text size="small" color="heroMutedForeground">
          {formatDate(day.date, 'full')}
        </Text>
        <Text
          role="heading"
          size={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'headline' : 'display'}
          weight="semibold"
          color="heroForeground"
        >
          {title}
        </Text>
        <Text size="small" color="heroForeground">
          {subtitle}
        </Text>
      </HeroCard>
      {isSheetOpen && <DaySheet date={day.date} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
