import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '@/components/artwork/Logo';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Language } from '@/lib/i18n/languages';
import { useUpdateSettings } from '@/lib/settings/use-settings';

import { LanguageGrid } from './LanguageGrid';

export function WelcomeLanguageScreen() {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();

  function handleSelect(language: Language): void {
    updateSettings({ language });
    router.navigate('/welcome/city');
  }

  const header = (
    <View className="flex-1 flex-row items-center gap-3 py-2">
      <Logo size={56} />
      <View className="flex-1">
        <Text role="heading" size="display" weight="semibold">
          {t('common.appName')}
        </Text>
        <Text color="mutedForeground">{t('onboarding.chooseLanguage')}</Text>
      </View>
    </View>
  );

  return (
    <Screen header={header}>
      <LanguageGrid onSelect={handleSelect} />
    </Screen>
  );
}
