const MAX_ENTRY_COUNT = 64;

/** Memoizes `compute` by `getKey`, and evicts the oldest result beyond MAX_ENTRY_COUNT. */
export function memoizeRecent<Arguments extends unknown[], Result extends object>(
  compute: (...args: Arguments) => Result,
  getKey: (...args: Arguments) => string,
): (...args: Arguments) => Result {
  const resultsByKey = new Map<string, Result>();
  return (...args) => {
    const key = getKey(...args);
    const result = resultsByKey.get(key) ?? compute(...args);
    resultsByKey.set(key, result);
    const [oldestKey] = resultsByKey.keys();
    if (resultsByKey.size > MAX_ENTRY_COUNT && oldestKey !== undefined)
      resultsByKey.delete(oldestKey);
    return result;
  };
}
