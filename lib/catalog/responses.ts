import type { Language } from '@/lib/i18n/languages';

import {
  type Channel,
  type Horoscope,
  isChannel,
  isHoroscope,
  isHttpsUrl,
  isStation,
  isYouTubeUrl,
  type Station,
} from './entries';

type EntryRules<Entry> = {
  isEntry: (value: unknown) => value is Entry;
  isAllowed: (entry: Entry) => boolean;
  getKey: (entry: Entry) => string | number;
};

/** Drops invalid and duplicate entries. Throws when none remains, which keeps the cached list. */
function parseEntries<Entry>(
  body: unknown,
  { isEntry, isAllowed, getKey }: EntryRules<Entry>,
): Entry[] {
  if (!Array.isArray(body)) throw new Error('The response body is not an array');

  const keys = new Set<string | number>();
  const entries = body.filter(isEntry).filter((entry) => {
    const key = getKey(entry);
    if (keys.has(key) || !isAllowed(entry)) return false;
    keys.add(key);
    return true;
  });
  if (entries.length === 0)
    throw new Error(`None of the ${body.length} entries in the response body is valid`);
  return entries;
}

export function parseChannelsResponse(body: unknown): Channel[] {
  return parseEntries(body, {
    isEntry: isChannel,
    isAllowed: ({ group, streamUrl, externalUrl }) =>
      group === 'external' ? isYouTubeUrl(externalUrl) : isHttpsUrl(streamUrl),
    getKey: ({ id }) => id,
  });
}

export function parseStationsResponse(body: unknown): Station[] {
  return parseEntries(body, {
    isEntry: isStation,
    isAllowed: ({ streamUrl }) => isHttpsUrl(streamUrl),
    getKey: ({ id }) => id,
  });
}

export function parseHoroscopeResponse(
  body: unknown,
  language: Language,
  date: string,
): Horoscope[] {
  return parseEntries(body, {
    isEntry: isHoroscope,
    isAllowed: (entry) => entry.language === language && entry.date === date,
    getKey: ({ rashi }) => rashi,
  });
}
