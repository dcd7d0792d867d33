import type { Language } from '@/lib/i18n/languages';

import { FIELD_SEPARATOR, parseLocalizedNames, type LocalizedNames } from './localized-names';
import stateRows from './states.json';

let namesByStateCode: ReadonlyMap<string, LocalizedNames> | undefined;

/** The names of every state and union territory, by ISO 3166-2 code. */
export function getNamesByStateCode(): ReadonlyMap<string, LocalizedNames> {
  namesByStateCode ??= new Map(
    Object.entries(stateRows).map(([stateCode, row]) => [
      stateCode,
      parseLocalizedNames(row.split(FIELD_SEPARATOR)),
    ]),
  );
  return namesByStateCode;
}

/** Returns undefined when `stateCode` is not the code of a state or union territory. */
export function getStateName(stateCode: string, language: Language): string | undefined {
  return getNamesByStateCode().get(stateCode)?.[language];
}
