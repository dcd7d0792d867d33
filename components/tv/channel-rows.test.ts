import type { Channel } from '@/lib/catalog/entries';

import {
  buildGroupedRows,
  buildOtherChannelRows,
  type ChannelListRow,
  getMonogramText,
} from './channel-rows';

function createChannel(id: string, fields: Partial<Channel>): Channel {
  const defaults = { language: 'hi', streamUrl: null, externalUrl: null, order: 0 };
  return { id, names: { en: id }, group: 'national', ...defaults, ...fields };
}

function listLabels(rows: ChannelListRow[]): string {
  return rows.map((row) => (row.type === 'heading' ? `[${row.section}]` : row.key)).join(' ');
}

const CHANNELS = [
  createChannel('polimer', { group: 'external', language: 'ta', order: 6 }),
  createChannel('wion', { group: 'external', language: 'en', order: 5 }),
  createChannel('tamil', { group: 'regional', language: 'ta', order: 4 }),
  createChannel('bangla', { group: 'regional', language: 'bn', order: 3 }),
  createChannel('news', { order: 2 }),
  createChannel('kisan', { order: 1 }),
];

describe('buildGroupedRows', () => {
  it('lists the three groups in catalog order', () => {
    expect(listLabels(buildGroupedRows(CHANNELS, 'gu'))).toBe(
      '[national] kisan news [regional] bangla tamil [external] wion polimer',
    );
  });

  it("puts the reader's language first in each group", () => {
    expect(listLabels(buildGroupedRows(CHANNELS, 'ta'))).toBe(
      '[national] kisan news [regional] tamil bangla [external] polimer wion',
    );
  });

  it('omits the heading of an empty group', () => {
    expect(listLabels(buildGroupedRows(CHANNELS.slice(4), 'en'))).toBe('[national] kisan news');
  });
});

test('the other channels exclude the current one and YouTube', () => {
  expect(listLabels(buildOtherChannelRows(CHANNELS, 'news', 'ta'))).toBe(
    '[more] tamil kisan bangla',
  );
});

test.each([
  ['en', { en: 'DD National' }, 'Na'],
  ['en', { en: 'Sansad TV 1' }, 'Sa'],
  ['hi', { en: 'DD Kisan', hi: 'डीडी किसान' }, 'कि'],
  ['ur', { en: 'DD National', ur: 'ڈی ڈی نیشنل' }, 'ن'],
  ['ml', { en: 'DD Sports', ml: 'ഡിഡി സ്പോർട്സ്' }, 'സ'],
  ['ta', { en: 'DD Sports' }, 'Sp'],
] as const)('the monogram in %s of %j is %s', (language, names, expected) => {
  expect(getMonogramText(createChannel('id', { names }), language)).toBe(expected);
});
