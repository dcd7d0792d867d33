import { invertCharacterGroups } from './character-groups';

/**
 * Each sound class, with its Latin and normalised Devanagari letters. The classes merge what
 * English spellings or the Tamil script leave open: voicing, aspiration and place of articulation.
 * Letters outside every class, such as a and h, carry no sound in a key.
 */
const LETTERS_BY_SOUND: Record<string, string> = {
  k: 'kgqकखगघ',
  s: 'cjszचछजझशस',
  t: 'tdटठडढतथदध',
  p: 'pbfvwपफबभव',
  n: 'nmनम',
  r: 'rऋर\u0943',
  l: 'lल',
  i: 'ieyयइएऐ\u093f\u0947\u0948',
  u: 'uoउओऔ\u0941\u094b\u094c',
};

const SOUND_BY_LETTER = invertCharacterGroups(LETTERS_BY_SOUND);

/** Gives a name about the same key in Latin and in Indic script. `text` must be normalised. */
export function computePhoneticKey(text: string): string {
  let key = '';
  let previousSound = '';
  for (let index = 0; index < text.length; index += 1) {
    const sound = SOUND_BY_LETTER.get(text.charAt(index));
    if (sound === undefined || sound === previousSound) continue;
    key += sound;
    previousSound = sound;
  }
  return key;
}
