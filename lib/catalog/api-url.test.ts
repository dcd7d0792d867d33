import { parseApiUrl } from './api-url';

test.each(['https://api.test', 'https://api.test/', 'https://api.test:8443/v1'])(
  'accepts %s',
  (url) => {
    expect(parseApiUrl(url)).toBe(url);
  },
);

test.each([undefined, '', 'http://api.test', 'api.test', 'https://', 'https://api.test/?key=1'])(
  'rejects %p and names the variable',
  (url) => {
    expect(() => parseApiUrl(url)).toThrow('EXPO_PUBLIC_API_URL');
  },
);
