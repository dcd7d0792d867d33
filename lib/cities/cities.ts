import type { Language } from '@/lib/i18n/languages';

import cityRows from './cities.json';
import { FIELD_SEPARATOR, parseLocalizedNames, type LocalizedNames } from './localized-names';

export type City = {
  /** GeoNames id. */
  id: string;
  /** ISO 3166-2 code, such as 'IN-TN'. */
  stateCode: string;
  lat: number;
  lon: number;
  names: LocalizedNames;
  /** Former names and other spellings, in any script. Searched but never displayed. */
  aliases: readonly string[];
};

/** Delhi. */
export const DEFAULT_CITY_ID = '1273294';

const ALIAS_SEPARATOR = ';';

// Rows are parsed on first use, so start-up pays for one city only.
const cityByRowIndex = new Map<number, City>();
let allCities: readonly City[] | undefined;

function parseCityRow(row: string): City {
  const fields = row.split(FIELD_SEPARATOR);
  const [id = '', stateCode = '', lat, lon, aliases] = fields;
  return {
    id,
    stateCode,
    lat: Number(lat),
    lon: Number(lon),
    names: parseLocalizedNames(fields.slice(5)),
    aliases: aliases ? aliases.split(ALIAS_SEPARATOR) : [],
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
  return row === undefined ? undefined : loadCity(row, rowIndex);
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
