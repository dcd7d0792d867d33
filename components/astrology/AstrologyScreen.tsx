import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { navigateBack, Screen, ScreenHeader } from '@/components/ui/Screen';
import { useBirthResult, useIsBirthDetailsLoaded } from '@/lib/birth-details/use-birth-details';

import { describeBirthResult } from './describe-birth-result';
import { HeroSkeleton } from './HeroSkeleton';
import { RashiGrid } from './RashiGrid';
import { ReadingPanel } from './ReadingPanel';
import { SummaryCard } from './SummaryCard';

export function AstrologyScreen() {
  const { t } = useTranslation();
  const isLoaded = useIsBirthDetailsLoaded();
  const result = useBirthResult();
  const scrollRef = useRef<ScrollView>(null);
  const gridTopRef = useRef(0);
  const [chosenRashi, setChosenRashi] = useState<number | null>(null);
  const rashi = chosenRashi ?? result?.rashi ?? null;

  const summary = result
    ? { overline: t('birthStar.title'), ...describeBirthResult(t, result) }
    : { title: t('birthStar.find'), message: t('birthStar.findHint') };

  function openBirthStar(): void {
    // The rashi that is saved there should be selected on return.
    setChosenRashi(null);
    router.navigate('/birth-star');
  }

  function handleSelect(selectedRashi: number): void {
    setChosenRashi(selectedRashi);
    // On a small phone the reading starts below the fold.
    scrollRef.current?.scrollTo({ y: gridTopRef.current });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={t('astrology.title')} onBack={navigateBack} />}
    >
      {isLoaded ? (
        <SummaryCard
          {...summary}
          emblem={<Icon icon={result ? Pencil : Plus} size={26} color="heroForeground" />}
          onPress={openBirthStar}
        />
      ) : (
        <HeroSkeleton />
      )}
      <View
        onLayout={({ nativeEvent }) => {
          gridTopRef.current = nativeEvent.layout.y;
        }}
      >
        <RashiGrid selectedRashi={rashi} onSelect={handleSelect} />
      </View>
      {isLoaded && <ReadingPanel rashi={rashi} />}
    </Screen>
  );
}
