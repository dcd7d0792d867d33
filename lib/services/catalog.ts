import type { Channel, Horoscope, Station } from '@/lib/catalog/entries';
import type { Language } from '@/lib/i18n/languages';

/** Each call resolves to at least one valid entry, or rejects. */
export type CatalogApi = {
  fetchChannels: () => Promise<Channel[]>;
  fetchStations: () => Promise<Station[]>;
  fetchHoroscope: (language: Language, date: string) => Promise<Horoscope[]>;
};

/** Text files that the operating system may delete at any time. */
export type FileCache = {
  /** Resolves to `null` when the file does not exist. */
  readFile: (fileName: string) => Promise<string | null>;
  /** A failed write leaves the previous text in the file. */
  writeFile: (fileName: string, text: string) => Promise<void>;
  /** Does nothing when the file does not exist. */
  removeFile: (fileName: string) => Promise<void>;
};

export type CatalogServices = { catalogApi: CatalogApi; fileCache: FileCache };
