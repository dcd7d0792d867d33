import { readFileSync } from 'node:fs';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { join } from 'node:path';

import { STREAM_PATHS } from './stream-paths';

const MEDIA_DIRECTORY = join(__dirname, 'media');
const SEGMENT_SECONDS = 2;
const SEGMENTS_PER_LOOP = 6;
const SEGMENTS_PER_PLAYLIST = 8;
const SEGMENT_PATH = /^\/(tv|radio)\/segment-(\d{1,9})\.ts$/;

/** The bit rate of radio.mp3, 32 kbit/s. */
const MP3_BYTES_PER_SECOND = 4000;
/** Sent at once to fill the player's buffer, as an Icecast server does. */
const MP3_BURST_SECONDS = 12;
const DROP_DELAY_MS = 5000;

function readMedia(fileName: string): Buffer {
  return readFileSync(join(MEDIA_DIRECTORY, fileName));
}

/** Builds a sliding playlist over the looped segments, with a discontinuity at each repeat. */
export function buildLivePlaylist(elapsedMs: number): string {
  const firstSequence = Math.floor(elapsedMs / 1000 / SEGMENT_SECONDS);
  const segmentLines = Array.from({ length: SEGMENTS_PER_PLAYLIST }, (_, offset) => {
    const sequence = firstSequence + offset;
    const startsLoop = offset > 0 && sequence % SEGMENTS_PER_LOOP === 0;
    const lines = [`#EXTINF:${SEGMENT_SECONDS}.0,`, `segment-${sequence}.ts`];
    return startsLoop ? ['#EXT-X-DISCONTINUITY', ...lines] : lines;
  });
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    `#EXT-X-TARGETDURATION:${SEGMENT_SECONDS}`,
    `#EXT-X-MEDIA-SEQUENCE:${firstSequence}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${Math.floor(firstSequence / SEGMENTS_PER_LOOP)}`,
    ...segmentLines.flat(),
    '',
  ].join('\n');
}

/** Writes radio.mp3 in a loop, in real time, until the client disconnects. */
function streamMp3(response: ServerResponse): void {
  const audio = readMedia('radio.mp3');
  let offset = 0;

  function writeSecond(): void {
    response.write(audio.subarray(offset, offset + MP3_BYTES_PER_SECOND));
    offset += MP3_BYTES_PER_SECOND;
    if (offset >= audio.length) offset = 0;
  }

  response.writeHead(200, { 'Content-Type': 'audio/mpeg' });
  for (let second = 0; second < MP3_BURST_SECONDS; second += 1) writeSecond();
  const timer = setInterval(writeSecond, 1000);
  response.on('close', () => clearInterval(timer));
}

/** Supports one byte range, which iOS requires for an MP4 file. */
function sendClip(request: IncomingMessage, response: ServerResponse): void {
  const clip = readMedia('tv.mp4');
  const range = /^bytes=(\d+)-(\d*)$/.exec(request.headers.range ?? '');
  const start = Number(range?.[1] ?? 0);
  const body = clip.subarray(start, range?.[2] ? Number(range[2]) + 1 : undefined);
  if (body.length === 0) {
    response.writeHead(416).end();
    return;
  }
  response.writeHead(range ? 206 : 200, {
    'Content-Type': 'video/mp4',
    'Content-Length': body.length,
    'Accept-Ranges': 'bytes',
    ...(range && { 'Content-Range': `bytes ${start}-${start + body.length - 1}/${clip.length}` }),
  });
  response.end(body);
}

function sendSegment(path: string, response: ServerResponse): void {
  const [, kind, sequence] = SEGMENT_PATH.exec(path) ?? [];
  if (kind === undefined) {
    response.writeHead(404).end();
    return;
  }
  const segment = readMedia(`${kind}-${Number(sequence) % SEGMENTS_PER_LOOP}.mpegts`);
  response.writeHead(200, { 'Content-Type': 'video/mp2t' }).end(segment);
}

export function createStreamHost(dropDelayMs = DROP_DELAY_MS): Server {
  const startedAt = Date.now();

  return createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Cache-Control', 'no-store');
    const [path = ''] = (request.url ?? '').split('?');

    switch (path) {
      case STREAM_PATHS.tvHls:
      case STREAM_PATHS.radioHls:
        response.writeHead(200, { 'Content-Type': 'application/vnd.apple.mpegurl' });
        response.end(buildLivePlaylist(Date.now() - startedAt));
        break;
      case STREAM_PATHS.tvClip:
        sendClip(request, response);
        break;
      case STREAM_PATHS.radioProgressive:
        streamMp3(response);
        break;
      case STREAM_PATHS.radioDrop:
        streamMp3(response);
        setTimeout(() => response.destroy(), dropDelayMs);
        break;
      case STREAM_PATHS.forbidden:
        response.writeHead(403).end();
        break;
      case STREAM_PATHS.stall:
        // The connection stays open without a response.
        break;
      default:
        sendSegment(path, response);
    }
  });
}
