import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { CATALOG_LOADERS } from './catalogs';
import { LANGUAGES } from './languages';

const SCRIPT_NAMES = {
  hi: 'Devanagari',
  te: 'Telugu',
  ta: 'Tamil',
  kn: 'Kannada',
  ml: 'Malayalam',
  bn: 'Bengali',
  mr: 'Devanagari',
  gu: 'Gujarati',
  pa: 'Gurmukhi',
  or: 'Oriya',
  as: 'Bengali',
  ur: 'Arabic',
};
const PLACEHOLDER_PATTERN = /\{\{\w+\}\}/g;

/** Names that every language writes in Latin letters. */
const LATIN_NAME_PATTERN =
  /EMI|[CS]?GST|IST|AM|PM|YouTube|GeoNames|geonames\.org|CC BY|Wikidata|Unicode|CLDR|iptv-org|Noto|SIL Open Font License|Lucide|VSOP87|ELP\/MPP02/g;

function flattenCatalog(node, prefix = '') {
  if (typeof node === 'string') return [[prefix, node]];
  return Object.entries(node).flatMap(([key, child]) =>
    flattenCatalog(child, prefix ? `${prefix}.${key}` : key),
  );
}

const loadEntries = (language) => flattenCatalog(CATALOG_LOADERS[language]());
const listPlaceholders = (text) => [...new Set(text.match(PLACEHOLDER_PATTERN))].sort().join();
const englishTexts = new Map(loadEntries('en'));

describe.each(Object.entries(SCRIPT_NAMES))('catalog %s', (language, scriptName) => {
  const entries = loadEntries(language);

  test('has exactly the English keys', () => {
    expect(entries.map(([key]) => key).sort()).toEqual([...englishTexts.keys()].sort());
  });

  test('has no blank text', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('keeps the placeholders of each English text', () => {
    const mismatches = entries.filter(
      ([key, text]) => listPlaceholders(text) !== listPlaceholders(englishTexts.get(key) ?? ''),
    );
    expect(mismatches).toEqual([]);
  });

  test('uses no letter of another script', () => {
    const foreignLetterPattern = new RegExp(
      `(?!\\p{Script_Extensions=${scriptName}})[\\p{L}\\p{M}]`,
      'u',
    );
    const mismatches = entries.filter(([, text]) =>
      foreignLetterPattern.test(
        text.replace(PLACEHOLDER_PATTERN, '').replace(LATIN_NAME_PATTERN, ''),
      ),
    );
    expect(mismatches).toEqual([]);
  });
});

test.each(LANGUAGES)('catalog %s abbreviates each tithi distinctly', (language) => {
  expect(new Set(CATALOG_LOADERS[language]().terms.tithisShort).size).toBe(16);
});

function readSourceText() {
  return ['components', 'lib']
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)),
    )
    .filter((filePath) => /(?<!\.test|\.d)\.tsx?$/.test(filePath))
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
}

test('every English key is named by a string or a template in the source', () => {
  const keyLiterals = readSourceText().match(/(?<=['`])[a-z]\w*\.(?:[\w.-]|\$\{[^}]+\})+(?=['`])/g);
  // A literal also covers the keys below it, and its plural forms.
  const patterns = keyLiterals.map(
    (literal) => new RegExp(`^${literal.replace(/\$\{[^}]+\}/g, '[^.]+')}($|[._])`),
  );
  expect(
    [...englishTexts.keys()].filter((key) => !patterns.some((pattern) => pattern.test(key))),
  ).toEqual([]);
});
