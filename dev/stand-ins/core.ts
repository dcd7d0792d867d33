import { IST_OFFSET_MS } from '@/lib/civil-date';
import type {
  AppState,
  BackButton,
  Clock,
  Connectivity,
  KeyValueStorage,
  Links,
  LocationProvider,
  Sharing,
  SystemPreferences,
} from '@/lib/services/core';

import { createEmitter } from './emitter';

export type FakeClock = Clock & { utcOffsetMs: number };

/** Reads `Date.now()`, so fake timers control it. */
export function createFakeClock(): FakeClock {
  const clock: FakeClock = {
    utcOffsetMs: IST_OFFSET_MS,
    now: () => Date.now(),
    getUtcOffsetMs: () => clock.utcOffsetMs,
  };
  return clock;
}

export type FakeAppState = AppState & { setForeground: (isForeground: boolean) => void };

export function createFakeAppState(): FakeAppState {
  const { emit, subscribe } = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe,
    setForeground(value) {
      isForeground = value;
      emit(value);
    },
  };
}

export type FakeConnectivity = Connectivity & { setOnline: (isOnline: boolean) => void };

export function createFakeConnectivity(): FakeConnectivity {
  const { emit, subscribe } = createEmitter<boolean>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe,
    setOnline(value) {
      isOnline = value;
      emit(value);
    },
  };
}

export type FakeStorage = KeyValueStorage & {
  items: Map<string, string>;
  shouldFailReads: boolean;
  shouldFailWrites: boolean;
};

export function createFakeStorage(): FakeStorage {
  function write(change: () => void): Promise<void> {
    if (storage.shouldFailWrites) return Promise.reject(new Error('Storage write failed'));
    change();
    return Promise.resolve();
  }

  const storage: FakeStorage = {
    items: new Map(),
    shouldFailReads: false,
    shouldFailWrites: false,
    getItem: (key) =>
      storage.shouldFailReads
        ? Promise.reject(new Error('Storage read failed'))
        : Promise.resolve(storage.items.get(key) ?? null),
    setItem: (key, value) => write(() => storage.items.set(key, value)),
    removeItem: (key) => write(() => storage.items.delete(key)),
  };
  return storage;
}

/** Reports a position in Pune. */
export function createFakeLocation(): LocationProvider {
  return {
    isEnabled: () => Promise.resolve(true),
    requestPermission: () => Promise.resolve(true),
    getRecentPosition: () => Promise.resolve(null),
    getCurrentPosition: () => Promise.resolve({ lat: 18.52, lon: 73.85 }),
  };
}

export type FakeLinks = Links & {
  openedUrls: string[];
  settingsOpenCount: number;
  shouldFail: boolean;
};

export function createFakeLinks(): FakeLinks {
  const links: FakeLinks = {
    openedUrls: [],
    settingsOpenCount: 0,
    shouldFail: false,
    openUrl(url) {
      if (links.shouldFail) return Promise.reject(new Error(`No app handles url ${url}`));
      links.openedUrls.push(url);
      return Promise.resolve();
    },
    openSystemSettings() {
      links.settingsOpenCount += 1;
      return Promise.resolve();
    },
  };
  return links;
}

export type FakeSharing = Sharing & { sharedTexts: string[] };

export function createFakeSharing(): FakeSharing {
  const sharedTexts: string[] = [];
  return {
    sharedTexts,
    shareText(text) {
      sharedTexts.push(text);
      return Promise.resolve();
    },
  };
}

export type FakeBackButton = BackButton & { press: () => void };

export function createFakeBackButton(): FakeBackButton {
  let listeners: (() => void)[] = [];
  return {
    press: () => listeners.at(-1)?.(),
    subscribe(listener) {
      listeners.push(listener);
      return () => {
        listeners = listeners.filter((other) => other !== listener);
      };
    },
  };
}

export type FakeSystemPreferences = SystemPreferences & {
  languageCodes: string[];
  fontScale: number;
};

export function createFakeSystemPreferences(): FakeSystemPreferences {
  const preferences: FakeSystemPreferences = {
    languageCodes: ['en'],
    fontScale: 1,
    getLanguageCodes: () => preferences.languageCodes,
    getFontScale: () => preferences.fontScale,
    subscribeToFontScale: createEmitter<void>().subscribe,
  };
  return preferences;
}
