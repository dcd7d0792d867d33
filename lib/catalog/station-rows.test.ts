import type { Favourites } from '@/lib/favourites/favourites-store';
import { STATIONS } from '@/tests/fixtures/catalog/entries';

import { createStationDirectory } from './station-directory';
import {
  getStationRowKey,
  listDirectoryRows,
  listSearchRows,
  NO_FILTER,
  type StationFilter,
  type StationRow,
} from './station-rows';

const directory = createStationDirectory(STATIONS, { language: 'mr', stateCode: 'IN-MH' });
const TAMIL = { language: 'ta', region: null };
const TAMIL_ROWS = ['# ta/IN-TN', 'Akashvani Madurai'];

function listRows(filter: StationFilter, favourites: Partial<Favourites> = {}): StationRow[] {
  return listDirectoryRows(directory, filter, {
    stationIds: [],
    lastStationId: null,
    ...favourites,
  });
}

function formatRows(rows: StationRow[]): string[] {
  return rows.map((row) => (row.kind === 'title' ? `# ${row.sectionKey}` : row.station.name));
}

test('lists a titled section for each region of a language', () => {
  expect(formatRows(listRows({ language: 'mr', region: null }))).toEqual([
    '# mr/IN-MH',
    'Akashvani Pune',
    'Akashvani Nagpur',
    '# mr/IN-GA',
    'Akashvani Panaji',
  ]);
});

test('applies the language and the region together', () => {
  expect(formatRows(listRows({ language: 'hi', region: 'IN-MH' }))).toEqual([
    '# hi/IN-MH',
    'Vividh Bharati Pune',
  ]);
});

test('starts with the last station, then the favourites', () => {
  const rows = listRows(NO_FILTER, {
    stationIds: ['Akashvani Madurai', 'Vividh Bharati'],
    lastStationId: 'Akashvani Nagpur',
  });
  expect(formatRows(rows).slice(0, 5)).toEqual([
    '# lastPlayed',
    'Akashvani Nagpur',
    '# favourites',
    'Akashvani Madurai',
    'Vividh Bharati',
  ]);
});

test('filters the favourites and the last station too', () => {
  const rows = listRows(TAMIL, { stationIds: ['Akashvani Pune'], lastStationId: 'Akashvani Pune' });
  expect(formatRows(rows)).toEqual(TAMIL_ROWS);
});

test('omits stored ids that are absent from the catalog', () => {
  const rows = listRows(TAMIL, { stationIds: ['removed'], lastStationId: 'removed' });
  expect(formatRows(rows)).toEqual(TAMIL_ROWS);
});

test('gives a station a different key in each of its sections', () => {
  const rows = listRows(NO_FILTER, {
    stationIds: ['Akashvani Pune'],
    lastStationId: 'Akashvani Pune',
  });
  expect(new Set(rows.map(getStationRowKey)).size).toBe(rows.length);
});

test('marks the ends of the filtered search results', () => {
  expect(listSearchRows(STATIONS, { language: 'mr', region: null })).toMatchObject([
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: false },
    { isFirst: false, isLast: true },
  ]);
});
