import { getCityName, listCities } from '@/lib/cities';
import { LANGUAGES, type Language } from '@/lib/i18n/languages';

export function getStationName(englishName: string, language: Language): string {
  return englishName.replace(/\w+/g, (word) => {
    const city = listCities().find(({ names }) => names.en === word);
    return city ? getCityName(city, language) : word;
  });
}

export function listStationSearchTexts(englishName: string): string[] {
  return LANGUAGES.map((language) => getStationName(englishName, language));
}
