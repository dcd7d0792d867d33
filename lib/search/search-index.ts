import { normalizeText } from './normalize-text';
import { computePhoneticKey } from './phonetic-key';

// Delimiters are part of each field, so that one `includes` call tests all texts of an item.
type Entry<Item> = {
  item: Item;
  /** Every text without its spaces, between line breaks. */
  compactTexts: string;
  /** Every word of every text, after a space. */
  words: string;
  /** Every word of the context, after a space. */
  contextWords: string;
  /** The phonetic key of the first text. */
  phoneticKey: string;
};

export type SearchIndex<Item> = readonly Entry<Item>[];

type Query = { compactText: string; textPrefix: string; wholeText: string; wordPrefixes: string[] };

const RANK = { exact: 0, prefix: 1, wordPrefix: 2, substring: 3, context: 4 } as const;

const MAX_QUERY_LENGTH = 200;
// Shorter queries would list whole states, or names that hardly resemble the query.
const MIN_CONTEXT_QUERY_LENGTH = 3;
const MIN_PHONETIC_KEY_LENGTH = 3;
const INDIC_LETTER = /[\u0904-\u0939]/;

/**
 * Normalises the texts of `items` once. `getTexts` lists the names of an item, the English one
 * first. `getContext` gives words that narrow a search without naming the item, such as its state.
 */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getTexts: (item: Item) => readonly string[],
  getContext: (item: Item) => string = () => '',
): SearchIndex<Item> {
  const wordsByContext = new Map<string, string>();
  return items.map((item) => {
    const context = getContext(item);
    const contextWords = wordsByContext.get(context) ?? ` ${normalizeText(context)}`;
    wordsByContext.set(context, contextWords);

    const words = normalizeText(`\n ${getTexts(item).join('\n ')}\n`);
    const firstText = words.slice(1, words.indexOf('\n', 1));
    return {
      item,
      compactTexts: words.split(' ').join(''),
      words,
      contextWords,
      phoneticKey: computePhoneticKey(firstText),
    };
  });
}

function parseQuery(text: string): Query {
  const words = normalizeText(text).split(/\s/).filter(Boolean);
  const compactText = words.join('');
  return {
    compactText,
    textPrefix: `\n${compactText}`,
    wholeText: `\n${compactText}\n`,
    wordPrefixes: [...new Set(words)].map((word) => ` ${word}`),
  };
}

/** Returns undefined when `entry` does not match. */
function rankEntry(entry: Entry<unknown>, query: Query): number | undefined {
  const { compactTexts, words, contextWords } = entry;
  const hasSubstring = compactTexts.includes(query.compactText);
  if (hasSubstring && compactTexts.includes(query.textPrefix)) {
    return compactTexts.includes(query.wholeText) ? RANK.exact : RANK.prefix;
  }
  if (query.wordPrefixes.every((prefix) => words.includes(prefix))) return RANK.wordPrefix;
  if (hasSubstring) return RANK.substring;
  const matchesWithContext =
    contextWords.length > 1 &&
    query.compactText.length >= MIN_CONTEXT_QUERY_LENGTH &&
    query.wordPrefixes.every((prefix) => contextWords.includes(prefix) || words.includes(prefix));
  return matchesWithContext ? RANK.context : undefined;
}

function rankEntryByPhoneticKey({ phoneticKey }: Entry<unknown>, key: string): number | undefined {
  if (phoneticKey === key) return RANK.exact;
  return phoneticKey.startsWith(key) ? RANK.prefix : undefined;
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
 * item. An Indic query that matches no text is compared with the English names by sound.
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
  return listItemsByRank(index, (entry) => rankEntryByPhoneticKey(entry, key));
}
