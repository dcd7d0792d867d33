import { createRequiredContext } from '@/lib/context/create-required-context';

import { type Direction, getDirection, type Language } from './languages';

/** The language on screen. It trails the setting until that language's fonts have loaded. */
export const [LanguageContext, useLanguage] = createRequiredContext<Language>('LanguageContext');

export function useDirection(): Direction {
  return getDirection(useLanguage());
}
