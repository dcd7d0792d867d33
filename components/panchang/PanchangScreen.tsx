import { router, useScrollToTop } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';

import { DateStrip } from './DateStrip';
import { DayHero } from './DayHero';
import { ExplanationSheet, type Topic } from './ExplanationSheet';
import { GoodTimesCard } from './GoodTimesCard';
import { LimbsCard } from './LimbsCard';
import { MyStarCard } from './MyStarCard';
import { NowCard } from './NowCard';
import { PanchangHeader } from './PanchangHeader';
import { PeriodsCard } from './PeriodsCard';
import { SunMoonCard } from './SunMoonCard';
import { TimeZoneNotice } from './TimeZoneNotice';
import { usePanchangDay } from './use-panchang-day';
import { useRouteDate } from './use-route-date';

export function PanchangScreen() {
  const { t } = useTranslation();
  const { date, today, isParameterInvalid } = useRouteDate();
  const day = usePanchangDay(date);
  const [topic, setTopic] = useState<Topic | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const timingsOffsetRef = useRef(0);
  useScrollToTop(scrollRef);

  // Without the parameter the screen follows the clock across midnight.
  function selectDate(nextDate: string): void {
    router.setParams({ date: nextDate === today ? undefined : nextDate });
  }

  return (
    <Screen scrollRef={scrollRef} header={<PanchangHeader day={day} onSelectDate={selectDate} />}>
      <DateStrip date={date} today={today} onSelectDate={selectDate} />
      {isParameterInvalid && <Notice icon={CalendarX} message={t('panchang.invalidDate')} />}
      <DayHero day={day} />
      <TimeZoneNotice />
      {date === today && (
        <NowCard
          day={day}
          onPress={() => scrollRef.current?.scrollTo({ y: timingsOffsetRef.current })}
        />
      )}
      <LimbsCard day={day} onExplain={setTopic} />

      <SectionTitle>{t('panchang.sunAndMoon')}</SectionTitle>
      <SunMoonCard day={day} />

      <View onLayout={(event) => (timingsOffsetRef.current = event.nativeEvent.layout.y)}>
        <SectionTitle>{t('panchang.timings')}</SectionTitle>
      </View>
      <PeriodsCard day={day} onExplain={setTopic} />

      <SectionTitle>{t('goodTimes.title')}</SectionTitle>
      <GoodTimesCard day={day} />

      <SectionTitle>{t('myStar.title')}</SectionTitle>
      <MyStarCard day={day} onExplain={setTopic} />

      {topic && <ExplanationSheet topic={topic} onClose={() => setTopic(null)} />}
    </Screen>
  );
}
