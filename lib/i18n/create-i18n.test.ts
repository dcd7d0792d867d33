import { createI18n } from './create-i18n';

function createTamilWithoutRetryKey() {
  const i18n = createI18n('ta');
  i18n.removeResourceBundle('ta', 'translation');
  i18n.addResourceBundle('ta', 'translation', { common: { back: 'பின்' } });
  return i18n;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('a missing key shows English', () => {
  expect(createTamilWithoutRetryKey().t('common.retry')).toBe('Retry');
});

test('a missing key is logged', () => {
  createTamilWithoutRetryKey().t('common.retry');
  expect(console.warn).toHaveBeenCalledWith(
    'Translation key common.retry is missing in language ta',
  );
});

test('a translated key is not logged', () => {
  createTamilWithoutRetryKey().t('common.back');
  expect(console.warn).not.toHaveBeenCalled();
});

test('only the chosen language and English are loaded', () => {
  expect(Object.keys(createI18n('ta').store.data).sort()).toEqual(['en', 'ta']);
});

test('a value that looks like markup or a placeholder stays text', () => {
  const city = '<b> & {{city}} $t(common.retry)';
  expect(createI18n('en').t('city.saveCity', { city })).toBe(`Save ${city}`);
});
