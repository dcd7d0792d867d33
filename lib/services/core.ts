import type { GeoLocation } from '@/lib/panchang';

export type Unsubscribe = () => void;

export type Clock = {
  /** Epoch milliseconds. */
  now: () => number;
  /** The device time zone's offset from UTC at `instant`; positive east of Greenwich. */
  getUtcOffsetMs: (instant: number) => number;
};

export type AppState = {
  isForeground: () => boolean;
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
};

export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

export type Connectivity = {
  isOnline: () => boolean;
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
};

export type LocationProvider = {
  isEnabled: () => Promise<boolean>;
  /** Resolves to whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
  getRecentPosition: () => Promise<GeoLocation | null>;
  /** Has no timeout of its own. */
  getCurrentPosition: () => Promise<GeoLocation>;
};

export type Links = {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
};

export type Sharing = { shareText: (text: string) => Promise<void> };

export type Haptics = { playSelection: () => void };

export type BackButton = {
  /** The most recent subscriber consumes Android's Back press. */
  subscribe: (listener: () => void) => Unsubscribe;
};

export type SystemPreferences = {
  /** ISO 639 codes, most preferred first. */
  getLanguageCodes: () => string[];
  getFontScale: () => number;
  subscribeToFontScale: (listener: () => void) => Unsubscribe;
};

export type CoreServices = {
  clock: Clock;
  appState: AppState;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  location: LocationProvider;
  links: Links;
  sharing: Sharing;
  haptics: Haptics;
  backButton: BackButton;
  systemPreferences: SystemPreferences;
};
