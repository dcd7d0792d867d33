import type { Language } from '@/lib/i18n/languages';

/** `maxScale` limits the system's font scale, so that large sizes grow less than body text. */
export const TEXT_SIZES = {
  // `compact` and `cell` are for tab labels and grid cells, whose width is fixed.
  compact: { fontSize: 11.5, maxScale: 1.15 },
  cell: { fontSize: 15, maxScale: 1.25 },
  caption: { fontSize: 12, maxScale: 2 },
  small: { fontSize: 14, maxScale: 2 },
  body: { fontSize: 16, maxScale: 2 },
  // The title of a screen or a sheet shares its row with a button, so it grows less.
  header: { fontSize: 19, maxScale: 1.45 },
  title: { fontSize: 20, maxScale: 1.6 },
  headline: { fontSize: 24, maxScale: 1.4 },
  display: { fontSize: 28, maxScale: 1.3 },
};

export type TextSize = keyof typeof TEXT_SIZES;
export type FontWeight = 'regular' | 'semibold';

const SCRIPT_BY_LANGUAGE = {
  en: 'latin',
  hi: 'devanagari',
  te: 'telugu',
  ta: 'tamil',
  kn: 'kannada',
  ml: 'malayalam',
  bn: 'bengali',
  mr: 'devanagari',
  gu: 'gujarati',
  pa: 'gurmukhi',
  or: 'odia',
  as: 'bengali',
  ur: 'nastaliq',
} as const satisfies Record<Language, string>;

export type Script = (typeof SCRIPT_BY_LANGUAGE)[Language];

// Android clips glyphs outside the line box, so each ratio covers its script's tallest stacks.
const LATIN_LINE_HEIGHT_RATIO = 1.4;
const INDIC_LINE_HEIGHT_RATIO = 1.6;
const NASTALIQ_LINE_HEIGHT_RATIO = 2.3;

const ARABIC_LETTER_PATTERN = /[\u0600-\u06FF]/;

export function getScript(language: Language): Script {
  return SCRIPT_BY_LANGUAGE[language];
}

/** The Nastaliq font lacks ₹ and needs tall lines, so text without Urdu letters uses Latin. */
export function selectScript(language: Language, text: string): Script {
  return language === 'ur' && !ARABIC_LETTER_PATTERN.test(text) ? 'latin' : getScript(language);
}

/** Android registers a runtime font as regular only, so each weight is a family of its own. */
export function getFontFamily(script: Script, weight: FontWeight): string {
  return `noto-${script}-${weight}`;
}

export function getLineHeight(script: Script, fontSize: number): number {
  if (script === 'latin') return Math.round(fontSize * LATIN_LINE_HEIGHT_RATIO);
  if (script === 'nastaliq') return Math.round(fontSize * NASTALIQ_LINE_HEIGHT_RATIO);
  return Math.round(fontSize * INDIC_LINE_HEIGHT_RATIO);
}
