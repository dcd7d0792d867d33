import { LANGUAGES, type Language } from '@/lib/i18n/languages';

export type NameRecord = {
  /** The name in English and in each other language for which one is bundled. */
  names: { en: string } & Partial<Record<Language, string>>;
  /** Former names and other spellings, in any script. Searched but never displayed. */
  aliases: readonly string[];
};

export const FIELD_SEPARATOR = '|';
const ALIAS_SEPARATOR = ';';

/**
 * Parses the aliases field and the name fields after it, which follow the order of `LANGUAGES`.
 * An empty or absent name field means no translation.
 */
export function parseNameRecord(fields: readonly string[]): NameRecord {
  const names: NameRecord['names'] = { en: '' };
  for (let index = 1; index < fields.length; index += 1) {
    const name = fields[index];
    const language = LANGUAGES[index - 1];
    if (name && language) names[language] = name;
  }
  const aliasField = fields[0];
  return { names, aliases: aliasField ? aliasField.split(ALIAS_SEPARATOR) : [] };
}

export function listNamesAndAliases({ names, aliases }: NameRecord): string[] {
  return Object.values(names).concat(aliases);
}
