import { LANGUAGES } from '@/lib/i18n/languages';

import {
  FASTING_IDS,
  FESTIVAL_IDS,
  getDefaultCalendarStyle,
  isMainFestival,
  isOwnFestival,
} from '.';

function countMainFestivals(languageCode: string): number {
  const reader = { languageCode, stateCode: 'IN-AN' };
  return FESTIVAL_IDS.filter((festivalId) => isMainFestival(festivalId, reader)).length;
}

describe('getDefaultCalendarStyle', () => {
  it.each([
    ['te', 'amanta'],
    ['kn', 'amanta'],
    ['mr', 'amanta'],
    ['gu', 'gujarati'],
    ['ta', 'tamil-vakya'],
    ['ml', 'malayalam'],
    ['bn', 'bengali'],
    ['as', 'assamese'],
    ['or', 'odia'],
    ['pa', 'punjabi'],
  ])('follows the language %s to %s', (languageCode, style) => {
    expect(getDefaultCalendarStyle(languageCode, 'IN-WB')).toBe(style);
  });

  it.each(['en', 'hi', 'ur'])('follows the state for %s', (languageCode) => {
    expect(getDefaultCalendarStyle(languageCode, 'IN-KL')).toBe('malayalam');
  });

  it('is purnimanta in a state without a style', () => {
    expect(getDefaultCalendarStyle('en', 'IN-MZ')).toBe('purnimanta');
  });
});

describe('isOwnFestival', () => {
  const tamilInDelhi = { languageCode: 'ta', stateCode: 'IN-DL' };

  it('includes a national festival', () => {
    expect(isOwnFestival('diwali', { languageCode: 'en', stateCode: 'IN-MZ' })).toBe(true);
  });

  it("includes the language's festival in another state", () => {
    expect(isOwnFestival('pongal', tamilInDelhi)).toBe(true);
  });

  it("includes the festival of the state's language", () => {
    expect(isOwnFestival('onam', { languageCode: 'en', stateCode: 'IN-KL' })).toBe(true);
  });

  it("includes a single state's festival", () => {
    expect(isOwnFestival('gangaur', { languageCode: 'hi', stateCode: 'IN-RJ' })).toBe(true);
  });

  it("excludes another region's festival", () => {
    expect(isOwnFestival('nuakhai', tamilInDelhi)).toBe(false);
  });

  it("excludes the state's name for a day that the language names differently", () => {
    expect(isOwnFestival('makar-sankranti', tamilInDelhi)).toBe(false);
  });

  it.each(FASTING_IDS)('excludes the fasting day %s', (festivalId) => {
    expect(isOwnFestival(festivalId, tamilInDelhi)).toBe(false);
  });
});

describe('main festivals', () => {
  it('leave out a minor festival of the reader', () => {
    expect(isMainFestival('ratha-saptami', { languageCode: 'te', stateCode: 'IN-AP' })).toBe(false);
  });

  it.each(LANGUAGES.filter((languageCode) => languageCode !== 'en'))(
    'include four or more besides the national ones for %s',
    (languageCode) => {
      expect(countMainFestivals(languageCode) - countMainFestivals('en')).toBeGreaterThanOrEqual(4);
    },
  );
});
