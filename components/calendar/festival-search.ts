import { EKADASHI_NAMES, FESTIVAL_IDS, type FestivalOccurrence } from '@/lib/calendar';
import { CATALOG_LOADERS } from '@/lib/i18n/catalogs';
import { LANGUAGES } from '@/lib/i18n/languages';
import type englishCatalog from '@/lib/i18n/translations/en.json';
import { createSearchIndex, searchIndex } from '@/lib/search';

type Catalog = Partial<typeof englishCatalog>;
type FestivalName = Omit<FestivalOccurrence, 'date'>;

/** Returns the occurrences whose name matches `query`, in their own order. */
export type FestivalSearch = (
  occurrences: readonly FestivalOccurrence[],
  query: string,
) => FestivalOccurrence[];

const RASHI_COUNT = 12;

function getNameKey({ festivalId, ekadashiName, rashi }: FestivalName): string {
  return `${festivalId} ${ekadashiName ?? rashi ?? ''}`;
}

function listFestivalNames(): FestivalName[] {
  return FESTIVAL_IDS.flatMap((festivalId): FestivalName[] => {
    if (festivalId === 'ekadashi')
      return EKADASHI_NAMES.map((ekadashiName) => ({ festivalId, ekadashiName }));
    if (festivalId === 'sankranti')
      return Array.from({ length: RASHI_COUNT }, (_, rashi) => ({ festivalId, rashi }));
    return [{ festivalId }];
  });
}

/** Reads the catalog directly: an i18next instance for each language would be far slower. */
function readName(catalog: Catalog, { festivalId, ekadashiName, rashi }: FestivalName): string {
  if (ekadashiName) return catalog.ekadashis?.[ekadashiName] ?? '';
  const rashiName = rashi === undefined ? undefined : catalog.terms?.rashis[rashi];
  return [rashiName, catalog.festivals?.[festivalId]].join(' ').trim();
}

/** Indexes every festival's name in all languages, so that a query may be in any script. */
export function createFestivalSearch(): FestivalSearch {
  const catalogs = LANGUAGES.map((language) => CATALOG_LOADERS[language]() as Catalog);
  const index = createSearchIndex(listFestivalNames(), (name) => [
    ...catalogs.map((catalog) => readName(catalog, name)),
    // An id is often a second English name, such as 'puthandu' for Tamil New Year.
    name.festivalId.replaceAll('-', ' '),
  ]);

  return (occurrences, query) => {
    const matchedKeys = new Set(searchIndex(index, query).map(getNameKey));
    return occurrences.filter((occurrence) => matchedKeys.has(getNameKey(occurrence)));
  };
}
