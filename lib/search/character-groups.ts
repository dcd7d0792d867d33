/** Maps each character of each value of `groups` to that value's key. */
export function invertCharacterGroups(groups: Record<string, string>): ReadonlyMap<string, string> {
  return new Map(
    Object.entries(groups).flatMap(([key, characters]) =>
      characters.split('').map((character) => [character, key] as const),
    ),
  );
}
