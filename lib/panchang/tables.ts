/** Reads a row of a bundled table, and fails instead of returning undefined. */
export function getRow<Row>(table: readonly Row[], index: number): Row {
  const row = table[index];
  if (row === undefined) {
    throw new RangeError(`index must be an integer from 0 to ${table.length - 1}, got ${index}`);
  }
  return row;
}
