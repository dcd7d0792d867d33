import { LANGUAGES, type Language } from '@/lib/i18n/languages';

/** A name in English and in each other language for which one is bundled. */
export type LocalizedNames = { en: string } & Partial<Record<Language, string>>;

export const FIELD_SEPARATOR = '|';

/** `fields` follow the order of `LANGUAGES`. An empty or absent field means no translation. */
export function parseLocalizedNames(fields: readonly string[]): LocalizedNames {
  const names: LocalizedNames = { en: '' };
  fields.forEach((name, index) => {
    const language = LANGUAGES[index];
    if (name && language) names[language] = name;
  });
  return names;
}
