import { useIsFocused } from '@react-navigation/native';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';

import { showProblem } from '@/services/toast';

import { useAction } from './core/useAction';
import { useServer } from './core/useServer';

const SECONDS_BETWEEN_UPDATES = 0.25;

/** Fetches nothing until Play, and asks for a new link at each fresh start, since links run out. */
export function useVoicemailPlayer(callId: string) {
  const call = useServer();
  const isFocused = useIsFocused();
  const player = useVideoPlayer(null, (created) => {
    created.timeUpdateEventInterval = SECONDS_BETWEEN_UPDATES;
  });
  const [isStarted, setIsStarted] = useState(false);
  const [position, setPosition] = useState(0);
  const isPlaying = useEvent(player, 'playingChange', { isPlaying: false }).isPlaying && isStarted;

  useEventListener(player, 'timeUpdate', ({ currentTime }) => setPosition(currentTime));
  useEventListener(player, 'playToEnd', () => setIsStarted(false));
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status !== 'error' || !isStarted) return;
    setIsStarted(false);
    showProblem("This voicemail couldn't be played. Try again in a moment");
  });

  useEffect(() => {
    if (!isFocused && isPlaying) player.pause();
  }, [isFocused, isPlaying, player]);

  const toggle = useAction(async () => {
    if (isPlaying) return player.pause();
    if (!isStarted) {
      const { url } = await call('getRecordingLink', { callId });
      setPosition(0);
      setIsStarted(true);
      await player.replaceAsync(url);
    }
    player.play();
  });

  return { player, isStarted, isPlaying, position: isStarted ? position : 0, toggle };
}
