import type { Language } from '@/lib/i18n/languages';

import { FIELD_SEPARATOR, parseNameRecord, type NameRecord } from './name-record';
import stateRows from './states.json';

let stateByCode: ReadonlyMap<string, NameRecord> | undefined;

/** Every state and union territory, by ISO 3166-2 code. */
export function getStatesByCode(): ReadonlyMap<string, NameRecord> {
  stateByCode ??= new Map(
    Object.entries(stateRows).map(([code, row]) => [
      code,
      parseNameRecord(row.split(FIELD_SEPARATOR)),
    ]),
  );
  return stateByCode;
}

/** Returns undefined when `stateCode` is not the code of a state or union territory. */
export function getStateName(stateCode: string, language: Language): string | undefined {
  return getStatesByCode().get(stateCode)?.names[language];
}
