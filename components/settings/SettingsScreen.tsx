import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { RemindersMasterSwitch } from '@/components/reminders/RemindersMasterSwitch';
import { Card, ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { navigateBack, Screen, ScreenHeader } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { getCityName } from '@/lib/cities';
import { NATIVE_LANGUAGE_NAMES } from '@/lib/i18n/languages';
import { useLanguage } from '@/lib/i18n/use-language';
import {
  useCalendarStyle,
  useCity,
  useSetting,
  useUpdateSettings,
} from '@/lib/settings/use-settings';
import { DARK_MODES } from '@/lib/theme/colors';

import { ThemePicker } from './ThemePicker';

export function SettingsScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const city = useCity();
  const calendarStyle = useCalendarStyle();
  const darkMode = useSetting('darkMode');
  const updateSettings = useUpdateSettings();

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} onBack={navigateBack} />}>
      <ListCard>
        <ListRow
          icon={Languages}
          title={t('settings.language')}
          subtitle={NATIVE_LANGUAGE_NAMES[language]}
          onPress={() => router.navigate('/settings/language')}
        />
        <ListRow
          icon={MapPin}
          title={t('settings.city')}
          subtitle={getCityName(city, language)}
          onPress={() => router.navigate('/settings/city')}
        />
        <ListRow
          icon={CalendarDays}
          title={t('settings.calendarStyle')}
          subtitle={t(`calendarStyles.${calendarStyle}.name`)}
          onPress={() => router.navigate('/settings/calendar-style')}
        />
      </ListCard>

      <SectionTitle>{t('settings.theme')}</SectionTitle>
      <ThemePicker />

      <SectionTitle>{t('settings.darkMode')}</SectionTitle>
      <SegmentedControl
        label={t('settings.darkMode')}
        options={DARK_MODES.map((value) => ({ value, label: t(`settings.darkModes.${value}`) }))}
        value={darkMode}
        onChange={(value) => updateSettings({ darkMode: value })}
      />

      <RemindersMasterSwitch />
      <Card>
        <ListRow
          icon={Info}
          title={t('about.title')}
          subtitle={t('about.subtitle')}
          onPress={() => router.navigate('/settings/about')}
        />
      </Card>
      <Text size="small" color="mutedForeground" className="mx-1">
        {t('settings.disclaimer')}
      </Text>
    </Screen>
  );
}
