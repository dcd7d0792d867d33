import { normalizeText } from './normalize-text';
import { computePhoneticKey } from './phonetic-key';

// Delimiters are part of each field, so that one `includes` call tests several texts.
type Haystack = {
  /** Every text without its spaces, between line breaks. */
  compactTexts: string;
  /** Every word of every text, after a space. */
  words: string;
};

/** An ASCII query scans only the texts that contain ASCII, a small part of a translated item. */
type Scope = 'ascii' | 'all';

type Entry<Item> = {
  item: Item;
  texts: Record<Scope, Haystack>;
  context: Record<Scope, Haystack> | undefined;
  /** The phonetic key of every Latin text, between line breaks. */
  phoneticKeys: string;
};

export type SearchIndex<Item> = readonly Entry<Item>[];

type Query = {
  scope: Scope;
  compactText: string;
  textPrefix: string;
  wholeText: string;
  wordPrefixes: string[];
};

const RANK = { exact: 0, prefix: 1, wordPrefix: 2, substring: 3, context: 4 } as const;

const MAX_QUERY_LENGTH = 200;
// Shorter queries would list whole states, or names that hardly resemble the query.
const MIN_CONTEXT_QUERY_LENGTH = 3;
const MIN_PHONETIC_KEY_LENGTH = 3;
const ASCII_CHARACTER = /[a-z0-9]/;
const ASCII_TEXT = /^[a-z0-9]+$/;
const INDIC_LETTER = /[\u0904-\u0939]/;

/** Scripts often agree once normalised; dropping the repeats shortens every later scan. */
function normalizeLines(lines: string): Record<Scope, string[]> {
  const all = [...new Set(normalizeText(lines).split('\n'))];
  return { all, ascii: all.filter((text) => ASCII_CHARACTER.test(text)) };
}

function createHaystack(texts: readonly string[]): Haystack {
  return {
    compactTexts: `\n${texts.join('\n').replaceAll(' ', '')}\n`,
    words: ` ${texts.join(' ')}`,
  };
}

function createHaystacks({ ascii, all }: Record<Scope, string[]>): Record<Scope, Haystack> {
  return { ascii: createHaystack(ascii), all: createHaystack(all) };
}

/**
 * Normalises the texts of `items` once. `getTexts` lists the names of an item, in any script.
 * `getContext` gives texts, one a line, that narrow a search without naming the item: its state.
 */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getTexts: (item: Item) => readonly string[],
  getContext?: (item: Item) => string,
): SearchIndex<Item> {
  const haystacksByContext = new Map<string, Record<Scope, Haystack>>();
  function loadContext(lines: string): Record<Scope, Haystack> {
    const haystacks = haystacksByContext.get(lines) ?? createHaystacks(normalizeLines(lines));
    haystacksByContext.set(lines, haystacks);
    return haystacks;
  }

  return items.map((item) => {
    const texts = normalizeLines(getTexts(item).join('\n'));
    return {
      item,
      texts: createHaystacks(texts),
      context: getContext && loadContext(getContext(item)),
      phoneticKeys: `\n${texts.ascii.map(computePhoneticKey).join('\n')}\n`,
    };
  });
}

function parseQuery(text: string): Query {
  const words = normalizeText(text).split(/\s/).filter(Boolean);
  const compactText = words.join('');
  return {
    scope: ASCII_TEXT.test(compactText) ? 'ascii' : 'all',
    compactText,
    textPrefix: `\n${compactText}`,
    wholeText: `\n${compactText}\n`,
    wordPrefixes: words.map((word) => ` ${word}`),
  };
}

/** Returns undefined when `entry` does not match. */
function rankEntry(entry: Entry<unknown>, query: Query): number | undefined {
  const { compactTexts, words } = entry.texts[query.scope];
  const hasSubstring = compactTexts.includes(query.compactText);
  if (hasSubstring && compactTexts.includes(query.textPrefix)) {
    return compactTexts.includes(query.wholeText) ? RANK.exact : RANK.prefix;
  }
  // A single word that is no substring cannot start a word, which saves most entries a scan.
  const canMatchWords = hasSubstring || query.wordPrefixes.length > 1;
  if (canMatchWords && query.wordPrefixes.every((prefix) => words.includes(prefix))) {
    return RANK.wordPrefix;
  }
  if (hasSubstring) return RANK.substring;
  if (!entry.context || query.compactText.length < MIN_CONTEXT_QUERY_LENGTH) return undefined;
  const contextWords = entry.context[query.scope].words;
  const matchesWithContext = query.wordPrefixes.every(
    (prefix) => contextWords.includes(prefix) || (canMatchWords && words.includes(prefix)),
  );
  return matchesWithContext ? RANK.context : undefined;
}

function rankEntryBySound({ phoneticKeys }: Entry<unknown>, query: Query): number | undefined {
  if (!phoneticKeys.includes(query.textPrefix)) return undefined;
  return phoneticKeys.includes(query.wholeText) ? RANK.exact : RANK.prefix;
}

function listItemsByRank<Item>(
  index: SearchIndex<Item>,
  getRank: (entry: Entry<Item>) => number | undefined,
): Item[] {
  const itemsByRank = Object.values(RANK).map((): Item[] => []);
  index.forEach((entry) => {
    const rank = getRank(entry);
    if (rank !== undefined) itemsByRank[rank]?.push(entry.item);
  });
  return itemsByRank.reduce((items, rankItems) => items.concat(rankItems));
}

/**
 * Lists the matching items by rank, and in list order within a rank. A blank query matches every
 * item. An Indic query that matches no text is compared with the Latin texts by sound.
 */
export function searchIndex<Item>(index: SearchIndex<Item>, queryText: string): Item[] {
  const trimmedText = queryText.trim();
  if (trimmedText.length > MAX_QUERY_LENGTH) return [];
  const query = parseQuery(trimmedText);
  if (query.compactText === '') return index.map(({ item }) => item);

  const matches = listItemsByRank(index, (entry) => rankEntry(entry, query));
  if (matches.length > 0 || !INDIC_LETTER.test(query.compactText)) return matches;

  const key = computePhoneticKey(query.compactText);
  if (key.length < MIN_PHONETIC_KEY_LENGTH) return [];
  const phoneticQuery = parseQuery(key);
  return listItemsByRank(index, (entry) => rankEntryBySound(entry, phoneticQuery));
}
