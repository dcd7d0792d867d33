import { useMemo } from 'react';

import type { Reader } from '@/lib/calendar';
import { useLanguage } from '@/lib/i18n/use-language';
import { useCity } from '@/lib/settings/use-settings';

/** The language and the state that decide which festivals are the reader's own. */
export function useReader(): Reader {
  const languageCode = useLanguage();
  const { stateCode } = useCity();
  return useMemo(() => ({ languageCode, stateCode }), [languageCode, stateCode]);
}
