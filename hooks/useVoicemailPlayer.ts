import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';

import { showProblem } from '@/services/toast';

import { useAction } from './core/useAction';
import { useServer } from './core/useServer';

const SECONDS_BETWEEN_UPDATES = 0.25;

/** Fetches nothing until Play, and asks for a new link at each fresh start, since links run out. */
export function useVoicemailPlayer(callId: string) {
  const ask = useServer();
  const isFocused = useIsFocused();
  const [link, setLink] = useState<string | null>(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const [position, setPosition] = useState(0);
  const player = useVideoPlayer(link, (created) => {
    created.timeUpdateEventInterval = link ? SECONDS_BETWEEN_UPDATES : 0;
  });

  function reset() {
    setLink(null);
    setIsPlaying(false);
    setPosition(0);
  }

  useEventListener(player, 'playingChange', (change) => setIsPlaying(change.isPlaying));
  useEventListener(player, 'timeUpdate', ({ currentTime }) => setPosition(currentTime));
  useEventListener(player, 'playToEnd', reset);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status !== 'error' || !link) return;
    reset();
    showProblem("This voicemail couldn't be played. Try again in a moment");
  });

  useEffect(() => {
    if (link) player.play();
  }, [link, player]);

  useEffect(() => {
    if (!isFocused && isPlaying) player.pause();
  }, [isFocused, isPlaying, player]);

  const toggle = useAction(async () => {
    if (!link) setLink((await ask('getRecordingLink', { callId })).url);
    else if (isPlaying) player.pause();
    else player.play();
  });

  return { player, isStarted: link !== null, isPlaying, position, toggle };
}
