import type { ResourceKey } from 'i18next';

import type { Language } from './languages';

/** Each catalog is evaluated on first use, so start-up pays for two of the thirteen at most. */
export const CATALOG_LOADERS: Record<Language, () => ResourceKey> = {
  en: () => require('./translations/en.json') as ResourceKey,
  hi: () => require('./translations/hi.json') as ResourceKey,
  te: () => require('./translations/te.json') as ResourceKey,
  ta: () => require('./translations/ta.json') as ResourceKey,
  kn: () => require('./translations/kn.json') as ResourceKey,
  ml: () => require('./translations/ml.json') as ResourceKey,
  bn: () => require('./translations/bn.json') as ResourceKey,
  mr: () => require('./translations/mr.json') as ResourceKey,
  gu: () => require('./translations/gu.json') as ResourceKey,
  pa: () => require('./translations/pa.json') as ResourceKey,
  or: () => require('./translations/or.json') as ResourceKey,
  as: () => require('./translations/as.json') as ResourceKey,
  ur: () => require('./translations/ur.json') as ResourceKey,
};
