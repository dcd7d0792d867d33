import type { Language } from '@/lib/i18n/languages';

/** Matches a text whose letters all belong to `script`, a Unicode script name. */
function createScriptPattern(script: string): RegExp {
  return new RegExp(`^(?:[\\p{Script=${script}}\\d ()-]|\\u200c|\\u200d)+$`, 'u');
}

export const SCRIPT_PATTERN_BY_LANGUAGE: Record<Language, RegExp> = {
  en: /^[A-Za-z ()-]+$/,
  hi: createScriptPattern('Devanagari'),
  te: createScriptPattern('Telugu'),
  ta: createScriptPattern('Tamil'),
  kn: createScriptPattern('Kannada'),
  ml: createScriptPattern('Malayalam'),
  bn: createScriptPattern('Bengali'),
  mr: createScriptPattern('Devanagari'),
  gu: createScriptPattern('Gujarati'),
  pa: createScriptPattern('Gurmukhi'),
  or: createScriptPattern('Oriya'),
  as: createScriptPattern('Bengali'),
  ur: createScriptPattern('Arabic'),
};
