import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '@/lib/i18n/languages';

/** The app's languages, and those that only channels and stations use. */
const NAMED_LANGUAGES = [
  ...LANGUAGES,
  ...(['doi', 'kha', 'kok', 'ks', 'lbj', 'lus', 'mni', 'nag', 'ne'] as const),
];

/** Returns a function that translates a catalog's language code; the server may add new ones. */
export function useLanguageName(): (code: string) => string {
  const { t } = useTranslation();
  return useCallback(
    (code) => t(`languages.${NAMED_LANGUAGES.find((language) => language === code) ?? 'other'}`),
    [t],
  );
}
