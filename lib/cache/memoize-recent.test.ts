import { memoizeRecent } from './memoize-recent';

const createMemoized = () => memoizeRecent((id: number) => ({ id }), String);

test('a repeated key returns the same result', () => {
  const getResult = createMemoized();
  expect(getResult(1)).toBe(getResult(1));
});

test('an old result is evicted after many other keys', () => {
  const getResult = createMemoized();
  const firstResult = getResult(0);
  for (let id = 1; id <= 100; id++) getResult(id);
  expect(getResult(0)).not.toBe(firstResult);
});
