// Hermes has no Intl.PluralRules, and i18next would silently apply English plural rules.
import 'intl-pluralrules';

import { type BackendModule, createInstance, type i18n, type PostProcessorModule } from 'i18next';

import { CATALOG_LOADERS } from './catalogs';
import { isLanguage, type Language } from './languages';

const bundledCatalogBackend: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (language, _namespace, callback) =>
    callback(null, isLanguage(language) ? CATALOG_LOADERS[language]() : {}),
};

type ResolvedKey = { usedLng: string; exactUsedKey: string };

/** i18next reports a missing key only when the fallback language lacks it too. */
const fallbackLogger: PostProcessorModule = {
  type: 'postProcessor',
  name: 'fallbackLogger',
  process(text, _keys, options, translator: { language: string }) {
    const { usedLng, exactUsedKey } = options.i18nResolved as ResolvedKey;
    const language = options.lng ?? translator.language;
    if (usedLng !== language)
      console.warn(`Translation key ${exactUsedKey} is missing in language ${language}`);
    return text;
  },
};

/** Returns an instance that is ready at once. A key that `language` lacks shows English. */
export function createI18n(language: Language): i18n {
  const instance = createInstance().use(bundledCatalogBackend).use(fallbackLogger);
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    returnEmptyString: false,
    interpolation: { escapeValue: false },
    postProcess: fallbackLogger.name,
    postProcessPassResolved: true,
  });
  return instance;
}
