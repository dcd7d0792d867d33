import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/lib/services/core';

export type StoreDefinition<Data extends object> = {
  key: string;
  version: number;
  /** An object schema with `.catch(fallback)` on every field, so an invalid field resets alone. */
  schema: z.ZodType<Data>;
};

export type StoreState<Data> = { data: Data; isLoaded: boolean; hasUnsavedChanges: boolean };

type Change<Data> = Partial<Data> | ((data: Data) => Partial<Data>);

export type PersistentStore<Data> = Pick<
  StoreApi<StoreState<Data>>,
  'getState' | 'getInitialState' | 'subscribe'
> & {
  /** Resolves after the first read, to whether it succeeded. */
  loaded: Promise<boolean>;
  /** Applies `change` in memory at once. Resolves to whether it was written. */
  update: (change: Change<Data>) => Promise<boolean>;
  /** Resets the data and removes the key. Resolves to whether it was removed. */
  clear: () => Promise<boolean>;
  /** Writes the current state; repeats a write that failed. */
  save: () => Promise<boolean>;
};

const recordSchema = z.object({ version: z.number(), data: z.record(z.string(), z.unknown()) });
type StoredRecord = z.infer<typeof recordSchema>;

function parseRecord(key: string, text: string | null): StoredRecord | null {
  if (text === null) return null;
  try {
    return recordSchema.parse(JSON.parse(text));
  } catch {
    console.warn(`The value of storage key ${key} is corrupt; using defaults`);
    return null;
  }
}

/**
 * State that is kept under one storage key as `{ version, data }`.
 *
 * Nothing is written before the stored value has been read: earlier changes are applied again on
 * top of it. A write replaces only the changed fields, so those of a newer release survive.
 */
export function createPersistentStore<Data extends object>(
  storage: KeyValueStorage,
  { key, version, schema }: StoreDefinition<Data>,
): PersistentStore<Data> {
  const defaults = schema.parse({});
  const store = createStore<StoreState<Data>>(() => ({
    data: defaults,
    isLoaded: false,
    hasUnsavedChanges: false,
  }));

  /** What the key should hold; `null` when it should be absent. */
  let record: StoredRecord | null = null;
  let hasRead = false;
  let changesBeforeRead: Change<Data>[] = [];

  function applyChange(change: Change<Data>): void {
    const { data } = store.getState();
    const changedFields = typeof change === 'function' ? change(data) : change;
    record = {
      version: Math.max(version, record?.version ?? version),
      data: { ...data, ...record?.data, ...changedFields },
    };
    store.setState({ data: { ...data, ...changedFields } });
  }

  async function readOnce(): Promise<void> {
    if (hasRead) return;
    const text = await storage.getItem(key);
    // `clear` may have run during the read.
    if (hasRead) return;
    hasRead = true;
    record = parseRecord(key, text);
    store.setState({ data: schema.parse(record?.data ?? {}) });
    changesBeforeRead.forEach(applyChange);
    changesBeforeRead = [];
  }

  async function load(): Promise<boolean> {
    await readOnce().catch((error: unknown) =>
      console.warn(`Reading storage key ${key} failed`, error),
    );
    store.setState({ isLoaded: true });
    return hasRead;
  }

  async function write(): Promise<boolean> {
    try {
      await readOnce();
      await (record ? storage.setItem(key, JSON.stringify(record)) : storage.removeItem(key));
      store.setState({ hasUnsavedChanges: false });
      return true;
    } catch (error) {
      console.warn(`Writing storage key ${key} failed`, error);
      store.setState({ hasUnsavedChanges: true });
      return false;
    }
  }

  const loaded = load();
  let lastOperation = loaded;

  function save(): Promise<boolean> {
    lastOperation = lastOperation.then(write);
    return lastOperation;
  }

  function update(change: Change<Data>): Promise<boolean> {
    if (!hasRead) changesBeforeRead.push(change);
    applyChange(change);
    return save();
  }

  function clear(): Promise<boolean> {
    hasRead = true;
    record = null;
    store.setState({ data: defaults });
    return save();
  }

  const { getState, getInitialState, subscribe } = store;
  return { getState, getInitialState, subscribe, loaded, update, clear, save };
}
