import type { Language } from '@/lib/i18n/languages';

import cityRows from './cities.json';
import { FIELD_SEPARATOR, parseNameRecord, type NameRecord } from './name-record';

export type City = NameRecord & {
  /** GeoNames id. */
  id: string;
  /** ISO 3166-2 code, such as 'IN-TN'. */
  stateCode: string;
  lat: number;
  lon: number;
};

/** Delhi. */
export const DEFAULT_CITY_ID = '1273294';

// A row is id|stateCode|lat|lon, then the fields of a NameRecord.
const NAME_RECORD_OFFSET = 4;

// Rows are parsed on first use, so start-up pays for one city only.
const cityByRowIndex = new Map<number, City>();
let allCities: readonly City[] | undefined;

function parseCityRow(row: string): City {
  const fields = row.split(FIELD_SEPARATOR);
  const { names, aliases } = parseNameRecord(fields.slice(NAME_RECORD_OFFSET));
  return {
    id: fields[0] ?? '',
    stateCode: fields[1] ?? '',
    lat: Number(fields[2]),
    lon: Number(fields[3]),
    names,
    aliases,
  };
}

function loadCity(row: string, rowIndex: number): City {
  const city = cityByRowIndex.get(rowIndex) ?? parseCityRow(row);
  cityByRowIndex.set(rowIndex, city);
  return city;
}

/** Returns the same object for the same `id`, so a city is safe as a hook dependency. */
export function getCity(id: string): City | undefined {
  const rowPrefix = id + FIELD_SEPARATOR;
  const rowIndex = cityRows.findIndex((row) => row.startsWith(rowPrefix));
  const row = cityRows[rowIndex];
  if (row === undefined) return undefined;
  const city = loadCity(row, rowIndex);
  // An id that contains the separator can match a row's prefix without being its id.
  return city.id === id ? city : undefined;
}

/** Every bundled city, largest first. */
export function listCities(): readonly City[] {
  allCities ??= cityRows.map(loadCity);
  return allCities;
}

/** Falls back to the English name when none is bundled for `language`. */
export function getCityName(city: City, language: Language): string {
  return city.names[language] ?? city.names.en;
}
