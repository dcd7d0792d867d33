import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/lib/services/core';

import {
  createPersistentStore,
  type PersistentStore,
  type StoreDefinition,
} from './persistent-store';

export type StoreRegistry = {
  /** Returns the one store of `definition.key`, which starts loading on the first call. */
  getStore: <Data extends object>(definition: StoreDefinition<Data>) => PersistentStore<Data>;
  saveStatus: StoreApi<{ hasUnsavedChanges: boolean }>;
  retryFailedSaves: () => void;
};

type RegisteredStore = Pick<PersistentStore<object>, 'getState' | 'save'>;

export function createStoreRegistry(storage: KeyValueStorage): StoreRegistry {
  const storesByKey = new Map<string, RegisteredStore>();
  const saveStatus = createStore(() => ({ hasUnsavedChanges: false }));

  function listUnsavedStores(): RegisteredStore[] {
    return [...storesByKey.values()].filter((store) => store.getState().hasUnsavedChanges);
  }

  function getStore<Data extends object>(definition: StoreDefinition<Data>): PersistentStore<Data> {
    const existingStore = storesByKey.get(definition.key);
    if (existingStore) return existingStore as PersistentStore<Data>;

    const store = createPersistentStore(storage, definition);
    storesByKey.set(definition.key, store);
    store.subscribe(() =>
      saveStatus.setState({ hasUnsavedChanges: listUnsavedStores().length > 0 }),
    );
    return store;
  }

  function retryFailedSaves(): void {
    for (const store of listUnsavedStores()) void store.save();
  }

  return { getStore, saveStatus, retryFailedSaves };
}
