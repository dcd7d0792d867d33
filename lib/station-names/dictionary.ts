import {
  FIELD_SEPARATOR,
  getStatesByCode,
  listCities,
  parseNameRecord,
  type NameRecord,
} from '@/lib/cities';

import wordRows from './words.json';

/** One or more consecutive words of a station name. */
export type Phrase = {
  text: string;
  /** Undefined when no bundled word, city or state has this name. */
  record: NameRecord | undefined;
};

const MAX_PHRASE_WORD_COUNT = 3;
const WORD_SEPARATOR = /[\s(),-]+/;

let recordByKey: ReadonlyMap<string, NameRecord> | undefined;

/** Spacing varies between sources: "Sambhaji Nagar" and "Sambhajinagar" get one key. */
function computeKey(words: readonly string[]): string {
  return words.join('').toLowerCase();
}

function countNames(record: NameRecord): number {
  return Object.keys(record.names).length;
}

/** Where records share a name, the one with the most translations wins, then the first. */
function createDictionary(): Map<string, NameRecord> {
  const words = wordRows.map((row) => parseNameRecord(row.split(FIELD_SEPARATOR)));
  const dictionary = new Map<string, NameRecord>();
  for (const record of [...words, ...getStatesByCode().values(), ...listCities()]) {
    for (const name of [record.names.en, ...record.aliases]) {
      const key = computeKey(name.split(WORD_SEPARATOR));
      const existing = dictionary.get(key);
      if (!existing || countNames(record) > countNames(existing)) dictionary.set(key, record);
    }
  }
  return dictionary;
}

/** Splits `englishName` into the longest phrases that the dictionary knows, and single words. */
export function splitIntoPhrases(englishName: string): Phrase[] {
  recordByKey ??= createDictionary();
  const words = englishName.split(WORD_SEPARATOR).filter(Boolean);
  const phrases: Phrase[] = [];
  let start = 0;
  while (start < words.length) {
    let end = Math.min(start + MAX_PHRASE_WORD_COUNT, words.length);
    let record = recordByKey.get(computeKey(words.slice(start, end)));
    while (!record && end > start + 1) {
      end -= 1;
      record = recordByKey.get(computeKey(words.slice(start, end)));
    }
    phrases.push({ text: words.slice(start, end).join(' '), record });
    start = end;
  }
  return phrases;
}
