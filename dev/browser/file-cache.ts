import type { FileCache } from '@/lib/services/catalog';

/** expo-file-system has no browser implementation, so each file is a localStorage item. */
export function createBrowserFileCache(directoryName: string): FileCache {
  const getKey = (fileName: string): string => `preview.cache/${directoryName}/${fileName}`;
  return {
    readFile: async (fileName) => localStorage.getItem(getKey(fileName)),
    writeFile: async (fileName, text) => localStorage.setItem(getKey(fileName), text),
    removeFile: async (fileName) => localStorage.removeItem(getKey(fileName)),
  };
}
