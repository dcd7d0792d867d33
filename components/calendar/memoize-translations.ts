import type { TFunction } from 'i18next';

/**
 * Returns a `t` that looks each key and options up once. One i18next lookup takes about 0.1 ms on
 * Hermes, and the cells of a month make nearly 300, most of them repeats.
 */
export function memoizeTranslations(t: TFunction): TFunction {
  const textsByArguments = new Map<string, unknown>();
  return new Proxy(t, {
    apply(target, _this, args) {
      const key = JSON.stringify(args);
      if (!textsByArguments.has(key)) textsByArguments.set(key, Reflect.apply(target, null, args));
      return textsByArguments.get(key);
    },
  });
}
