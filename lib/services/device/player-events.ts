import type { MediaPlayer, PlayerEvent } from '../media';

type PlayerEvents = Pick<MediaPlayer, 'subscribe'> & { emit: (event: PlayerEvent) => void };

export function createPlayerEvents(): PlayerEvents {
  const listeners = new Set<(event: PlayerEvent) => void>();
  return {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
