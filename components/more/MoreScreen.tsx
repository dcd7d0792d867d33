import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { TodayReadingCard } from '@/components/astrology/TodayReadingCard';
import { ComingUpList } from '@/components/calendar/ComingUpList';
import { useNextReminderText } from '@/components/reminders/use-next-reminder-text';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenHeader } from '@/components/ui/Screen';

const DESTINATIONS = [
  { name: 'astrology', titleKey: 'astrology.title', icon: Sparkles },
  { name: 'calculators', titleKey: 'calculators.title', icon: Calculator },
  { name: 'reminders', titleKey: 'reminders.title', icon: Bell },
  { name: 'festivals', titleKey: 'calendar.find.title', icon: CalendarSearch },
  { name: 'settings', titleKey: 'settings.title', icon: Settings },
] as const;

export function MoreScreen() {
  const { t } = useTranslation();
  const nextReminderText = useNextReminderText();

  return (
    <Screen header={<ScreenHeader title={t('tabs.more')} />}>
      <TodayReadingCard />
      <ListCard>
        {DESTINATIONS.map(({ name, titleKey, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(titleKey)}
            subtitle={
              name === 'reminders' && nextReminderText ? nextReminderText : t(`more.${name}`)
            }
            onPress={() => router.navigate(`/${name}`)}
          />
        ))}
      </ListCard>
      <ComingUpList />
    </Screen>
  );
}
