export type SearchIndex<Item> = readonly { item: Item; keys: string }[];

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[^\p{L}\p{M}\p{N}\n]/gu, '');
}

export function createSearchIndex<Item>(
  items: readonly Item[],
  getTexts: (item: Item) => readonly string[],
): SearchIndex<Item> {
  return items.map((item) => ({ item, keys: normalizeText(getTexts(item).join('\n')) }));
}

export function searchIndex<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const key = normalizeText(query);
  return index.filter(({ keys }) => keys.includes(key)).map(({ item }) => item);
}
