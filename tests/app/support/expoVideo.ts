import { EventEmitter } from 'node:events';

import { useMemo } from 'react';

/** The address of everything that was played, oldest first. */
export const playedSources: string[] = [];

function createPlayer(source) {
  const events = new EventEmitter();
  return {
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    play() {
      playedSources.push(source);
      events.emit('playingChange', { isPlaying: true });
    },
    pause: () => events.emit('playingChange', { isPlaying: false }),
  };
}

export function useVideoPlayer(source) {
  return useMemo(() => createPlayer(source), [source]);
}

export function VideoView() {
  return null;
}
