import type { Favourites } from '@/lib/favourites/favourites-store';

import type { Station } from './entries';
import type { StationDirectory, StationGroup } from './station-directory';

/** `null` accepts every value. */
export type StationFilter = { language: string | null; region: string | null };

export const NO_FILTER: StationFilter = { language: null, region: null };

export type StationSection = 'lastPlayed' | 'favourites' | StationGroup;

/** A station can be in several sections, so its key within the list includes `sectionKey`. */
export type StationRow =
  | { kind: 'title'; sectionKey: string; section: StationSection }
  | { kind: 'station'; sectionKey: string; station: Station; isFirst: boolean; isLast: boolean };

function matchesFilter(
  entry: Station | StationGroup,
  { language, region }: StationFilter,
): boolean {
  return (
    (language === null || entry.language === language) &&
    (region === null || entry.region === region)
  );
}

function listCardRows(sectionKey: string, stations: Station[]): StationRow[] {
  const lastIndex = stations.length - 1;
  return stations.map((station, index) => ({
    kind: 'station',
    sectionKey,
    station,
    isFirst: index === 0,
    isLast: index === lastIndex,
  }));
}

function listSectionRows(section: StationSection, stations: Station[]): StationRow[] {
  if (stations.length === 0) return [];
  const sectionKey =
    typeof section === 'string' ? section : `${section.language}/${section.region}`;
  return [{ kind: 'title', sectionKey, section }, ...listCardRows(sectionKey, stations)];
}

/** The last station, the favourites, then one section for each language and region. */
export function listDirectoryRows(
  { groups, stationById }: StationDirectory,
  filter: StationFilter,
  { stationIds, lastStationId }: Favourites,
): StationRow[] {
  function findStations(ids: string[]): Station[] {
    return ids
      .flatMap((id) => stationById.get(id) ?? [])
      .filter((station) => matchesFilter(station, filter));
  }

  return [
    listSectionRows('lastPlayed', findStations(lastStationId === null ? [] : [lastStationId])),
    listSectionRows('favourites', findStations(stationIds)),
    ...groups
      .filter((group) => matchesFilter(group, filter))
      .map((group) => listSectionRows(group, group.stations)),
  ].flat();
}

/** Search results keep their ranking, in one card without titles. */
export function listSearchRows(matches: Station[], filter: StationFilter): StationRow[] {
  return listCardRows(
    'matches',
    matches.filter((station) => matchesFilter(station, filter)),
  );
}

export function getStationRowKey(row: StationRow): string {
  return row.kind === 'title' ? row.sectionKey : `${row.sectionKey}/${row.station.id}`;
}
