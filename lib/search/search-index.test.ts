import fc from 'fast-check';

import { createSearchIndex, searchIndex } from '.';

function searchTexts(texts: string[], query: string): string[] {
  return searchIndex(
    createSearchIndex(texts, (text) => [text]),
    query,
  );
}

describe('matching', () => {
  it.each([
    ['case', 'Pune', 'PUNE'],
    ['a composed diacritic', 'Pune', 'puné'],
    ['a combining diacritic', 'Pune', 'pune\u0301'],
    ['a diacritic in the text', 'Thāne', 'thane'],
    ['a missing space', 'New Delhi', 'newdelhi'],
    ['extra spaces', 'Dehradun', '  dehra \t dun '],
    ['a line break', 'New Delhi', 'new\ndelhi'],
    ['punctuation', 'Pimpri-Chinchwad', 'pimpri, chinchwad.'],
    ['word order', 'Akashvani Pune', 'pune akashvani'],
    ['a zero-width non-joiner', 'కోల్\u200cకతా', 'కోల్కతా'],
    ['a combining nukta', 'फ\u093cरीदाबाद', 'फरीदाबाद'],
    ['a composed nukta', 'फरीदाबाद', '\u095eरीदाबाद'],
    ['the encoding of a chillu', 'കണ്ണൂ\u0d7c', 'കണ്ണൂര\u0d4d\u200d'],
    ['the encoding of a two-part vowel', 'க\u0bcaச்சி', 'க\u0bc6\u0bbeச்சி'],
    ['an anusvara for a labial nasal', 'मुम्बई', 'मुंबई'],
    ['a retroflex nasal for an anusvara', 'चंडीगढ़', 'चण्डीगढ़'],
    ['a chandrabindu for an anusvara', 'रांची', 'राँची'],
    ['vowel length', 'नागपूर', 'नागपुर'],
    ['the Bengali form of an Assamese letter', 'যোৰহাট', 'যোরহাট'],
    ['the choice of Indic script', 'पुणे', 'ಪುಣೆ'],
    ['Arabic forms of Urdu letters', 'کوہیما', 'كوهيما'],
    ['the madda of an alif', 'حیدرآباد', 'حیدراباد'],
    ['Tamil digits', 'FM 101', '௧௦௧'],
    ['Urdu digits', 'FM 101', '۱۰۱'],
  ])('ignores %s', (_difference, text, query) => {
    expect(searchTexts([text, 'Other'], query)).toEqual([text]);
  });

  it('tells Indic vowels apart', () => {
    expect(searchTexts(['पणजी', 'पानीपत', 'पुणे'], 'पुणे')).toEqual(['पुणे']);
  });

  it.each(['मुंबई', 'मुम्बई', 'चंडीगढ़', 'തിരുവനന്തപുരം', 'கொச்சி', 'New Delhi'])(
    'keeps %s in the results at every keystroke',
    (text) => {
      const prefixes = text.split('').map((_, index) => text.slice(0, index + 1));
      expect(prefixes.filter((prefix) => searchTexts([text], prefix).length === 0)).toEqual([]);
    },
  );

  it('requires every word of the query', () => {
    expect(searchTexts(['Akashvani Pune'], 'pune rainbow')).toEqual([]);
  });

  it('matches no substring across two texts of an item', () => {
    const index = createSearchIndex(['item'], () => ['Pune', 'Poona']);
    expect(searchIndex(index, 'nepoo')).toEqual([]);
  });

  it.each(['', '   ', '.*'])('lists every item for %j, which has no letter', (query) => {
    expect(searchTexts(['Pune', 'Agra'], query)).toEqual(['Pune', 'Agra']);
  });

  it('finds nothing for an oversized query', () => {
    expect(searchTexts(['Pune'], 'pune '.repeat(100_000))).toEqual([]);
  });

  it('finds any text by itself', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 20 }), (text) => {
        expect(searchTexts([text], text)).toEqual([text]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('ranking', () => {
  it('orders exact, prefix, word prefix and substring matches', () => {
    expect(searchTexts(['Nagpuri', 'Jagannath Puri', 'Puripet', 'Puri'], 'puri')).toEqual([
      'Puri',
      'Puripet',
      'Jagannath Puri',
      'Nagpuri',
    ]);
  });

  it('keeps list order within a rank', () => {
    expect(searchTexts(['Puri', 'Pune', 'Purnia'], 'pu')).toEqual(['Puri', 'Pune', 'Purnia']);
  });
});

describe('context', () => {
  const index = createSearchIndex(
    ['Patna', 'Cooch Behar', 'Bihar Sharif'],
    (name) => [name],
    (name) => (name === 'Cooch Behar' ? 'West Bengal' : 'Bihar'),
  );

  it('ranks a context match last', () => {
    expect(searchIndex(index, 'bihar')).toEqual(['Bihar Sharif', 'Patna']);
  });

  it('is ignored for a query of two letters', () => {
    expect(searchIndex(index, 'we')).toEqual([]);
  });
});

describe('phonetic fallback', () => {
  it.each(['तेनाली', 'தெனாலி', 'తెనాలి', 'তেনালি'])('finds a Latin text for %s', (query) => {
    expect(searchTexts(['Tandur', 'Tenali'], query)).toEqual(['Tenali']);
  });

  it('is not used when a text matches', () => {
    expect(searchTexts(['Tenali', 'तेनाली'], 'तेनाली')).toEqual(['तेनाली']);
  });

  it('is not used for a Latin query', () => {
    expect(searchTexts(['Tenali'], 'denali')).toEqual([]);
  });

  it('is not used for one syllable', () => {
    expect(searchTexts(['Tenali'], 'ते')).toEqual([]);
  });
});
