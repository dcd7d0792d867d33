import realStations from '@/server/catalogs/stations.json';
import { STATIONS } from '@/tests/fixtures/catalog/entries';

import { extendStationIndex, searchStations } from './station-search';

test.each(['pune', 'PUNÉ', 'पुणे', 'புனே'])('%s finds Akashvani Pune first', (query) => {
  expect(searchStations(realStations, query)[0]?.name).toBe('Akashvani Pune');
});

test('each batch continues where the previous one ended', () => {
  const stations = [...STATIONS];
  extendStationIndex(stations, 2);
  expect(extendStationIndex(stations, 2).map(({ item }) => item)).toEqual(STATIONS.slice(0, 4));
});

test('a search covers the stations that no batch has reached', () => {
  const stations = [...STATIONS];
  extendStationIndex(stations, 2);
  expect(searchStations(stations, 'madurai')).toMatchObject([{ name: 'Akashvani Madurai' }]);
});

test('a complete index is not built again', () => {
  const index = extendStationIndex(STATIONS, STATIONS.length);
  expect(extendStationIndex(STATIONS, STATIONS.length)).toBe(index);
});
