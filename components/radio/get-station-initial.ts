import { getInitial } from '@/components/catalog/get-initial';
import type { Language } from '@/lib/i18n/languages';
import { getStationName } from '@/lib/station-names';

/** Network names, which would give most stations the same initial. */
const NETWORK_PREFIX_PATTERN = /^((Akashvani|AIR|FM|Gold|Rainbow|VBS?) )+/;

/** The initial of the name's distinctive part, in the reader's script: "पु" for Akashvani Pune. */
export function getStationInitial(englishName: string, language: Language): string {
  return getInitial(getStationName(englishName.replace(NETWORK_PREFIX_PATTERN, ''), language));
}
