import type { i18n } from 'i18next';
import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/lib/i18n/create-i18n';
import { isLanguage, type Language } from '@/lib/i18n/languages';
import { LanguageContext } from '@/lib/i18n/use-language';
import { useServices } from '@/lib/services';
import { SETTINGS_STORE } from '@/lib/settings/settings-store';
import { useSetting } from '@/lib/settings/use-settings';
import { useIsStoreLoaded } from '@/lib/storage/use-persistent-store';
import { loadLanguageFonts } from '@/lib/theme/fonts';

/** Renders nothing until the settings and the language's fonts have loaded. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const { systemPreferences } = useServices();
  const areSettingsLoaded = useIsStoreLoaded(SETTINGS_STORE);
  const language =
    useSetting('language') ?? systemPreferences.getLanguageCodes().find(isLanguage) ?? 'en';
  const [applied, setApplied] = useState<{ language: Language; i18n: i18n } | null>(null);

  useEffect(() => {
    if (!areSettingsLoaded) return;
    let isSuperseded = false;
    void loadLanguageFonts(language).then(() => {
      if (!isSuperseded) setApplied({ language, i18n: createI18n(language) });
    });
    return () => {
      isSuperseded = true;
    };
  }, [areSettingsLoaded, language]);

  if (!applied) return null;
  return (
    <LanguageContext value={applied.language}>
      <I18nextProvider i18n={applied.i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}
