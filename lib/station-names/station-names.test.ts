import { LANGUAGES } from '@/lib/i18n/languages';
import { createSearchIndex, searchIndex } from '@/lib/search';
import englishNames from '@/tests/fixtures/station-names/english-names.json';
import { SCRIPT_PATTERN_BY_LANGUAGE } from '@/tests/script-patterns';

import { getStationName, listStationSearchTexts } from '.';

describe('getStationName', () => {
  it.each([
    ['Akashvani Pune', 'mr', 'आकाशवाणी पुणे'],
    ['FM Rainbow Kochi', 'ml', 'എഫ്എം റെയിൻബോ കൊച്ചി'],
    ['Akashvani Andhra Pradesh', 'te', 'ఆకాశవాణి ఆంధ్రప్రదేశ్'],
  ] as const)('translates %s into %s', (englishName, language, expected) => {
    expect(getStationName(englishName, language)).toBe(expected);
  });

  it.each(LANGUAGES.filter((language) => language !== 'en'))(
    'writes every catalog station in the script of %s',
    (language) => {
      const names = englishNames.map((name) => getStationName(name, language).replace('24x7', ''));
      expect(names.filter((name) => !SCRIPT_PATTERN_BY_LANGUAGE[language].test(name))).toEqual([]);
    },
  );

  it('keeps the English name as it is', () => {
    expect(getStationName('Akashvani Kalaburgi (Gulbarga)', 'en')).toBe(
      'Akashvani Kalaburgi (Gulbarga)',
    );
  });

  it('expands an abbreviation', () => {
    expect(getStationName('VBS Patna', 'hi')).toBe('विविध भारती पटना');
  });

  it('drops a former name that repeats the current one', () => {
    expect(getStationName('Akashvani Kalaburgi (Gulbarga)', 'kn')).toBe('ಆಕಾಶವಾಣಿ ಕಲಬುರಗಿ');
  });

  it('keeps a frequency', () => {
    expect(getStationName('Akashvani Pune 101.0', 'hi')).toBe('आकाशवाणी पुणे 101.0');
  });

  it('returns the English name when one word has no translation', () => {
    expect(getStationName('Akashvani Atlantis', 'hi')).toBe('Akashvani Atlantis');
  });
});

describe('listStationSearchTexts', () => {
  const index = createSearchIndex(
    [...englishNames, 'Radio Atlantis Indore'],
    listStationSearchTexts,
  );

  it.each(['pune', 'PUNÉ', 'पुणे', 'புனே', 'پونے', 'pune akashvani', 'air pune', 'poona'])(
    'finds the Pune stations for %s',
    (query) => {
      expect(searchIndex(index, query)).toEqual(['Akashvani Pune', 'Akashvani Pune FM']);
    },
  );

  it('finds a station under the current name of its city', () => {
    expect(searchIndex(index, 'kozhikode')).toContain('Akashvani Calicut');
  });

  it('finds an abbreviated name by its full form', () => {
    expect(searchIndex(index, 'vividh bharati patna')).toEqual(['VBS Patna']);
  });

  it.each([
    ['akashwani pune', 'Akashvani Pune'],
    ['aakashvani pune', 'Akashvani Pune'],
    ['vividh bharti patna', 'VBS Patna'],
  ])('finds a station by the common spelling %s', (query, expectedName) => {
    expect(searchIndex(index, query)[0]).toBe(expectedName);
  });

  it('finds a partly translatable name by its translated words', () => {
    expect(searchIndex(index, 'रेडियो इंदौर')).toEqual(['Radio Atlantis Indore']);
  });
});
