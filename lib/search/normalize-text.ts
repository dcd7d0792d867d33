import { invertCharacterGroups } from './character-groups';

const DEVANAGARI_START = 0x0900;
const MALAYALAM_END = 0x0d7f;
// The nine Indic blocks have this size, and put the same letter at the same offset.
const INDIC_BLOCK_SIZE = 0x80;

/** Each canonical character, with the variants that readers type for it. */
const VARIANTS_BY_CHARACTER: Record<string, string> = {
  // Short and long vowels, then their dependent signs.
  अ: 'ऄॲ',
  इ: 'ई',
  उ: 'ऊ',
  ए: 'ऎऍ',
  ओ: 'ऒऑ',
  'ि': 'ी',
  'ु': 'ू',
  'े': 'ॆॅ',
  'ो': 'ॊॉ',
  'ौ': 'ൗ',
  // Anusvara: chandrabindu and the Gurmukhi tippi.
  'ं': 'ँੰ',
  // Consonants that scripts interchange, with the Malayalam chillus and the Assamese, Bengali,
  // Gurmukhi and Odia letters that lie outside the shared layout.
  क: 'ൿ',
  ड: 'ੜ',
  त: 'ৎ',
  न: 'ङञणऩൺൻ',
  य: 'ୟ',
  र: 'ऱৰർ',
  ल: 'ळऴൽൾ',
  व: 'ৱୱ',
  श: 'ष',
  // Urdu letters, with their Arabic and Persian forms.
  ک: 'ك',
  ی: 'يىےې',
  ہ: 'هھۃةە',
  ن: 'ں',
};

const CHARACTER_BY_VARIANT = invertCharacterGroups(VARIANTS_BY_CHARACTER);

// Latin diacritics, soft hyphen, Arabic hamza, tatweel and vowel marks, nukta, virama, Gurmukhi
// addak, zero-width and direction marks. Indic vowel signs are letters here and are never dropped.
const IGNORED_CHARACTER =
  /[\u0300-\u036f]|\u00ad|\u0621|\u0640|[\u064b-\u065f]|\u0670|\u093c|\u094d|\u0a71|[\u200b-\u200f]|[\u2060-\u2069]|\ufeff/;
const SEPARATOR_CHARACTER = /[\s\p{P}\p{S}]/u;
// The zero of the Arabic, Urdu and Devanagari digits.
const ZERO_DIGIT_CODES = [0x0660, 0x06f0, 0x0966];

const ANUSVARA = '\u0902';
const LABIAL_CONSONANTS = 'पफबभम';

// foldCharacter's results by UTF-16 code unit. On Hermes a typed array is the fastest lookup.
const foldedCodeByCode = new Uint16Array(0x10000);
const IGNORED_CODE = 0xffff;

function moveToDevanagari(character: string): string {
  const code = character.charCodeAt(0);
  if (code < DEVANAGARI_START || code > MALAYALAM_END) return character;
  return String.fromCharCode(DEVANAGARI_START + (code % INDIC_BLOCK_SIZE));
}

/** Returns the one character that stands for `character`, or '' when it is ignored. */
function foldCharacter(character: string): string {
  if (character === '\n') return character;
  if (IGNORED_CHARACTER.test(character)) return '';
  if (SEPARATOR_CHARACTER.test(character)) return ' ';

  const listedCharacter = CHARACTER_BY_VARIANT.get(character);
  if (listedCharacter) return listedCharacter;

  // The first character of the decomposition is the base letter, without a diacritic or nukta.
  const base = moveToDevanagari(character).normalize('NFD').charAt(0).toLowerCase();
  if (IGNORED_CHARACTER.test(base)) return '';
  const code = base.charCodeAt(0);
  const zeroCode = ZERO_DIGIT_CODES.find((zero) => code >= zero && code <= zero + 9);
  if (zeroCode !== undefined) return String(code - zeroCode);
  return CHARACTER_BY_VARIANT.get(base) ?? base;
}

function cacheFoldedCode(code: number): number {
  const foldedCode = foldCharacter(String.fromCharCode(code)).charCodeAt(0) || IGNORED_CODE;
  foldedCodeByCode[code] = foldedCode;
  return foldedCode;
}

function foldCharacters(text: string): string {
  const foldedCodes: number[] = [];
  for (let index = 0, length = text.length; index < length; index += 1) {
    const code = text.charCodeAt(index);
    const foldedCode = foldedCodeByCode[code] || cacheFoldedCode(code);
    if (foldedCode !== IGNORED_CODE) foldedCodes.push(foldedCode);
  }
  return String.fromCharCode.apply(null, foldedCodes);
}

function getNasalBefore(text: string): string {
  const nextCharacter = text.charAt(0).trim();
  if (nextCharacter === '') return '';
  return LABIAL_CONSONANTS.includes(nextCharacter) ? 'म' : 'न';
}

/**
 * Spells the anusvara as the nasal that it stands for, so that मुंबई equals मुम्बई. At the end of a
 * word it is dropped, because the consonant that decides it may not have been typed yet.
 */
function expandAnusvaras(text: string): string {
  return text.split(ANUSVARA).reduce((before, after) => before + getNasalBefore(after) + after);
}

/**
 * Reduces `text` to the form that search compares: lower-case Latin, Devanagari for every Indic
 * script, Urdu letters and ASCII digits. Punctuation becomes a space; line breaks are kept.
 */
export function normalizeText(text: string): string {
  return expandAnusvaras(foldCharacters(text.normalize('NFC')));
}
