import type { Station } from './entries';

export const NATIONAL_REGION = 'national';

export type StationGroup = { language: string; region: string; stations: Station[] };

/** A station list in display order for one reader. */
export type StationDirectory = {
  groups: StationGroup[];
  languages: string[];
  stationById: ReadonlyMap<string, Station>;
};

export type Reader = { language: string; stateCode: string };

function groupStations(stations: readonly Station[]): StationGroup[] {
  const groupByKey = new Map<string, StationGroup>();
  for (const station of stations) {
    const { language, region } = station;
    const key = `${language}/${region}`;
    const group = groupByKey.get(key);
    if (group) group.stations.push(station);
    else groupByKey.set(key, { language, region, stations: [station] });
  }
  return [...groupByKey.values()];
}

/** The distinct values of `field`, from the one with the most stations to the one with the fewest. */
function listByStationCount(groups: StationGroup[], field: 'language' | 'region'): string[] {
  const countByCode = new Map<string, number>();
  for (const group of groups)
    countByCode.set(group[field], (countByCode.get(group[field]) ?? 0) + group.stations.length);
  return [...countByCode].sort(([, first], [, second]) => second - first).map(([code]) => code);
}

function moveToFront(codes: string[], preferredCodes: string[]): string[] {
  return [...new Set([...preferredCodes.filter((code) => codes.includes(code)), ...codes])];
}

/**
 * Orders languages as the reader's, those of the reader's state, then the rest by size. Regions
 * within a language go as the reader's state, national, then the rest by size. Stations keep the
 * catalog's order, which lists those of one city together.
 */
export function createStationDirectory(
  stations: readonly Station[],
  reader: Reader,
): StationDirectory {
  const allGroups = groupStations(stations);
  const localGroups = allGroups.filter(({ region }) => region === reader.stateCode);
  const languages = moveToFront(listByStationCount(allGroups, 'language'), [
    reader.language,
    ...listByStationCount(localGroups, 'language'),
  ]);

  const groups = languages.flatMap((language) => {
    const languageGroups = allGroups.filter((group) => group.language === language);
    const regions = moveToFront(listByStationCount(languageGroups, 'region'), [
      reader.stateCode,
      NATIONAL_REGION,
    ]);
    return languageGroups.sort(
      (first, second) => regions.indexOf(first.region) - regions.indexOf(second.region),
    );
  });

  const stationById = new Map<string, Station>();
  for (const station of stations) stationById.set(station.id, station);
  return { groups, languages, stationById };
}

/** The regions with a station in `language`, or in any language when it is `null`. */
export function listRegions({ groups }: StationDirectory, language: string | null): string[] {
  const languageGroups = groups.filter((group) => language === null || group.language === language);
  return [...new Set(languageGroups.map(({ region }) => region))];
}
