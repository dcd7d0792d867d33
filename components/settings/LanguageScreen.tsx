import { useTranslation } from 'react-i18next';

import { LanguageGrid } from '@/components/onboarding/LanguageGrid';
import { navigateBack, Screen, ScreenHeader } from '@/components/ui/Screen';
import type { Language } from '@/lib/i18n/languages';
import { useUpdateSettings } from '@/lib/settings/use-settings';

export function LanguageScreen() {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();

  function handleSelect(language: Language): void {
    updateSettings({ language });
    navigateBack();
  }

  return (
    <Screen header={<ScreenHeader title={t('settings.language')} onBack={navigateBack} />}>
      <LanguageGrid onSelect={handleSelect} />
    </Screen>
  );
}
