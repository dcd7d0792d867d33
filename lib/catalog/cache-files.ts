import { MS_PER_DAY } from '@/lib/civil-date';
import { type Language, LANGUAGES } from '@/lib/i18n/languages';
import type { FileCache } from '@/lib/services/catalog';

import {
  type Channel,
  type Horoscope,
  isChannel,
  isHoroscope,
  isRecord,
  isStation,
  type Station,
} from './entries';

const FORMAT_VERSION = 1;
const MAX_HOROSCOPE_AGE_MS = 7 * MS_PER_DAY;

export type CacheFile<Entry> = { name: string; isEntry: (value: unknown) => value is Entry };
export type CachedList<Entry> = { fetchedAt: number; entries: Entry[] };

export const CHANNELS_FILE: CacheFile<Channel> = { name: 'channels.json', isEntry: isChannel };
export const STATIONS_FILE: CacheFile<Station> = { name: 'stations.json', isEntry: isStation };

/** Each language has one file, so a new day's readings replace the previous day's. */
export function getHoroscopeFile(language: Language): CacheFile<Horoscope> {
  return { name: `horoscope-${language}.json`, isEntry: isHoroscope };
}

export function parseCacheFile<Entry>(file: CacheFile<Entry>, text: string): CachedList<Entry> {
  const record: unknown = JSON.parse(text);
  if (!isRecord(record) || record.version !== FORMAT_VERSION)
    throw new Error(`${file.name} is not in format version ${FORMAT_VERSION}`);

  const entries = Array.isArray(record.entries) ? record.entries.filter(file.isEntry) : [];
  if (typeof record.fetchedAt !== 'number' || entries.length === 0)
    throw new Error(`${file.name} lacks fetchedAt or valid entries`);
  return { fetchedAt: record.fetchedAt, entries };
}

/** A missing, unreadable or truncated file, or one of another version, resolves to `null`. */
export async function readCachedList<Entry>(
  fileCache: FileCache,
  file: CacheFile<Entry>,
): Promise<CachedList<Entry> | null> {
  try {
    const text = await fileCache.readFile(file.name);
    return text === null ? null : parseCacheFile(file, text);
  } catch (error) {
    console.warn(`Ignoring cache file ${file.name}`, error);
    return null;
  }
}

/** Never rejects: a list that cannot be written is still shown from memory. */
export async function writeCachedList<Entry>(
  fileCache: FileCache,
  file: CacheFile<Entry>,
  list: CachedList<Entry>,
): Promise<void> {
  try {
    await fileCache.writeFile(file.name, JSON.stringify({ version: FORMAT_VERSION, ...list }));
  } catch (error) {
    console.warn(`Writing cache file ${file.name} failed`, error);
  }
}

/** Removes the expired or invalid files of every language except `currentLanguage`. */
export async function removeOldHoroscopeFiles(
  fileCache: FileCache,
  currentLanguage: Language,
  now: number,
): Promise<void> {
  for (const language of LANGUAGES.filter((other) => other !== currentLanguage)) {
    const file = getHoroscopeFile(language);
    const list = await readCachedList(fileCache, file);
    if (list && now - list.fetchedAt <= MAX_HOROSCOPE_AGE_MS) continue;
    await fileCache
      .removeFile(file.name)
      .catch((error: unknown) => console.warn(`Removing cache file ${file.name} failed`, error));
  }
}
