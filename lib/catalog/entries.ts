import { isSupportedDate } from '@/lib/civil-date';
import { isLanguage, type Language } from '@/lib/i18n/languages';

import type { components } from './api-schema.generated';

export type Channel = components['schemas']['Channel'];
export type Station = components['schemas']['Station'];
export type Horoscope = components['schemas']['Horoscope'];

const CHANNEL_GROUPS: unknown[] = ['national', 'regional', 'external'] satisfies Channel['group'][];
const RASHI_COUNT = 12;
const MAX_NAME_LENGTH = 200;
const MAX_TEXT_LENGTH = 4000;

// The host must be followed by a slash or the end, so `youtube.com.example.org` and
// `youtube.com@example.org` do not match.
const YOUTUBE_URL_PATTERN = /^https:\/\/(?:(?:www\.|m\.)?youtube\.com|youtu\.be)(?:\/|$)/;

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isName(value: unknown): value is string {
  return typeof value === 'string' && value !== '' && value.length <= MAX_NAME_LENGTH;
}

function isText(value: unknown): value is string {
  return typeof value === 'string' && value !== '' && value.length <= MAX_TEXT_LENGTH;
}

export function isStation(value: unknown): value is Station {
  return (
    isRecord(value) &&
    isName(value.id) &&
    isName(value.name) &&
    isName(value.language) &&
    isName(value.region) &&
    isText(value.streamUrl)
  );
}

/** An external channel has only `externalUrl`; any other has only `streamUrl`. */
export function isChannel(value: unknown): value is Channel {
  if (!isRecord(value) || !isRecord(value.names)) return false;
  const isExternal = value.group === 'external';
  return (
    isName(value.id) &&
    isName(value.names.en) &&
    Object.values(value.names).every(isName) &&
    CHANNEL_GROUPS.includes(value.group) &&
    isName(value.language) &&
    isText(isExternal ? value.externalUrl : value.streamUrl) &&
    (isExternal ? value.streamUrl : value.externalUrl) === null &&
    typeof value.order === 'number'
  );
}

export function isHoroscope(value: unknown): value is Horoscope {
  return (
    isRecord(value) &&
    isSupportedDate(value.date) &&
    isName(value.language) &&
    isLanguage(value.language) &&
    typeof value.rashi === 'number' &&
    Number.isInteger(value.rashi) &&
    value.rashi >= 0 &&
    value.rashi < RASHI_COUNT &&
    isText(value.text)
  );
}

export function isHttpsUrl(url: string | null): boolean {
  return url !== null && url.startsWith('https://');
}

export function isYouTubeUrl(url: string | null): boolean {
  return url !== null && YOUTUBE_URL_PATTERN.test(url);
}

export function getChannelName(channel: Channel, language: Language): string {
  return channel.names[language] ?? channel.names.en ?? channel.id;
}
