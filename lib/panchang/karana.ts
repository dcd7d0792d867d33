import { KARANA_COUNT } from './constants';
import { assertIndex } from './validation';

const MOVABLE_NAME_COUNT = 7;
const FIRST_CLOSING_KARANA_INDEX = 57;
const KIMSTUGHNA_NAME_INDEX = 10;

/**
 * Maps a karana (0–59) to its name (0–10). Kimstughna (10) opens the month; Bava, Balava, Kaulava,
 * Taitila, Gara, Vanija and Vishti (0–6) repeat eight times; Shakuni, Chatushpada and Naga (7–9)
 * close it.
 */
export function getKaranaNameIndex(karanaIndex: number): number {
  assertIndex('karanaIndex', karanaIndex, KARANA_COUNT);
  if (karanaIndex === 0) return KIMSTUGHNA_NAME_INDEX;
  if (karanaIndex < FIRST_CLOSING_KARANA_INDEX) return (karanaIndex - 1) % MOVABLE_NAME_COUNT;
  return MOVABLE_NAME_COUNT + karanaIndex - FIRST_CLOSING_KARANA_INDEX;
}
