import { getStationInitial } from './get-station-initial';

test.each([
  ['Akashvani Pune', 'en', 'P'],
  ['Akashvani Pune', 'mr', 'पु'],
  ['FM Rainbow Chennai', 'ta', 'செ'],
  ['Vividh Bharati', 'en', 'V'],
  ['FM Gold', 'en', 'G'],
] as const)('the initial of %s in %s is %s', (name, language, expected) => {
  expect(getStationInitial(name, language)).toBe(expected);
});
