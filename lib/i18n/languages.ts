export const LANGUAGES = [
  'en',
  'hi',
  'te',
  'ta',
  'kn',
  'ml',
  'bn',
  'mr',
  'gu',
  'pa',
  'or',
  'as',
  'ur',
] as const;

export type Language = (typeof LANGUAGES)[number];
export type Direction = 'ltr' | 'rtl';

/** Each language's name in its own script. */
export const NATIVE_LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  hi: 'हिन्दी',
  te: 'తెలుగు',
  ta: 'தமிழ்',
  kn: 'ಕನ್ನಡ',
  ml: 'മലയാളം',
  bn: 'বাংলা',
  mr: 'मराठी',
  gu: 'ગુજરાતી',
  pa: 'ਪੰਜਾਬੀ',
  or: 'ଓଡ଼ିଆ',
  as: 'অসমীয়া',
  ur: 'اردو',
};

export function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function getDirection(language: Language): Direction {
  return language === 'ur' ? 'rtl' : 'ltr';
}
