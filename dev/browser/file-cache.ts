import type { FileCache } from '@/lib/services/catalog';

/** expo-file-system has no browser implementation, so each file is a localStorage item. */
export function createBrowserFileCache(directoryName: string): FileCache {
  const getKey = (fileName: string): string => `preview.cache/${directoryName}/${fileName}`;
  return {
    readFile: (fileName) => Promise.resolve(localStorage.getItem(getKey(fileName))),
    writeFile: (fileName, text) => Promise.resolve(localStorage.setItem(getKey(fileName), text)),
    removeFile: (fileName) => Promise.resolve(localStorage.removeItem(getKey(fileName))),
  };
}
