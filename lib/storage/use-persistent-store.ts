import { useStore } from 'zustand';

import { createRequiredContext } from '@/lib/context/create-required-context';

import type { PersistentStore, StoreDefinition } from './persistent-store';
import type { StoreRegistry } from './store-registry';

export const [StoreRegistryContext, useStoreRegistry] =
  createRequiredContext<StoreRegistry>('StoreRegistryContext');

/** Returns the store without subscribing to it. */
export function usePersistentStore<Data extends object>(
  definition: StoreDefinition<Data>,
): PersistentStore<Data> {
  return useStoreRegistry().getStore(definition);
}

export function useStoredField<Data extends object, Field extends keyof Data>(
  definition: StoreDefinition<Data>,
  field: Field,
): Data[Field] {
  return useStore(usePersistentStore(definition), (state) => state.data[field]);
}

export function useIsStoreLoaded<Data extends object>(definition: StoreDefinition<Data>): boolean {
  return useStore(usePersistentStore(definition), (state) => state.isLoaded);
}
