import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansGujarati_400Regular } from '@expo-google-fonts/noto-sans-gujarati/400Regular';
import { NotoSansGujarati_600SemiBold } from '@expo-google-fonts/noto-sans-gujarati/600SemiBold';
import { NotoSansGurmukhi_400Regular } from '@expo-google-fonts/noto-sans-gurmukhi/400Regular';
import { NotoSansGurmukhi_600SemiBold } from '@expo-google-fonts/noto-sans-gurmukhi/600SemiBold';
import { NotoSansKannada_400Regular } from '@expo-google-fonts/noto-sans-kannada/400Regular';
import { NotoSansKannada_600SemiBold } from '@expo-google-fonts/noto-sans-kannada/600SemiBold';
import { NotoSansMalayalam_400Regular } from '@expo-google-fonts/noto-sans-malayalam/400Regular';
import { NotoSansMalayalam_600SemiBold } from '@expo-google-fonts/noto-sans-malayalam/600SemiBold';
import { NotoSansOriya_400Regular } from '@expo-google-fonts/noto-sans-oriya/400Regular';
import { NotoSansOriya_600SemiBold } from '@expo-google-fonts/noto-sans-oriya/600SemiBold';
import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTamil_600SemiBold } from '@expo-google-fonts/noto-sans-tamil/600SemiBold';
import { NotoSansTelugu_400Regular } from '@expo-google-fonts/noto-sans-telugu/400Regular';
import { NotoSansTelugu_600SemiBold } from '@expo-google-fonts/noto-sans-telugu/600SemiBold';
import { NotoNastaliqUrdu_400Regular } from '@expo-google-fonts/noto-nastaliq-urdu/400Regular';
import { NotoNastaliqUrdu_600SemiBold } from '@expo-google-fonts/noto-nastaliq-urdu/600SemiBold';
import { type FontSource, loadAsync } from 'expo-font';

import { type Language, LANGUAGES } from '@/lib/i18n/languages';

import { type FontWeight, getFontFamily, getScript, type Script } from './typography';

const FONT_SOURCES: Record<Script, Record<FontWeight, FontSource>> = {
  latin: { regular: NotoSans_400Regular, semibold: NotoSans_600SemiBold },
  bengali: { regular: NotoSansBengali_400Regular, semibold: NotoSansBengali_600SemiBold },
  devanagari: { regular: NotoSansDevanagari_400Regular, semibold: NotoSansDevanagari_600SemiBold },
  gujarati: { regular: NotoSansGujarati_400Regular, semibold: NotoSansGujarati_600SemiBold },
  gurmukhi: { regular: NotoSansGurmukhi_400Regular, semibold: NotoSansGurmukhi_600SemiBold },
  kannada: { regular: NotoSansKannada_400Regular, semibold: NotoSansKannada_600SemiBold },
  malayalam: { regular: NotoSansMalayalam_400Regular, semibold: NotoSansMalayalam_600SemiBold },
  odia: { regular: NotoSansOriya_400Regular, semibold: NotoSansOriya_600SemiBold },
  tamil: { regular: NotoSansTamil_400Regular, semibold: NotoSansTamil_600SemiBold },
  telugu: { regular: NotoSansTelugu_400Regular, semibold: NotoSansTelugu_600SemiBold },
  nastaliq: { regular: NotoNastaliqUrdu_400Regular, semibold: NotoNastaliqUrdu_600SemiBold },
};

/** Never rejects: without a font, text is drawn in the system's font for its script. */
async function loadFonts(scripts: Script[], weights: FontWeight[]): Promise<void> {
  const entries = scripts.flatMap((script) =>
    weights.map((weight) => [getFontFamily(script, weight), FONT_SOURCES[script][weight]] as const),
  );
  try {
    await loadAsync(Object.fromEntries(entries));
  } catch (error) {
    console.warn(`Loading fonts for scripts ${scripts.join(', ')} failed`, error);
  }
}

export function loadLanguageFonts(language: Language): Promise<void> {
  const scripts: Script[] = language === 'ur' ? ['nastaliq', 'latin'] : [getScript(language)];
  return loadFonts(scripts, ['regular', 'semibold']);
}

/** One weight of every script, for the language tiles. */
export function loadLanguagePickerFonts(): Promise<void> {
  return loadFonts(LANGUAGES.map(getScript), ['semibold']);
}
