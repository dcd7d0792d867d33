import { getInitial } from './get-initial';

test.each([
  ['pune', 'P'],
  ['(24x7)', '2'],
  ['पुणे', 'पु'],
  ['सांगली', 'सां'],
  ['श्रीनगर', 'श्री'],
  ['ত্রিপুরা', 'ত্রি'],
  ['శ్రీకాకుళం', 'శ్రీ'],
  ['കൊച്ചി', 'കൊ'],
  ['கோவை', 'கோ'],
  ['ஸ்டார்', 'ஸ்'],
  ['پونے', 'پ'],
  ['', ''],
])('the initial of %p is %p', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});
