import realChannels from '@/server/catalogs/channels.json';
import realStations from '@/server/catalogs/stations.json';
import { createChannel, createHoroscope, createStation } from '@/tests/fixtures/catalog/entries';

import { getChannelName } from './entries';
import { parseChannelsResponse, parseHoroscopeResponse, parseStationsResponse } from './responses';

describe('parseStationsResponse', () => {
  const validStation = createStation({ id: 'valid' });

  test("accepts every station of the server's catalog", () => {
    expect(parseStationsResponse(realStations)).toEqual(realStations);
  });

  test('accepts a language and a region that the app does not know', () => {
    const station = createStation({ language: 'sat', region: 'IN-ZZ' });
    expect(parseStationsResponse([station])).toEqual([station]);
  });

  test.each([
    ['null', null],
    ['a number as its name', { ...createStation(), name: 7 }],
    ['an empty name', createStation({ id: 'other', name: '' })],
    ['a name of 201 characters', createStation({ id: 'other', name: 'a'.repeat(201) })],
    ['no stream URL', { ...createStation(), streamUrl: undefined }],
    ['an http stream URL', createStation({ streamUrl: 'http://streams.test/live' })],
    ['a file stream URL', createStation({ streamUrl: 'file:///live.mp3' })],
    ['a duplicate id', createStation({ id: 'valid', name: 'Akashvani Akola' })],
  ])('drops only the entry with %s', (_description, invalidEntry) => {
    expect(parseStationsResponse([validStation, invalidEntry])).toEqual([validStation]);
  });

  test.each([null, 'text', { detail: 'error' }])('rejects the body %p', (body) => {
    expect(() => parseStationsResponse(body)).toThrow('not an array');
  });

  test.each([[[]], [[{ id: 1 }]]])('rejects %p, which has no valid entry', (body) => {
    expect(() => parseStationsResponse(body)).toThrow('None of the');
  });
});

describe('parseChannelsResponse', () => {
  const validChannel = createChannel({ id: 'valid' });

  test("accepts every channel of the server's catalog", () => {
    expect(parseChannelsResponse(realChannels)).toEqual(realChannels);
  });

  test.each([
    ['an unknown group', { ...createChannel(), group: 'sports' }],
    ['no English name', createChannel({ names: { hi: 'डीडी' } })],
    ['a name that is not text', { ...createChannel(), names: { en: 'DD', hi: {} } }],
    ['no stream URL', createChannel({ streamUrl: null })],
    ['an http stream URL', createChannel({ streamUrl: 'http://streams.test/live' })],
    ['a link outside the external group', createChannel({ externalUrl: 'https://youtu.be/a' })],
  ])('drops only the entry with %s', (_description, invalidEntry) => {
    expect(parseChannelsResponse([validChannel, invalidEntry])).toEqual([validChannel]);
  });

  test.each([
    'http://www.youtube.com/@news',
    'https://videos.test/youtube.com/',
    'https://youtube.com.videos.test/',
    'https://youtube.com@videos.test/',
    'https://notyoutube.com/',
    'tel:123',
  ])('drops an external channel that links to %s', (externalUrl) => {
    const channel = createChannel({ group: 'external', streamUrl: null, externalUrl });
    expect(parseChannelsResponse([validChannel, channel])).toEqual([validChannel]);
  });
});

describe('parseHoroscopeResponse', () => {
  const validReading = createHoroscope();

  test.each([
    ['another date', createHoroscope({ rashi: 1, date: '2027-01-14' })],
    ['another language', createHoroscope({ rashi: 1, language: 'ta' })],
    ['rashi 12', createHoroscope({ rashi: 12 })],
    ['a fractional rashi', createHoroscope({ rashi: 1.5 })],
    ['a duplicate rashi', createHoroscope({ text: 'Another text.' })],
    ['no text', createHoroscope({ rashi: 1, text: '' })],
  ])('drops only the entry with %s', (_description, invalidEntry) => {
    expect(parseHoroscopeResponse([validReading, invalidEntry], 'en', '2027-01-15')).toEqual([
      validReading,
    ]);
  });
});

test('getChannelName falls back to English', () => {
  expect(getChannelName(createChannel(), 'ta')).toBe('DD National');
});
