import 'i18next';

import type english from './translations/en.json';

/** Types each list in a catalog as a record, so that `t('terms.tithis.3')` is a valid key. */
type IndexLists<Catalog> = Catalog extends string[]
  ? Record<`${number}`, string>
  : Catalog extends object
    ? { [Key in keyof Catalog]: IndexLists<Catalog[Key]> }
    : Catalog;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: IndexLists<typeof english> };
  }
}
