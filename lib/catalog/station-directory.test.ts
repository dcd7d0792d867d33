import { createStation, STATIONS } from '@/tests/fixtures/catalog/entries';

import { createStationDirectory, listRegions } from './station-directory';

function listLanguages(language: string, stateCode: string): string[] {
  return createStationDirectory(STATIONS, { language, stateCode }).languages;
}

function listRegionsFor(stateCode: string, language: string | null): string[] {
  return listRegions(createStationDirectory(STATIONS, { language: 'en', stateCode }), language);
}

test('orders languages by their station count', () => {
  expect(listLanguages('en', 'IN-DL')).toEqual(['mr', 'hi', 'ta']);
});

test("puts the reader's language first", () => {
  expect(listLanguages('ta', 'IN-DL')).toEqual(['ta', 'mr', 'hi']);
});

test("puts the languages of the reader's state after the reader's own", () => {
  expect(listLanguages('hi', 'IN-TN')).toEqual(['hi', 'ta', 'mr']);
});

test("puts the reader's state first within a language", () => {
  expect(listRegionsFor('IN-GA', 'mr')).toEqual(['IN-GA', 'IN-MH']);
});

test('puts national stations before those of larger states', () => {
  const stations = [...STATIONS, createStation({ name: 'Raagam', region: 'national' })];
  const directory = createStationDirectory(stations, { language: 'mr', stateCode: 'IN-DL' });
  expect(listRegions(directory, 'mr')).toEqual(['national', 'IN-MH', 'IN-GA']);
});

test('lists each region once across all languages', () => {
  expect(listRegionsFor('IN-DL', null)).toEqual(['IN-MH', 'IN-GA', 'national', 'IN-TN']);
});
