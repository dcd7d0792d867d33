import { LANGUAGES, type Language } from '@/lib/i18n/languages';

import { splitIntoPhrases, type Phrase } from './dictionary';

// A frequency or "24x7" reads the same in every language.
const NUMERIC_WORD = /^\d[\d.x]*$/;

/** Drops a repeated phrase, such as the former name in "Akashvani Kalaburgi (Gulbarga)". */
function listDistinctPhrases(englishName: string): Phrase[] {
  return splitIntoPhrases(englishName).filter(
    ({ record }, index, phrases) =>
      !record || phrases.findIndex((phrase) => phrase.record === record) === index,
  );
}

function joinPhrases(phrases: readonly Phrase[], language: Language): string {
  return phrases.map(({ text, record }) => record?.names[language] ?? text).join(' ');
}

/**
 * Writes a station's name in the script of `language`. Returns `englishName` unless every word of
 * it has a translation, because a name in two scripts looks broken.
 */
export function getStationName(englishName: string, language: Language): string {
  if (language === 'en') return englishName;
  const phrases = listDistinctPhrases(englishName);
  const isTranslatable = phrases.every(
    ({ text, record }) => record?.names[language] !== undefined || NUMERIC_WORD.test(text),
  );
  return isTranslatable ? joinPhrases(phrases, language) : englishName;
}

/**
 * Lists the texts to index for a station: `englishName`, its translation into each language (a
 * partial one too), and the aliases of its words, so that "Bombay" finds the Mumbai stations.
 */
export function listStationSearchTexts(englishName: string): string[] {
  const phrases = listDistinctPhrases(englishName);
  const translations = LANGUAGES.map((language) => joinPhrases(phrases, language));
  const aliases = phrases.flatMap(({ record }) => record?.aliases ?? []).join(' ');
  return [...new Set([englishName, ...translations, aliases])].filter(Boolean);
}
