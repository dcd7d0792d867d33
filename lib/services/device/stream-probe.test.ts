import { probeStream } from './stream-probe';

const STREAM_URL = 'https://streams.test/live.mp3';

afterEach(() => jest.restoreAllMocks());

test('aborts the request once the headers have arrived', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('audio'));
  expect(await probeStream(STREAM_URL)).toBe(200);
  expect(fetchSpy.mock.lastCall?.[1]?.signal?.aborted).toBe(true);
});

test('resolves to null after 10 s without a response', async () => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockImplementation(
    (_url, options) =>
      new Promise((_resolve, reject) => {
        options?.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
      }),
  );
  const statusCode = probeStream(STREAM_URL);
  jest.advanceTimersByTime(10_000);
  expect(await statusCode).toBeNull();
});
