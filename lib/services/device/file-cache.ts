import { Directory, File, Paths } from 'expo-file-system';

import type { FileCache } from '../catalog';

export function createDeviceFileCache(directoryName: string): FileCache {
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Runs operations in order: a move deletes its target first, and no read may see that gap. */
  function enqueue<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  // `move` repoints its File object, so none is reused.
  function getFile(fileName: string): File {
    return new File(Paths.cache, directoryName, fileName);
  }

  return {
    readFile: (fileName) =>
      enqueue(() => {
        const file = getFile(fileName);
        return file.exists ? file.text() : null;
      }),
    writeFile: (fileName, text) =>
      enqueue(async () => {
        new Directory(Paths.cache, directoryName).create({ intermediates: true, idempotent: true });
        // `write` is not atomic.
        const temporaryFile = getFile(`${fileName}.tmp`);
        temporaryFile.create({ overwrite: true });
        temporaryFile.write(text);
        await temporaryFile.move(getFile(fileName), { overwrite: true });
      }),
    removeFile: (fileName) =>
      enqueue(() => {
        const file = getFile(fileName);
        if (file.exists) file.delete();
      }),
  };
}
