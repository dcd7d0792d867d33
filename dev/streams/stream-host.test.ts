import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { probeStream } from '@/lib/services/device/stream-probe';
import channels from '@/server/catalogs/channels.json';

import { buildLivePlaylist, createStreamHost } from './stream-host';
import { getFakeStreamPath, STREAM_PATHS } from './stream-paths';

const MPEG_TS_SYNC_BYTE = 0x47;

const server = createStreamHost(50);
let origin = '';

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

test.each([STREAM_PATHS.tvHls, STREAM_PATHS.radioHls])(
  'every segment of %s is an MPEG-TS file',
  async (path) => {
    const playlist = await (await fetch(origin + path)).text();
    const firstBytes = await Promise.all(
      (playlist.match(/^segment.*$/gm) ?? []).map(async (segmentName) => {
        const response = await fetch(new URL(segmentName, origin + path).href);
        return new Uint8Array(await response.arrayBuffer())[0];
      }),
    );
    expect(firstBytes).toEqual(Array(8).fill(MPEG_TS_SYNC_BYTE));
  },
);

test('the playlist advances one segment every 2 s', () => {
  expect(buildLivePlaylist(7000)).toContain('#EXT-X-MEDIA-SEQUENCE:3\n');
});

test('the playlist marks each repeat of the loop as a discontinuity', () => {
  expect(buildLivePlaylist(0)).toContain('#EXT-X-DISCONTINUITY\n#EXTINF:2.0,\nsegment-6.ts');
});

test('the clip supports a byte range', async () => {
  const response = await fetch(origin + STREAM_PATHS.tvClip, { headers: { Range: 'bytes=4-7' } });
  expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
});

test('the dropped stream ends with a connection error', async () => {
  const response = await fetch(origin + STREAM_PATHS.radioDrop);
  await expect(response.arrayBuffer()).rejects.toThrow();
});

test('the stalled stream sends no headers', async () => {
  const request = fetch(origin + STREAM_PATHS.stall, { signal: AbortSignal.timeout(200) });
  await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
});

test.each([
  [STREAM_PATHS.radioProgressive, 200],
  [STREAM_PATHS.forbidden, 403],
  [STREAM_PATHS.notFound, 404],
])('a probe of %s resolves to %i', async (path, expectedStatusCode) => {
  expect(await probeStream(origin + path)).toBe(expectedStatusCode);
});

test('the channel catalog exercises each kind of TV stream', () => {
  const paths = new Set(channels.map(({ id }) => getFakeStreamPath('tv', id)));
  const { tvHls, tvClip, forbidden, notFound, stall } = STREAM_PATHS;
  expect(paths).toEqual(new Set([tvHls, tvClip, forbidden, notFound, stall]));
});
