import { createElement } from 'react';

import { probeStream } from '@/lib/services/device/stream-probe';
import type {
  MediaPlayer,
  MediaServices,
  PlayerEvent,
  PlayerStatus,
  VideoPlayer,
} from '@/lib/services/media';

import { createEmitter } from '../stand-ins/emitter';

/** Plays through a media element; the Expo modules' web builds report `playing` while they load. */
function createElementPlayer(element: HTMLMediaElement): MediaPlayer {
  const { emit, subscribe } = createEmitter<PlayerEvent>();
  let loadId = 0;

  function report(status: PlayerStatus): void {
    emit({ ...status, loadId });
  }

  function reportProgress(): void {
    if (element.paused || element.readyState < element.HAVE_FUTURE_DATA) return;
    report({ type: 'playing', positionSeconds: element.currentTime });
  }

  element.addEventListener('playing', reportProgress);
  element.addEventListener('timeupdate', reportProgress);
  element.addEventListener('waiting', () => report({ type: 'buffering' }));
  element.addEventListener('error', () => report({ type: 'failed' }));
  element.addEventListener('ended', () => report({ type: 'failed' }));
  element.addEventListener('pause', () => {
    if (element.paused && !element.ended && !element.error) report({ type: 'paused' });
  });

  return {
    subscribe,
    load(source) {
      loadId = source.loadId;
      element.src = source.streamUrl;
      element.play().catch((error: DOMException) => {
        // The browser blocks playback before the first tap. Other causes also fire an event.
        if (error.name === 'NotAllowedError') emit({ type: 'paused', loadId: source.loadId });
      });
    },
    pause: () => element.pause(),
    stop() {
      element.removeAttribute('src');
      element.load();
    },
  };
}

/** The browser's media controls stand in for the lock screen. */
function createBrowserAudioPlayer(): MediaPlayer {
  const player = createElementPlayer(new Audio());
  return {
    ...player,
    load(source) {
      // `mediaSession` is absent in some browsers.
      if ('mediaSession' in navigator) {
        const { title, subtitle } = source;
        navigator.mediaSession.metadata = new MediaMetadata({ title, artist: subtitle });
      }
      player.load(source);
    },
  };
}

function createBrowserVideoPlayer(): VideoPlayer {
  const element = document.createElement('video');
  element.playsInline = true;
  element.style.cssText = 'position: absolute; width: 100%; height: 100%';

  function attachElement(container: HTMLElement | null): void {
    container?.append(element);
  }

  return {
    ...createElementPlayer(element),
    View: () => createElement('div', { ref: attachElement }),
  };
}

export function createBrowserMediaServices(): MediaServices {
  return {
    audioPlayer: createBrowserAudioPlayer(),
    videoPlayer: createBrowserVideoPlayer(),
    probeStream,
    // A window cannot be locked; making it wider than tall stands in for turning the phone.
    orientation: { lock: () => undefined },
    screenReader: { isEnabled: () => Promise.resolve(false) },
  };
}
