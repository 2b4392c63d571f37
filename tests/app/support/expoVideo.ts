import { EventEmitter } from 'node:events';

import { useState } from 'react';

/** Every address that a player was given, oldest first. */
export const playedSources: string[] = [];

function createPlayer() {
  const events = new EventEmitter();
  return {
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    replaceAsync: async (source) => void playedSources.push(source),
    play: () => events.emit('playingChange', { isPlaying: true }),
    pause: () => events.emit('playingChange', { isPlaying: false }),
  };
}

export function useVideoPlayer() {
  return useState(createPlayer)[0];
}

export function VideoView() {
  return null;
}
