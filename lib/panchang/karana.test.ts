import { getKaranaNameIndex } from '@/lib/panchang';

describe('getKaranaNameIndex', () => {
  it('gives Kimstughna, eight cycles of the movable names, then the three closing names', () => {
    const movableCycles = Array.from({ length: 8 }, () => [0, 1, 2, 3, 4, 5, 6]).flat();
    const nameIndexes = Array.from({ length: 60 }, (_, index) => getKaranaNameIndex(index));
    expect(nameIndexes).toEqual([10, ...movableCycles, 7, 8, 9]);
  });

  it.each([-1, 60, 1.5])('rejects %d', (karanaIndex) => {
    expect(() => getKaranaNameIndex(karanaIndex)).toThrow(
      `karanaIndex must be an integer from 0 to 59, got ${karanaIndex}`,
    );
  });
});
