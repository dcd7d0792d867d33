import { Directory, File, Paths } from 'expo-file-system';

import { createDeviceFileCache } from './file-cache';

// jest-expo backs expo-file-system with an in-memory file system.
const directory = new Directory(Paths.cache, 'catalogs');
const fileCache = createDeviceFileCache('catalogs');

afterEach(() => {
  jest.restoreAllMocks();
  if (directory.exists) directory.delete();
});

function interruptNextWrite(): void {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
    write.call(this, 'partial');
    throw new Error('No space left on device');
  });
}

test('reads a missing file as null', async () => {
  expect(await fileCache.readFile('a.json')).toBeNull();
});

test('writes into the cache directory', async () => {
  await fileCache.writeFile('a.json', 'पुणे');
  expect(await new File(directory, 'a.json').text()).toBe('पुणे');
});

test('leaves no temporary file', async () => {
  await fileCache.writeFile('a.json', 'text');
  expect(directory.list().map(({ name }) => name)).toEqual(['a.json']);
});

test('writes again after the system has purged the directory', async () => {
  await fileCache.writeFile('a.json', 'first');
  directory.delete();
  await fileCache.writeFile('a.json', 'second');
  expect(await fileCache.readFile('a.json')).toBe('second');
});

test('runs overlapping operations in order', async () => {
  const [, , text] = await Promise.all([
    fileCache.writeFile('a.json', 'first'),
    fileCache.writeFile('a.json', 'second'),
    fileCache.readFile('a.json'),
  ]);
  expect(text).toBe('second');
});

test('keeps the previous text when a write is interrupted', async () => {
  await fileCache.writeFile('a.json', 'first');
  interruptNextWrite();
  await expect(fileCache.writeFile('a.json', 'second')).rejects.toThrow('No space');
  expect(await fileCache.readFile('a.json')).toBe('first');
});

test('writes again after an interrupted write', async () => {
  interruptNextWrite();
  await expect(fileCache.writeFile('a.json', 'first')).rejects.toThrow('No space');
  await fileCache.writeFile('a.json', 'second');
  expect(await fileCache.readFile('a.json')).toBe('second');
});

test('removes a file', async () => {
  await fileCache.writeFile('a.json', 'text');
  await fileCache.removeFile('a.json');
  expect(await fileCache.readFile('a.json')).toBeNull();
});

test('removing a missing file succeeds', async () => {
  await expect(fileCache.removeFile('a.json')).resolves.toBeUndefined();
});
