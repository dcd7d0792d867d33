/** What a reader's language and state imply: a calendar style and a set of festivals. */
import communityTable from './communities.json';
import { FESTIVALS } from './festivals';
import type { CalendarStyle, FestivalId } from './types';

export type Reader = { languageCode: string; stateCode: string };

type Community = { languageCode: string; stateCodes: string[]; style?: CalendarStyle };

const COMMUNITIES = communityTable as Community[];
const NATIONAL_TAG = 'all';

function findStateCommunity(stateCode: string): Community | undefined {
  return COMMUNITIES.find(({ stateCodes }) => stateCodes.includes(stateCode));
}

/** The language's style, or the state's for English, Hindi and Urdu. */
export function getDefaultCalendarStyle(languageCode: string, stateCode: string): CalendarStyle {
  const community = COMMUNITIES.find((candidate) => candidate.languageCode === languageCode);
  return community?.style ?? findStateCommunity(stateCode)?.style ?? 'purnimanta';
}

function matchesReader(tags: string[], { languageCode, stateCode }: Reader): boolean {
  const stateLanguageCode = findStateCommunity(stateCode)?.languageCode;
  return tags.some(
    (tag) =>
      tag === NATIONAL_TAG ||
      tag === languageCode ||
      tag === stateCode ||
      tag === stateLanguageCode,
  );
}

/** Whether the reader's language community keeps the same day under another name. */
function hasAliasInLanguage(festivalId: FestivalId, languageCode: string): boolean {
  const { aliasGroup, regionTags } = FESTIVALS[festivalId];
  if (aliasGroup === undefined || regionTags.includes(languageCode)) return false;
  return Object.values(FESTIVALS).some(
    (other) => other.aliasGroup === aliasGroup && other.regionTags.includes(languageCode),
  );
}

/** Whether the festival is national, or kept by the reader's language community or state. */
export function isOwnFestival(festivalId: FestivalId, reader: Reader): boolean {
  return (
    matchesReader(FESTIVALS[festivalId].regionTags, reader) &&
    !hasAliasInLanguage(festivalId, reader.languageCode)
  );
}

export function isMainFestival(festivalId: FestivalId, reader: Reader): boolean {
  return matchesReader(FESTIVALS[festivalId].mainTags, reader) && isOwnFestival(festivalId, reader);
}
