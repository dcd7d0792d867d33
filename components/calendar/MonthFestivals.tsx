import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CalendarDay } from '@/lib/calendar';
import { useReader } from '@/lib/settings/use-reader';

import { FestivalList } from './FestivalRow';
import { groupOccurrences } from './occurrence-groups';

type MonthFestivalsProps = {
  days: CalendarDay[];
  today: string;
  onOpenDate: (date: string) => void;
};

/** The reader's own festivals, then the fasting days, then the other festivals on request. */
export function MonthFestivals({ days, today, onOpenDate }: MonthFestivalsProps) {
  const { t } = useTranslation();
  const [areOthersShown, setAreOthersShown] = useState(false);
  // In the current month, what is still to come is listed before what has passed.
  const occurrences = [
    ...days.filter(({ date }) => date >= today),
    ...days.filter(({ date }) => date < today),
  ].flatMap((day) => day.occurrences);
  const { own, fasting, other } = groupOccurrences(occurrences, useReader());

  return (
    <>
      <View className="-my-1.5 flex-row items-center">
        <View className="flex-1">
          <SectionTitle>{t('calendar.festivalsThisMonth')}</SectionTitle>
        </View>
        <IconButton
          icon={Search}
          label={t('calendar.find.title')}
          onPress={() => router.navigate('/festivals')}
        />
      </View>
      {own.length > 0 ? (
        <FestivalList occurrences={own} onOpenDate={onOpenDate} hasBell />
      ) : (
        <Card className="px-3.5 py-4">
          <Text size="small" color="mutedForeground">
            {t('calendar.noFestivals')}
          </Text>
        </Card>
      )}

      <SectionTitle>{t('calendar.fastingDays')}</SectionTitle>
      <FestivalList occurrences={fasting} onOpenDate={onOpenDate} hasBell />

      {other.length > 0 && (
        <Touchable
          label={t('calendar.otherFestivals')}
          aria-expanded={areOthersShown}
          onPress={() => setAreOthersShown(!areOthersShown)}
          className="-mb-1.5 flex-row items-center gap-2 pe-4 ps-1"
        >
          <Text size="small" weight="semibold" color="secondary" className="flex-1">
            {`${t('calendar.otherFestivals')} (${other.length})`}
          </Text>
          <Icon icon={areOthersShown ? ChevronUp : ChevronDown} color="secondary" />
        </Touchable>
      )}
      {areOthersShown && other.length > 0 && (
        <FestivalList occurrences={other} onOpenDate={onOpenDate} hasBell />
      )}
    </>
  );
}
